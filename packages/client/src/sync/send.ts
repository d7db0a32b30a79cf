import {
  fail,
  mayQueue,
  ok,
  overlay,
  runCommand,
  type Id,
  type Intent,
  type Refusal,
  type Result,
  type SentCommand,
} from '@family-chores/core';
import type { Parts } from '../parts';
import { selectMemberId, selectRows } from '../selectors';
import type { State } from '../state';
import { LOGIN, memberKeys } from '../storage/keys';

export interface Sender {
  /**
   * A command that may queue resolves once it is stored and showing; if the server refuses it
   * later, that becomes a notice. Any other resolves with the server's answer.
   */
  send: (intent: Intent) => Promise<Result>;
  /** Queues several at once, so that they reach the server, and notify, together. */
  sendAll: (intents: Intent[]) => Promise<Result>;
  dismissNotice: (commandId: Id) => Promise<void>;
  /** The server's time, as near as this device knows it. */
  now: () => number;
}

/** The first refusal that the device can foresee. Without the task at hand, it cannot tell. */
function foresee(state: State, commands: SentCommand[]): Refusal | null {
  const { rows, apply } = overlay(selectRows(state));
  for (const command of commands) {
    if ('taskId' in command.args && !rows.tasks[command.args.taskId]) continue;
    const { refusal, changes } = runCommand(rows, command, selectMemberId(state), command.tappedAt);
    if (refusal) return refusal;
    apply(changes);
  }
  return null;
}

export function createSender({ local, sync }: Parts): Sender {
  const { device, store } = local;
  const now = (): number => Math.round(device.now() + store.getState().clockOffsetMs);
  const stamp = (intent: Intent): SentCommand => ({
    ...intent,
    id: device.randomId(),
    tappedAt: now(),
  });

  async function enqueue(commands: SentCommand[]): Promise<Result> {
    const { login } = store.getState();
    try {
      const isSaved = await local.save(({ queue }) => {
        const next = (queue.at(-1)?.position ?? 0) + 1;
        const added = commands.map((command, index) => ({ position: next + index, command }));
        return {
          expect: { [LOGIN]: login },
          put: added.map((queued) => [memberKeys(login).queue + queued.command.id, queued]),
          state: { queue: [...queue, ...added] },
        };
      });
      return isSaved ? ok(null) : fail('wrong_member');
    } catch {
      return fail('storage_failed');
    }
  }

  async function sendAll(intents: Intent[]): Promise<Result> {
    const commands = intents.map(stamp);
    const refusal = foresee(store.getState(), commands);
    if (refusal) return fail(refusal);
    const queued = await enqueue(commands);
    void sync();
    return queued;
  }

  async function dismissNotice(commandId: Id): Promise<void> {
    await local.save(({ login, notices }) => ({
      remove: [memberKeys(login).notices + commandId],
      state: { notices: notices.filter(({ command }) => command.id !== commandId) },
    }));
  }

  async function answerTo({ id, type }: SentCommand): Promise<Result> {
    const memberId = selectMemberId(store.getState());
    local.show({ awaitedIds: [...store.getState().awaitedIds, id] });
    try {
      await sync();
      const state = store.getState();
      if (selectMemberId(state) !== memberId)
        return type === 'member.leave' ? ok(null) : fail('removed');
      if (state.queue.some(({ command }) => command.id === id)) return fail('unconfirmed');
      const notice = state.notices.find(({ command }) => command.id === id);
      if (!notice) return ok(null);
      await dismissNotice(id);
      return fail(notice.refusal);
    } finally {
      local.show({ awaitedIds: store.getState().awaitedIds.filter((other) => other !== id) });
    }
  }

  async function ask(intent: Intent): Promise<Result> {
    // Trying again after a lost reply asks after the same command, and never makes a second.
    const unanswered = store
      .getState()
      .queue.find(({ command }) => isSameIntent(command, intent))?.command;
    if (unanswered) return answerTo(unanswered);

    // The server must have just answered, or the command would wait in the queue like any other.
    await sync();
    const { trouble } = store.getState();
    if (trouble) return fail(trouble);
    const command = stamp(intent);
    const queued = await enqueue([command]);
    return queued.ok ? answerTo(command) : queued;
  }

  return {
    send: (intent) => (mayQueue(intent) ? sendAll([intent]) : ask(intent)),
    sendAll,
    dismissNotice,
    now,
  };
}

function isSameIntent(one: Intent, other: Intent): boolean {
  return one.type === other.type && JSON.stringify(one.args) === JSON.stringify(other.args);
}
