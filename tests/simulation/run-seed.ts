import { selectHousehold, selectMemberId } from '@family-chores/client';
import { DAY_MS, MINUTE_MS, type Result, type Role } from '@family-chores/core';
import { HOME, startTestServer, type TestServer } from '@family-chores/server/testing';
import assert from 'node:assert/strict';
import { chooseIntent } from './behaviour';
import { checkDevicesEqualSnapshots, checkExactlyOnce, checkMoney } from './checks';
import { createNetwork, rest, type Network } from './network';
import { createPhone, type Phone } from './phone';
import { seededRandom, type Random } from './random';
import { createWitness } from './witness';

const STEPS = 300;
const START = Date.UTC(2027, 0, 4, 12);

interface World {
  server: TestServer;
  network: Network;
  random: Random;
  phones: Phone[];
}

/** Sam has two devices, and Maya's has two windows open. */
async function moveIn({ server, network, phones }: World, email: string) {
  async function succeed<Value>(request: Promise<Result<Value>>) {
    await network.drain();
    const result = await request;
    assert.ok(result.ok, JSON.stringify(result));
    return result.value;
  }
  await rest();
  const [sam, samsTablet, ...others] = phones.map((phone) => phone.clients[0]!);
  for (const client of [sam!, samsTablet!, ...others])
    await succeed(client.chooseServer(server.url));
  for (const client of [sam!, samsTablet!]) {
    await succeed(client.requestCode(email));
    await succeed(client.verifyCode(email, server.codeFor(email)));
    if (client === sam) await succeed(client.createHousehold({ ...HOME, displayName: 'Sam' }));
  }
  for (const [index, client] of others.entries()) {
    const { code } = await succeed(sam!.createInvite({ role: index === 0 ? 'parent' : 'child' }));
    await succeed(client.join({ code, name: phones[index + 2]!.name }));
  }
  await comeToRest(phones, network);
  return selectHousehold(sam!.store.getState())!.id;
}

/** The first round sends what waits, and the second fetches what the others sent. */
async function comeToRest(phones: Phone[], network: Network) {
  for (const phone of phones) Object.assign(phone, { isOffline: false, isDiskFaulty: false });
  for (let round = 0; round < 3; round += 1) {
    for (const client of phones.flatMap(({ clients }) => clients)) void client.sync();
    await network.drain();
  }
}

async function takeStep({ server, network, random, phones }: World, step: number) {
  const phone = random.pick(phones)!;
  const client = random.pick(phone.clients)!;
  const roll = random.below(1000);
  server.advanceClock(random.below(MINUTE_MS));

  if (roll < 500) for (let count = random.below(4); count >= 0; count -= 1) await network.stumble();
  else if (roll < 830) {
    const intent = chooseIntent(client, random);
    // Only dismissing a notice on a full disk rejects, and the notice then stays on show.
    if (intent) client.send(intent).catch(() => undefined);
  } else if (roll < 900) void client.sync();
  else if (roll < 940) phone.isOffline = random.chance(0.3);
  else if (roll < 955) phone.isDiskFaulty = random.chance(0.3);
  else if (roll < 975) phone.restart();
  else if (roll < 987) phone.clockErrorMs = (random.below(800) - 400) * DAY_MS;
  else if (roll < 993) server.advanceClock(random.below(10 * DAY_MS));
  else if (roll < 996) await server.pause().then(server.resume);
  else if (step > STEPS / 2) {
    const memberId = selectMemberId(phones.at(-1)!.clients[0]!.store.getState());
    if (memberId) client.send({ type: 'member.remove', args: { memberId } }).catch(() => undefined);
  }
  await rest();
}

export interface Sabotage {
  /** Runs after every request that reaches the server. */
  afterEachRequest?: (server: TestServer) => Promise<unknown>;
}

/** One household's faulty few weeks. It throws if any promise of the sync design is broken. */
export async function runSeed(
  seed: number,
  database: TestServer['database'],
  sabotage: Sabotage = {},
) {
  const random = seededRandom(String(seed));
  // Runs may share a database, and each begins after the last one's throttles have lapsed.
  const server = await startTestServer({ database, now: () => START + seed * DAY_MS });
  const witness = createWitness(async (memberId) => {
    const member = database.db.selectFrom('members').select('role').where('id', '=', memberId);
    return (await member.executeTakeFirstOrThrow()).role as Role;
  });
  const network = createNetwork(random, async (message, body) => {
    await witness.watch(message, body);
    await sabotage.afterEachRequest?.(server);
  });
  const surroundings = { network, random, now: () => server.services.now() };
  const phones = Object.entries({
    Sam: 1,
    "Sam's tablet": 1,
    Alex: 1,
    Maya: 2,
    Leo: 1,
    Pip: 1,
  }).map(([name, windows]) => createPhone(name, windows, surroundings));
  const world = { server, network, random, phones };

  try {
    const householdId = await moveIn(world, `sam-${seed}@example.com`);
    for (let step = 0; step < STEPS; step += 1) await takeStep(world, step);
    await comeToRest(phones, network);
    await checkDevicesEqualSnapshots(server, phones);
    await checkMoney(server, householdId, phones);
    const counts = await checkExactlyOnce(server, householdId, phones, witness);
    assert.deepEqual(server.logged, [], 'The server logged a fault');
    return { ...counts, refused: phones.reduce((sum, { noticed }) => sum + noticed.size, 0) };
  } finally {
    await server.stop();
  }
}
