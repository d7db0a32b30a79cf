import {
  fail,
  LIMITS,
  MINUTE_MS,
  ok,
  PROTOCOL,
  type Failure,
  type Result,
  type SentCommand,
  type SyncReply,
  type SyncRequest,
} from '@family-chores/core';
import type { Api } from '../api';
import { refreshLogin, wipe } from '../auth/login';
import type { Login, Queued } from '../state';
import { LOGIN, memberKeys } from '../storage/keys';
import type { Local } from '../storage/local';
import { agedOut, takeReply, takeResults } from './take-reply';

export type Progress = Result<'caught_up' | 'more_to_do'>;

/** A UTF-16 code unit takes at most three bytes, and the fourth leaves room for the envelope. */
const MAX_CODE_UNITS = LIMITS.requestBytes / 4;

/** As much of the queue as surely fits in one request, and always the first command. */
function nextCommands(queue: readonly Queued[]): SentCommand[] {
  const commands: SentCommand[] = [];
  let codeUnits = 0;
  for (const { command } of queue.slice(0, LIMITS.commandsPerSync)) {
    codeUnits += JSON.stringify(command).length;
    if (commands.length > 0 && codeUnits > MAX_CODE_UNITS) break;
    commands.push(command);
  }
  return commands;
}

async function recover(
  local: Local,
  api: Api,
  { login, commands }: { login: Login; commands: SentCommand[] },
  failure: Failure,
): Promise<Progress> {
  const { refusal } = failure;
  switch (refusal.code) {
    case 'signed_out':
    case 'removed':
      await wipe(local, login, refusal);
      return ok('more_to_do');
    case 'unknown_session':
    case 'wrong_member':
      await refreshLogin(local, api);
      return local.store.getState().login === login ? failure : ok('more_to_do');
    case 'too_large': {
      if (commands.length !== 1) return failure;
      const results = commands.map(({ id }) => ({ id, refusal }));
      await local.save((state) => takeResults(state, results));
      return ok('more_to_do');
    }
    default:
      return failure;
  }
}

/** One round trip: queued commands go up, and their results and the changed rows come down. */
export async function exchange(local: Local, api: Api): Promise<Progress> {
  const { login, cursor, confirmed, queue, serverUrl } = local.store.getState();
  if (serverUrl === null) return ok('caught_up');
  if (!login?.account.memberId) {
    const refreshed = await refreshLogin(local, api);
    if (!refreshed.ok) return refreshed;
    return ok(local.store.getState().login?.account.memberId ? 'more_to_do' : 'caught_up');
  }

  const commands = nextCommands(queue);
  const request: SyncRequest = {
    protocol: PROTOCOL,
    memberId: login.account.memberId,
    cursor,
    commands,
  };
  const answer = await api<SyncReply>('POST', '/sync', request);
  if (!answer.ok) return recover(local, api, { login, commands }, answer);

  const reply = answer.value;
  const clockOffsetMs = reply.now - local.device.now();
  const hasClockMoved = Math.abs(clockOffsetMs - local.store.getState().clockOffsetMs) > MINUTE_MS;
  const isHeldBack = reply.results.length < commands.length;
  const isNews = reply.cursor !== cursor || reply.results.length > 0 || hasClockMoved;
  // A write wakes the other tabs, which would then sync in turn, for ever.
  if (!isNews && agedOut(confirmed, reply.now).length === 0) {
    return isHeldBack ? fail('server_busy') : ok('caught_up');
  }

  const isSaved = await local.save((state) => ({
    ...takeReply(state, reply, clockOffsetMs),
    expect: { [LOGIN]: login, [memberKeys(login).cursor]: cursor },
  }));
  if (isHeldBack) return fail('server_busy');
  return ok(isSaved && local.store.getState().queue.length === 0 ? 'caught_up' : 'more_to_do');
}
