import { selectMemberId, selectRows } from '@family-chores/client';
import { totalMinor, unpaidLines, type CommandType } from '@family-chores/core';
import { personFrom, type TestServer } from '@family-chores/server/testing';
import assert from 'node:assert/strict';
import type { Phone } from './phone';
import type { Witness } from './witness';

export async function checkDevicesEqualSnapshots(server: TestServer, phones: Phone[]) {
  for (const phone of phones) {
    for (const { store } of phone.clients) {
      const state = store.getState();
      if (selectMemberId(state) === null) {
        assert.ok(state.farewell, `${phone.name} was wiped without a word`);
        assert.deepEqual(state.confirmed.tasks, {}, `${phone.name} kept tasks after removal`);
        continue;
      }
      assert.deepEqual(state.queue, [], `${phone.name} still has changes waiting`);
      const fresh = await personFrom(server, { ...state.login!, token: phone.token! }).rows();
      assert.deepEqual(selectRows(state), fresh, `${phone.name} differs from a fresh snapshot`);
    }
  }
}

/** Commands that always leave exactly one timeline entry or payout when they are accepted. */
const TRACES: Partial<Record<CommandType, string>> = {
  'task.create': 'created',
  'task.approve': 'approved',
  'task.reject': 'rejected',
  'task.undoDecision': 'decision_undone',
  'task.remind': 'reminded',
};

export async function checkExactlyOnce(
  server: TestServer,
  householdId: string,
  phones: Phone[],
  witness: Witness,
) {
  const { db } = server.database;
  const accepted: CommandType[] = [];
  for (const phone of phones) {
    const wasWiped = selectMemberId(phone.clients[0]!.store.getState()) === null;
    const receipts = await db
      .selectFrom('receipts')
      .selectAll()
      .where('householdId', '=', householdId)
      .execute();
    for (const { id, type } of phone.queued) {
      const result = witness.results.get(id) ?? receipts.find(({ commandId }) => commandId === id);
      if (result?.refusal === null) accepted.push(type);
      if (wasWiped) continue;
      assert.ok(result, `${phone.name}'s ${type} was never answered`);
      assert.notEqual(result.refusal?.code, 'server_fault', `${type} hit a bug`);
      assert.equal(phone.noticed.has(id), result.refusal !== null, `${type} was refused unseen`);
    }
  }

  const count = (type: CommandType) => accepted.filter((other) => other === type).length;
  const events = await db
    .selectFrom('taskEvents')
    .select('kind')
    .where('householdId', '=', householdId)
    .where('actorId', 'is not', null)
    .execute();
  for (const [type, kind] of Object.entries(TRACES)) {
    const traces = events.filter((event) => event.kind === kind).length;
    assert.equal(traces, count(type as CommandType), `${type} was not applied exactly once`);
  }
  const payouts = await db
    .selectFrom('payouts')
    .select('id')
    .where('householdId', '=', householdId)
    .execute();
  assert.equal(payouts.length, count('payout.markPaid'), 'A payout was not made exactly once');
  return { accepted: accepted.length, payouts: payouts.length };
}

/** For each member, all that was earned equals all that was handed over plus what Pay Day shows. */
export async function checkMoney(server: TestServer, householdId: string, phones: Phone[]) {
  const { db } = server.database;
  const tasks = await db
    .selectFrom('tasks')
    .selectAll()
    .where('householdId', '=', householdId)
    .execute();
  const payouts = await db
    .selectFrom('payouts')
    .selectAll()
    .where('householdId', '=', householdId)
    .execute();
  const lines = await db
    .selectFrom('payoutLines')
    .selectAll()
    .where('householdId', '=', householdId)
    .execute();
  const states = phones.map((phone) => phone.clients[0]!.store.getState());
  const parentsView = states.find((state) => {
    return state.confirmed.members[selectMemberId(state) ?? '']?.role === 'parent';
  });
  assert.ok(parentsView, 'The household has no parent left');

  for (const { id, name } of Object.values(parentsView.confirmed.members)) {
    const earned = tasks
      .filter((task) => task.assigneeId === id && task.doneBy === id)
      .filter((task) => task.state === 'approved' && task.deletedAt === null)
      .reduce((sum, task) => sum + task.rewardMinor, 0);
    const paid = totalMinor(payouts.filter(({ childId }) => childId === id));
    const shown = totalMinor(unpaidLines(parentsView.confirmed, id));
    assert.equal(paid + shown, earned, `${name}'s money does not add up`);
  }
  for (const payout of payouts) {
    assert.equal(
      totalMinor(lines.filter(({ payoutId }) => payoutId === payout.id)),
      payout.totalMinor,
    );
  }
}
