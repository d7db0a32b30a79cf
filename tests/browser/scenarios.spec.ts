import { seenWork } from '@family-chores/core';
import { approved, assign, finished, taskTitled } from '@family-chores/server/testing';
import {
  button,
  choice,
  earnings,
  field,
  loseReplyTo,
  openTask,
  payee,
  pushesTo,
  row,
  tab,
  text,
  tick,
} from './support/screens';
import { expect, expectFailedRequest, goOffline, goOnline, test } from './support/test';

test('approving again from an old notification pays and pushes nothing more', async ({
  server,
  family,
  device,
}) => {
  await finished(family.sam, 'Feed cat', family.leo, 200);
  const [phone, tablet] = [
    await device({ as: family.sam }),
    await device({ as: family.sam, path: '/notifications' }),
  ];
  await goOffline(tablet);
  await button(phone, 'Approve Feed cat').click();
  await expect.poll(() => pushesTo(server, family.leo)).toContain('task_approved');
  await button(tablet, 'Approve Feed cat').click();
  await goOnline(tablet);

  await expect(text(tablet, 'Already approved by Sam')).toBeVisible();
  await tab(phone, 'Pay Day').click();
  await expect(payee(phone, 'Leo')).toContainText(/Leo\$2\.00/);
  expect(await pushesTo(server, family.leo)).toEqual(['task_assigned', 'task_approved']);
});

test('a stale reject leaves the approved reward standing', async ({ family, device }) => {
  const task = await finished(family.sam, 'Mow lawn', family.leo, 300);
  const alex = await device({ as: family.alex });
  await goOffline(alex);
  await family.sam.send('task.approve', seenWork(task));
  await button(alex, 'Reject Mow lawn').click();
  await button(alex, 'Reject').click();
  await goOnline(alex);

  await expect(alex.getByRole('alert')).toContainText(
    "Couldn't reject “Mow lawn”Already approved by Sam",
  );
  await tab(alex, 'Pay Day').click();
  await expect(payee(alex, 'Leo')).toContainText(/Leo\$3\.00/);
});

test('a stale edit leaves the reward for finished work, until a parent confirms it', async ({
  family,
  device,
}) => {
  const { id } = await assign(family.sam, 'Wash car', family.leo, 500);
  const sam = await device({ as: family.sam, path: `/tasks/${id}` });
  async function editRewardToOne() {
    await button(sam, 'Edit').click();
    await choice(sam, '$1.00').click();
    await button(sam, 'Save').click();
  }
  await goOffline(sam);
  await family.leo.send('task.finish', { taskId: id, doerId: family.leo.memberId });
  await editRewardToOne();
  await goOnline(sam);
  await expect(text(sam, 'This task has been done, so its reward stands')).toBeVisible();
  await button(sam, 'Approve').click();
  await expect
    .poll(() => taskTitled(family.sam, 'Wash car'))
    .toMatchObject({ state: 'approved', rewardMinor: 500 });

  await editRewardToOne();
  await button(sam, 'Change it to $1.00').click();
  await expect(text(sam, 'Sam changed the reward from $5.00 to $1.00')).toBeVisible();
  const leo = await device({ as: family.leo, path: '/notifications' });
  await expect(text(leo, 'Sam changed the reward to $1.00')).toBeVisible();
});

test('an auto-approved slip is undone, and the timeline shows both steps', async ({
  family,
  device,
}) => {
  await family.sam.send('household.update', { autoApprove: true });
  await assign(family.sam, 'Dishwasher', family.leo, 150);
  const leo = await device({ as: family.leo });
  await tick(leo, 'Dishwasher').click();
  await expect(earnings(leo)).toContainText('$1.50');
  await button(leo, 'Undo').click();

  await expect(earnings(leo)).toContainText('$0.00');
  await expect
    .poll(() => taskTitled(family.sam, 'Dishwasher'))
    .toMatchObject({ state: 'assigned', attempt: 1 });
  await openTask(leo, 'Dishwasher');
  for (const step of ['Leo marked it done', 'Approved automatically', 'Leo took back Done']) {
    await expect(text(leo, step)).toBeVisible();
  }
});

test('trying Mark paid again after a lost reply makes one payout', async ({ family, device }) => {
  await approved(family.sam, 'Feed cat', family.leo, 350);
  const sam = await device({ as: family.sam, path: '/money' });
  expectFailedRequest(sam, /ERR_CONNECTION_RESET/);
  const reconnect = await loseReplyTo(sam, 'payout.markPaid');
  await button(sam, 'Mark paid: Leo').click();
  for (let tries = 0; tries < 2; tries += 1) {
    await button(sam, 'Confirm payment').click();
    await expect(text(sam, "The server's answer didn't arrive")).toBeVisible();
  }
  await expect(field(sam, 'Amount handed over')).not.toBeEditable();
  await button(sam, 'Close').click();
  await expect(text(sam, 'A payment of $3.50 is waiting for the server')).toBeVisible();
  await expect(button(sam, 'Mark paid: Leo')).toBeHidden();

  await reconnect();
  await expect(payee(sam, 'Leo')).toContainText(/Leo\$0\.00/, { timeout: 30_000 });
  expect(Object.values((await family.sam.rows()).payouts)).toMatchObject([{ amountMinor: 350 }]);
});

test('a double tap does one task, and leaves the next row alone', async ({ family, device }) => {
  await family.sam.send('household.update', { autoApprove: true });
  await assign(family.sam, 'First', family.leo, 100);
  await assign(family.sam, 'Second', family.leo, 100);
  const leo = await device({ as: family.leo });
  // The page's clock is held, so the taps are 200 ms apart however busy this machine is.
  await leo.clock.install();
  await tick(leo, 'First').click({ trial: true });
  await leo.clock.pauseAt(Date.now() + 10_000);
  const { x, y } = (await tick(leo, 'First').boundingBox())!;
  await leo.touchscreen.tap(x + 20, y + 20);
  await expect(tick(leo, 'First')).toBeChecked();
  await leo.clock.runFor(200);
  await leo.touchscreen.tap(x + 20, y + 20);
  await leo.clock.resume();

  await expect(text(leo, 'Finished today')).toBeVisible();
  await expect(tick(leo, 'First')).toBeChecked();
  await expect(tick(leo, 'Second')).not.toBeChecked();
  await expect(earnings(leo)).toContainText('$1.00');
});

test('ticks made offline survive a killed app, and reach the server once', async ({
  family,
  device,
}) => {
  const titles = ['Feed cat', 'Make bed'];
  for (const title of titles) await assign(family.sam, title, family.leo, 100);
  const before = await device({ as: family.leo, serviceWorkers: 'allow' });
  await before.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await goOffline(before);
  for (const title of titles) await tick(before, title).click();
  await expect(text(before, 'Offline · 2 changes waiting')).toBeVisible();
  await before.close();

  const leo = await before.context().newPage();
  await leo.goto('/');
  await expect(text(leo, 'Offline · 2 changes waiting')).toBeVisible();
  for (const title of titles) await expect(tick(leo, title)).toBeChecked();
  await leo.evaluate(() => {
    const note = () =>
      document.querySelector('[aria-checked=false]') && console.error('A tick came off');
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      attributes: true,
      childList: true,
    });
  });
  await goOnline(leo);
  for (const title of titles) {
    expect(await taskTitled(family.sam, title)).toMatchObject({
      state: 'done',
      attempt: 1,
      steps: 2,
    });
  }
});

test('a lost reply leaves the device signed in, with its queue', async ({ family, device }) => {
  await assign(family.sam, 'Feed cat', family.leo, 100);
  const leo = await device({ as: family.leo });
  expectFailedRequest(leo, /ERR_CONNECTION_RESET/);
  const reconnect = await loseReplyTo(leo, 'task.finish');
  await tick(leo, 'Feed cat').click();
  await expect(text(leo, 'Offline · 1 change waiting')).toBeVisible();
  await leo.reload();
  await expect(text(leo, 'Offline · 1 change waiting')).toBeVisible();

  await reconnect();
  await expect(leo.getByText(/^Offline/)).toBeHidden({ timeout: 30_000 });
  await expect(row(leo, 'Feed cat')).toContainText('Done');
  expect(await taskTitled(family.sam, 'Feed cat')).toMatchObject({ attempt: 1, steps: 2 });
});

test('a total that changed under the parent pays nothing, and a short payment carries over', async ({
  family,
  device,
}) => {
  await approved(family.sam, 'Feed cat', family.leo, 200);
  const task = await approved(family.sam, 'Dishwasher', family.leo, 150);
  const sam = await device({ as: family.sam, path: '/money' });
  await button(sam, 'Mark paid: Leo').click();
  await family.alex.send('task.reopen', { taskId: task.id, attempt: 1, owedMinor: 150 });
  await button(sam, 'Confirm payment').click();
  await expect(text(sam, 'The total is now $2.00')).toBeVisible();
  expect((await family.sam.rows()).payouts).toEqual({});

  await field(sam, 'Amount handed over').fill('1,50');
  await button(sam, 'Confirm payment').click();
  await expect(payee(sam, 'Leo')).toContainText(/Leo\$0\.50.*Carried over/);
});
