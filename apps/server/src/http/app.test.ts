import { expect, test } from 'vitest';
import { server } from '../testing/home.fixture';
import { call } from '../testing/people';

test('the OpenAPI document changes only on purpose', async () => {
  const { body } = await call(await server(), 'GET', '/openapi.json');
  await expect(`${JSON.stringify(body, null, 1)}\n`).toMatchFileSnapshot('openapi.snapshot.json');
});

test('health needs no session, and a body that is not JSON is refused by name', async () => {
  const at = await server();
  expect((await call(at, 'GET', '/health')).body.status).toBe('ok');
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(`${at.url}/api/auth/email`, { method: 'POST', headers, body: '{' });
  expect([response.status, (await response.json()).error.code]).toEqual([400, 'malformed']);
});
