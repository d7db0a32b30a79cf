import {
  fail,
  ok,
  type AccountReply,
  type EmailReply,
  type Id,
  type Result,
  type SessionList,
} from '@family-chores/core';
import { callServer } from '../api';
import type { Parts } from '../parts';
import { FAREWELL, LOGIN, SERVER_URL, SESSION_TO_REVOKE } from '../storage/keys';
import { adopt, describeDevice, lockAndWipe } from './login';

export interface SignIn {
  /** Points a phone at a server, by an address as someone typed it or from an invite. */
  chooseServer: (address: string) => Promise<Result>;
  requestCode: (email: string) => Promise<Result<EmailReply>>;
  verifyCode: (email: string, code: string) => Promise<Result>;
  signOut: () => Promise<void>;
  deleteAccount: (typedName: string) => Promise<Result>;
  listSessions: () => Promise<Result<SessionList>>;
  revokeSession: (sessionId: Id) => Promise<Result<unknown>>;
  dismissFarewell: () => Promise<void>;
}

/** Addresses on the home network have no certificate. Any other is taken to have one. */
function toServerUrl(address: string): string {
  const [, scheme, host = ''] = /^(https?:\/\/)?([^/?#]*)/.exec(address.trim().toLowerCase()) ?? [];
  const isAtHome = /^([\d.]+|[^.]+|.+\.local)(:\d+)?$/.test(host);
  return (scheme ?? (isAtHome ? 'http://' : 'https://')) + host;
}

function whileSigningIn<Value>(result: Result<Value>): Result<Value> {
  const isUnreachable =
    !result.ok && ['needs_connection', 'server_busy'].includes(result.refusal.code);
  return isUnreachable ? fail('cannot_sign_in') : result;
}

/** Ends a request that signs someone in, or puts them in a household. */
export async function enter({ local, sync }: Parts, reply: Result<AccountReply>): Promise<Result> {
  if (reply.ok) await adopt(local, reply.value);
  // After a refusal too: if an earlier reply was lost, this is how the device finds out.
  void sync();
  return reply.ok ? ok(null) : reply;
}

export function createSignIn(parts: Parts): SignIn {
  const { local, api, sync } = parts;
  const { device } = local;

  async function signOut(): Promise<void> {
    await lockAndWipe(local);
    void sync();
  }

  return {
    async chooseServer(address) {
      const serverUrl = toServerUrl(address);
      const state = local.store.getState();
      if (serverUrl === state.serverUrl) return ok(null);
      if (state.login?.account.memberId && state.trouble?.code !== 'unknown_session') {
        return fail('already_in_household');
      }
      const request = { method: 'GET', token: null } as const;
      const reply = await callServer<Partial<AccountReply>>(
        device,
        `${serverUrl}/api/account`,
        request,
      );
      if (!reply.ok || !reply.value.serverId) return fail('not_a_server');

      // One server's token is never shown to another.
      await device.vault?.write(null);
      await local.save(() => ({
        remove: [LOGIN, SESSION_TO_REVOKE],
        put: [[SERVER_URL, serverUrl]],
      }));
      return ok(null);
    },

    requestCode: async (email) => whileSigningIn(await api('POST', '/auth/email', { email })),

    async verifyCode(email, code) {
      const body = { email, code, ...describeDevice(device) };
      return enter(parts, whileSigningIn(await api('POST', '/auth/verify', body)));
    },

    signOut,

    async deleteAccount(name) {
      const reply = await api('DELETE', '/account', { name });
      if (!reply.ok) return reply;
      await signOut();
      return ok(null);
    },

    listSessions: () => api('GET', '/sessions'),
    revokeSession: (sessionId) => api('DELETE', `/sessions/${sessionId}`),

    async dismissFarewell() {
      await local.save(() => ({ remove: [FAREWELL], state: { farewell: null } }));
    },
  };
}
