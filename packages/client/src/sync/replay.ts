import {
  groupChanges,
  isVisible,
  listChanges,
  mayQueue,
  overlay,
  runCommand,
  type Id,
  type Rows,
} from '@family-chores/core';
import type { Queued } from '../state';

/**
 * What the screen shows: the queue replayed over the confirmed rows. Rolling a change back is no
 * more than dropping its command.
 */
export function replay(confirmed: Rows, queue: readonly Queued[], memberId: Id | null): Rows {
  const viewer = memberId === null ? undefined : confirmed.members[memberId];
  if (!viewer || queue.length === 0) return confirmed;

  const { rows, apply } = overlay(confirmed);
  for (const { command } of queue) {
    if (!mayQueue(command)) continue;
    const { refusal, changes } = runCommand(rows, command, memberId, command.tappedAt);
    if (refusal) continue;
    apply(
      groupChanges(listChanges(changes).filter(({ table, row }) => isVisible(table, row, viewer))),
    );
  }
  return rows;
}
