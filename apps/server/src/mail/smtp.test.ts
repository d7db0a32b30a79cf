import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { server } from '../testing/home.fixture';
import { call } from '../testing/people';
import { smtpMailSender } from './smtp';

async function serverWithRelay(password) {
  const inbox = [];
  const relay = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: (auth, _session, done) =>
      auth.password === 'p@ss' ? done(null, { user: auth.username }) : done(new Error('No')),
    async onData(stream, { envelope }, done) {
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address),
        message: await text(stream),
      });
      done();
    },
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => relay.close(resolve)));
  const url = `smtp://chores:${encodeURIComponent(password)}@127.0.0.1:${relay.server.address().port}`;
  return { inbox, at: await server({ mail: smtpMailSender({ url, from: 'chores@example.org' }) }) };
}

test('a code sent over SMTP signs its reader in', async () => {
  const { inbox, at } = await serverWithRelay('p@ss');
  const email = 'sam@example.com';
  expect((await call(at, 'POST', '/auth/email', { email })).body).toEqual({ delivery: 'mail' });
  expect(inbox).toMatchObject([{ to: [email] }]);
  const [, code] = /code is (\d{6})/.exec(inbox[0].message);
  const { account } = (await call(at, 'POST', '/auth/verify', { email, code })).body;
  expect(account).toMatchObject({ email, mayStartHousehold: false });
});

test('a relay that refuses us is reported to the person and to the host', async () => {
  const { at } = await serverWithRelay('wrong');
  expect(
    (await call(at, 'POST', '/auth/email', { email: 'sam@example.com' })).body.error.code,
  ).toBe('mail_failed');
  expect(at.logged.join()).toMatch(/could not be mailed/);
});
