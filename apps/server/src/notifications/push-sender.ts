import type { Id, NotificationKind } from '@family-chores/core';

export interface Push {
  to: { sessionId: Id; memberId: Id };
  /** The same on every try, so that a device shows a repeated push once. */
  collapseId: string;
  title: string;
  body: string;
  data: { type: NotificationKind; householdId: Id; taskId: Id | null; title: string };
}

export interface PushSender {
  /** Rejecting has the push tried again. */
  send: (push: Push) => Promise<void>;
}

const PUSHES_KEPT = 1000;

/** Keeps the latest pushes in memory, and delivers none. */
export function recordingPushSender(): PushSender & { sent: Push[] } {
  const sent: Push[] = [];
  return {
    sent,
    send(push) {
      if (sent.push(push) > PUSHES_KEPT) sent.shift();
      return Promise.resolve();
    },
  };
}
