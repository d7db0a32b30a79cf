import type { AccountReply, NewSession, Refusal, Result } from '@family-chores/core';
import type { Api } from '../api';
import type { Device } from '../device';
import type { Login } from '../state';
import { FAREWELL, JOIN_SECRET, LOGIN, memberKeys, SESSION_TO_REVOKE } from '../storage/keys';
import type { Local, Save } from '../storage/local';

export function describeDevice(device: Device): NewSession {
  return {
    carrier: device.vault ? 'token' : 'cookie',
    deviceName: device.name,
    timeZone: device.timeZone(),
  };
}

function loginFrom({ serverId, account }: AccountReply): Login | null {
  return account && { serverId, account };
}

/** Whoever was here before loses their cache and keeps their queue, for when they are back. */
function switchTo(login: Login | null, before: Login | null): Save {
  const left = memberKeys(before);
  const isSameMember = left.all === memberKeys(login).all;
  return {
    clear: isSameMember ? [] : [left.rows, left.pages, left.cursor],
    remove: login?.account.memberId ? [FAREWELL] : [LOGIN],
    put: login ? [[LOGIN, login]] : [],
  };
}

/** Takes up the session that the server has just begun, or the household just entered. */
export async function adopt(local: Local, reply: AccountReply): Promise<void> {
  if (reply.token !== undefined) await local.device.vault?.write(reply.token);
  await local.save(({ login }) => switchTo(loginFrom(reply), login));
  local.show({ trouble: null });
}

/** Asks the server who this device is, in case another tab or device has changed that. */
export async function refreshLogin(local: Local, api: Api): Promise<Result<unknown>> {
  const before = local.store.getState().login;
  const reply = await api<AccountReply>('GET', '/account');
  if (!reply.ok) return reply;

  const login = loginFrom(reply.value);
  const isMerelyUnknown =
    login === null && before?.serverId === reply.value.serverId && before.account.memberId !== null;
  if (isMerelyUnknown || JSON.stringify(login) === JSON.stringify(before)) return reply;
  await local.save(() => ({
    ...switchTo(login, before),
    expect: { [LOGIN]: before, [SESSION_TO_REVOKE]: null },
  }));
  return reply;
}

/** Wipes what was kept for a login, on the server's word that its session or membership is over. */
export async function wipe(local: Local, login: Login, refusal: Refusal): Promise<void> {
  const withoutHousehold = { ...login, account: { ...login.account, memberId: null } };
  await local.save(({ queue }) => {
    const hasLeft = queue.some(({ command }) => command.type === 'member.leave');
    const put: Save['put'] = hasLeft ? [] : [[FAREWELL, { refusal, unsent: queue.length }]];
    if (refusal.code === 'removed') put.push([LOGIN, withoutHousehold]);
    return { expect: { [LOGIN]: login }, clear: [memberKeys(login).all], remove: [LOGIN], put };
  });
}

/** Locks the device at once. The session is revoked as soon as the server can be reached. */
export async function lockAndWipe(local: Local): Promise<void> {
  await local.save(({ login }) => ({
    clear: [memberKeys(login).all],
    remove: [LOGIN, FAREWELL, JOIN_SECRET],
    put: login ? [[SESSION_TO_REVOKE, login.account.sessionId]] : [],
  }));
}
