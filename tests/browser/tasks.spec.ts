import { DAY_MS } from '@family-chores/core';
import {
  approved,
  assign,
  command,
  finished,
  newTask,
  taskTitled,
} from '@family-chores/server/testing';
import {
  button,
  choice,
  field,
  openTask,
  pushesTo,
  row,
  rows,
  tab,
  text,
  tick,
} from './support/screens';
import { expect, goOffline, test } from './support/test';

test('the editor names what is wrong, and keeps what was typed', async ({ family, device }) => {
  const sam = await device({ as: family.sam });
  await button(sam, 'Add task').click();
  await choice(sam, 'Other').click();
  await field(sam, 'Reward in USD').fill('1,234');
  await button(sam, 'Save').click();
  for (const message of [
    'Enter a title',
    'Choose who does it',
    'That could be thousands or decimals',
  ]) {
    await expect(text(sam, message)).toBeVisible();
  }
  await button(sam, 'Cancel').click();
  await button(sam, 'Keep editing').click();

  await field(sam, 'Title').fill('<b>Walk</b> the dog');
  await choice(sam, 'Maya').click();
  await field(sam, 'Reward in USD').fill('$1,25');
  await choice(sam, 'Pick…').click();
  await sam.getByLabel('Date', { exact: true }).fill('2999-03-04');
  await sam.getByLabel('Time (optional)').fill('18:30');
  await button(sam, 'Save').click();
  await expect(row(sam, 'Walk')).toHaveText(
    /🐕<b>Walk<\/b> the dogMaya\s· Mar 4, 2999, 6:30\sPM\s· \$1\.25/,
  );

  await button(sam, 'Add task').click();
  await field(sam, 'Title').fill('Never mind');
  await button(sam, 'Cancel').click();
  await button(sam, 'Discard').click();
  await expect(rows(sam)).toHaveCount(1);
});

test("two parents' edits to one task merge", async ({ family, device }) => {
  const { id } = await assign(family.sam, 'Feed cat', family.leo, 200);
  const sam = await device({ as: family.sam, path: `/tasks/${id}/edit` });
  await field(sam, 'Notes').fill('Half a tin');
  await family.alex.send('task.edit', {
    taskId: id,
    changes: { title: 'Feed Tom' },
    currency: 'USD',
  });
  await button(sam, 'Save').click();
  await expect
    .poll(() => taskTitled(family.sam, 'Feed Tom'))
    .toMatchObject({ notes: 'Half a tin', rewardMinor: 200 });
});

test('Approve all is one push, and can be undone', async ({ server, family, device }) => {
  for (const title of ['One', 'Two', 'Three']) await finished(family.sam, title, family.leo, 100);
  (await server.pushes()).length = 0;
  const sam = await device({ as: family.sam });
  await button(sam, 'Approve all').click();
  await expect(text(sam, 'Nothing to approve')).toBeVisible();
  await button(sam, 'Undo').click();
  await expect(rows(sam)).toHaveCount(3);
  await expect
    .poll(() => taskTitled(family.sam, 'Three'))
    .toMatchObject({ state: 'done', steps: 4 });
  expect(await pushesTo(server, family.leo)).toEqual(['task_approved']);
});

test('deleting earned work names the child and the amount, and can be undone', async ({
  family,
  device,
}) => {
  await approved(family.sam, 'Feed cat', family.leo, 200);
  const sam = await device({ as: family.sam });
  await openTask(sam, 'Feed cat');
  await button(sam, 'Edit').click();
  await button(sam, 'Delete').click();
  await expect(sam.getByRole('dialog')).toContainText('Leo has earned $2.00');
  await button(sam, 'Delete task').click();
  await expect(text(sam, 'No tasks yet')).toBeVisible();
  await button(sam, 'Undo').click();
  await expect(row(sam, 'Feed cat')).toContainText('Approved');
});

test('a swipe uncovers In-Progress, Done and Remind', async ({ family, device }) => {
  await assign(family.sam, 'Feed cat', family.leo);
  const sam = await device({ as: family.sam });
  await expect(button(sam, 'Remind')).toBeHidden();
  await row(sam, 'Feed cat').hover();
  await sam.mouse.wheel(300, 0);
  await expect(button(sam, 'Remind')).toBeInViewport();
  await expect(button(sam, 'Done')).toBeInViewport();
  await button(sam, 'In-Progress').click();
  await openTask(sam, 'Feed cat');
  await expect(text(sam, 'Sam started it for Leo')).toBeVisible();
});

test('a task for anyone goes to the child who claims it, by keyboard alone', async ({
  family,
  device,
}) => {
  await family.sam.send('task.create', newTask('Wash car', null, 500));
  const [leo, maya] = [await device({ as: family.leo }), await device({ as: family.maya })];
  await button(leo, "I'll do it: Wash car").press('Enter');
  await expect(text(maya, 'No tasks yet')).toBeVisible();
  await expect(tick(leo, 'Wash car')).toBeEnabled();
  await tick(leo, 'Wash car').press('Space');
  await tab(maya, 'All').press('Space');
  await expect(row(maya, 'Wash car')).toContainText('DoneLeo');
});

test('on a tablet the detail sits beside the list', async ({ family, device }) => {
  await assign(family.sam, 'Feed cat', family.leo);
  const sam = await device({ as: family.sam, viewport: { width: 1024, height: 768 } });
  await openTask(sam, 'Feed cat');
  await button(sam, 'I did it myself').click();
  await expect(text(sam, 'Sam did this one, so nobody earns for it')).toBeVisible();
  await expect(row(sam, 'Feed cat')).toContainText('Approved');
});

test('History pages, searches, filters, and opens tasks that devices no longer hold', async ({
  server,
  family,
  device,
}) => {
  await approved(family.sam, 'Oldest', family.maya);
  server.advanceClock(60 * DAY_MS);
  const tappedAt = Date.now() + 59 * DAY_MS;
  const commands = Array.from({ length: 70 }, (_, index) => ({
    ...command('task.create', newTask(`Chore ${index}`, family.leo.memberId)),
    tappedAt: tappedAt + index,
  }));
  await family.sam.sync({ commands });
  const sam = await device({ as: family.sam, path: '/history' });
  await row(sam, 'Chore 69').hover();
  await expect(async () => {
    await sam.mouse.wheel(0, 2000);
    await expect(row(sam, 'Oldest')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await sam.getByLabel('Search').fill('chore 42');
  await expect(rows(sam)).toHaveText([/Chore 42/]);
  await button(sam, 'Filters').click();
  await choice(sam, 'Maya').click();
  await choice(sam, 'Approved').click();
  await button(sam, 'Show tasks').click();
  await expect(text(sam, 'Nothing matches')).toBeVisible();
  await sam.getByLabel('Search').fill('');
  await expect(rows(sam)).toHaveText([/Oldest/]);

  await openTask(sam, 'Oldest');
  await expect(text(sam, 'Maya marked it done')).toBeVisible();
  await button(sam, 'Back').click();
  await goOffline(sam);
  await openTask(sam, 'Oldest');
  await expect(text(sam, 'Maya marked it done')).toBeVisible();
});

test('reopening earned work asks first', async ({ family, device }) => {
  const { id } = await approved(family.sam, 'Feed cat', family.leo, 200);
  const sam = await device({ as: family.sam, path: `/tasks/${id}` });
  await button(sam, 'Reopen').click();
  await expect(sam.getByRole('dialog')).toContainText('Leo has earned $2.00');
  await button(sam, 'Reopen task').click();
  await expect(text(sam, 'Sam reopened it')).toBeVisible();
});
