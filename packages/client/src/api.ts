import { fail, ok, type Refusal, type Result } from '@family-chores/core';
import type { Device } from './device';
import { SESSION_TO_REVOKE } from './storage/keys';
import type { Local } from './storage/local';
import { readValue } from './storage/read-stored';

type Method = 'GET' | 'POST' | 'DELETE';

export type Api = <Reply>(method: Method, path: string, body?: object) => Promise<Result<Reply>>;

const TIMEOUT_MS = 20_000;

/** Anything but one of our server's own answers, such as a proxy's error page, is no answer. */
export async function callServer<Reply>(
  device: Device,
  url: string,
  { method, token, body }: { method: Method; token: string | null; body?: object },
): Promise<Result<Reply>> {
  const timeout = new AbortController();
  const stopTimer = device.setTimer(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await device.fetch(url, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token !== null && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      signal: timeout.signal,
    });
    const reply = (await response.json()) as Reply & { error?: Refusal };
    if (response.ok) return ok(reply);
    return fail(reply.error?.code ? reply.error : 'needs_connection');
  } catch {
    return fail('needs_connection');
  } finally {
    stopTimer();
  }
}

export function createApi({ device, store, save }: Local): Api {
  const call: Api = async (method, path, body) => {
    const { serverUrl } = store.getState();
    if (serverUrl === null) return fail('needs_connection');
    const token = (await device.vault?.read()) ?? null;
    return callServer(device, `${serverUrl}/api${path}`, { method, token, body });
  };

  async function finishSigningOut(): Promise<Result<unknown>> {
    const sessionId = await readValue<string>(device.records, SESSION_TO_REVOKE);
    if (sessionId === null) return ok(null);
    const revoked = await call('POST', '/auth/sign-out', { sessionId });
    if (!revoked.ok) return revoked;
    await device.vault?.write(null);
    await save(() => ({ remove: [SESSION_TO_REVOKE], state: {} }));
    return revoked;
  }

  let signingOut: Promise<Result<unknown>> | null = null;

  return async (method, path, body) => {
    if (store.getState().login === null) {
      // A session that was signed out offline is revoked before its cookie can serve for anything.
      signingOut ??= finishSigningOut().finally(() => (signingOut = null));
      const revoked = await signingOut;
      if (!revoked.ok) return revoked;
    }
    return call(method, path, body);
  };
}
