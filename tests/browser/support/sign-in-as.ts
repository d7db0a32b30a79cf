import type { TestServer } from '@family-chores/server/testing';
import type { BrowserContext } from '@playwright/test';

/** Gives a browser the cookie of a session that was begun through the API. */
export function signInAs(context: BrowserContext, server: TestServer, url: string, token: string) {
  const name = `session-${server.services.identity.serverId}`;
  return context.addCookies([{ name, value: token, url, httpOnly: true }]);
}
