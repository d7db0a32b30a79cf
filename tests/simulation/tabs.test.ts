import { HOME, newTask, startTestServer } from '@family-chores/server/testing';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createNetwork, rest } from './network';
import { createPhone } from './phone';
import { seededRandom } from './random';

test('two windows wait, and do not keep waking each other, while the server holds commands back', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const random = seededRandom('tabs');
  let requests = 0;
  const network = createNetwork(random, async () => expect((requests += 1)).toBeLessThan(50));
  const [client] = createPhone('Sam', 2, { network, random, now: Date.now }).clients;
  const settle = (work) => Promise.all([work, network.drain()]);
  await rest();
  await settle(client.chooseServer(server.url));
  await settle(client.requestCode('sam@example.com'));
  await settle(client.verifyCode('sam@example.com', server.codeFor('sam@example.com')));
  await settle(client.createHousehold({ ...HOME, displayName: 'Sam' }));

  await sql`set default_transaction_read_only = on`.execute(server.database.db);
  await settle(client.send({ type: 'task.create', args: newTask('Chore', null) }));
  expect(client.store.getState()).toMatchObject({ trouble: { code: 'server_busy' }, queue: [{}] });
});
