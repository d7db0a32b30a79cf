import { markPaidIntent, unpaidLines } from '@family-chores/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { home } from '../testing/home.fixture';
import { approved } from '../testing/tasks';

test('the database itself refuses a second live payout for a task', async () => {
  const { server, sam, leo } = await home();
  const { db } = server.database;
  await approved(sam, 'Feed cat', leo, 200);
  const { type, args } = markPaidIntent(
    leo.memberId,
    unpaidLines(await sam.rows(), leo.memberId),
    'USD',
    200,
  );
  await sam.send(type, args);

  const line = await db.selectFrom('payoutLines').selectAll().executeTakeFirstOrThrow();
  const again = db.insertInto('payoutLines').values({ ...line, id: randomUUID() });
  await expect(again.execute()).rejects.toThrow(/one_live_payout_per_task/);
});
