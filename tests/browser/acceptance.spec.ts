import { approved, assign, finished, startHome, taskTitled } from '@family-chores/server/testing';
import { browserLookingAt } from './support/camera';
import {
  button,
  choice,
  createHousehold,
  earnings,
  field,
  openTask,
  payee,
  pushesTo,
  row,
  signInByEmail,
  tab,
  text,
  tick,
} from './support/screens';
import { expect, expectFailedRequest, goOffline, goOnline, test } from './support/test';

test('1. a new account creates a household and sees no tasks', async ({ server, device }) => {
  const sam = await device();
  await signInByEmail(sam, server, 'sam@example.com');
  await createHousehold(sam, 'Home', 'Sam');

  await expect(text(sam, 'No tasks yet')).toBeVisible();
  await expect(button(sam, 'Create task')).toBeVisible();
  await button(sam, 'Settings').click();
  await expect(text(sam, 'Parent · you')).toBeVisible();
  await expect(button(sam, 'Name Home')).toBeVisible();
});

test('2. a child joins by scanning the QR code, which works once', async ({
  server,
  device,
}, testInfo) => {
  const sam = await device({ as: await startHome(server, 'Sam') });
  await button(sam, 'Invite your family').click();
  await expect(sam.getByRole('timer')).toHaveText(/1[45]:\d\d/);
  const browser = await browserLookingAt(
    sam.getByRole('img', { name: 'Invite QR code' }),
    testInfo.outputPath('qr.y4m'),
  );
  try {
    const leo = await device({ browser, permissions: ['camera'] });
    await button(leo, 'Join with a code').click();
    await field(leo, 'Your name').fill('Leo');
    await button(leo, 'Join').click();
    await expect(text(leo, 'Hi, Leo')).toBeVisible();
    await expect(tab(leo, 'To Approve')).toBeHidden();
    await expect(text(sam, 'Leo joined')).toBeVisible();

    const another = await device({ browser, permissions: ['camera'] });
    expectFailedRequest(another, /invites\/preview.* 400/);
    await button(another, 'Join with a code').click();
    await expect(text(another, 'This code is no longer valid')).toBeVisible();
  } finally {
    await browser.close();
  }
});

test('3. an assigned task is pushed, and appears under Mine', async ({
  server,
  family,
  device,
}) => {
  const [sam, leo] = [await device({ as: family.sam }), await device({ as: family.leo })];
  await button(sam, 'Add task').click();
  await field(sam, 'Title').fill('Feed cat');
  await choice(sam, 'Leo').click();
  await choice(sam, '$2.00').click();
  await button(sam, 'Save').click();

  await expect(tab(leo, 'Mine')).toHaveAttribute('aria-selected', 'true');
  await expect(row(leo, 'Feed cat')).toHaveText('🐈Feed cat$2.00');
  await expect(row(sam, 'Feed cat')).toContainText('Leo');
  expect(await pushesTo(server, family.leo)).toEqual(['task_assigned']);
});

test('4. In-Progress, Done and Approve each reach the other side', async ({
  server,
  family,
  device,
}) => {
  await assign(family.sam, 'Feed cat', family.leo, 200);
  const [sam, leo] = [await device({ as: family.sam }), await device({ as: family.leo })];
  await openTask(leo, 'Feed cat');
  await button(leo, 'In-Progress').click();
  await expect(row(sam, 'Feed cat')).toContainText('In-Progress');
  await button(leo, 'Done').click();

  await tab(sam, 'To Approve').click();
  await expect(row(sam, 'Feed cat')).toBeVisible();
  expect(await pushesTo(server, family.sam)).toEqual(['task_done']);
  await button(sam, 'Approve Feed cat').click();
  await expect(text(leo, 'Sam approved it')).toBeVisible();
  expect(await pushesTo(server, family.leo)).toEqual(['task_assigned', 'task_approved']);
});

test('5. with auto-approve on, Done is approved with no parent', async ({ family, device }) => {
  const sam = await device({ as: family.sam, path: '/settings' });
  await sam.getByRole('switch', { name: 'Auto-approve' }).click();
  await expect
    .poll(async () => Object.values((await family.sam.rows()).households)[0].autoApprove)
    .toBe(true);
  await assign(family.sam, 'Feed cat', family.leo, 200);

  const leo = await device({ as: family.leo });
  await tick(leo, 'Feed cat').click();
  await expect(row(leo, 'Feed cat')).toContainText('Approved');
  await expect(earnings(leo)).toContainText('$2.00');
  await expect
    .poll(() => taskTitled(family.sam, 'Feed cat'))
    .toMatchObject({ state: 'approved', decidedBy: null });
});

test('6. the child sees why a task was rejected, and retries it', async ({ family, device }) => {
  await finished(family.sam, 'Make bed', family.leo, 50);
  const [sam, leo] = [await device({ as: family.sam }), await device({ as: family.leo })];
  await button(sam, 'Reject Make bed').click();
  await field(sam, 'Reason (optional)').fill('Not finished');
  await button(sam, 'Reject').click();

  await expect(row(leo, 'Make bed')).toContainText(/Rejected.*Not finished/);
  await button(leo, 'Retry: Make bed').click();
  await expect(tick(leo, 'Make bed')).not.toBeChecked();
  await expect(row(leo, 'Make bed')).toContainText('Not finished');
  await expect.poll(() => taskTitled(family.sam, 'Make bed')).toMatchObject({ state: 'assigned' });
});

test('7. Pay Day shows 3.50, and Mark paid brings it to 0.00', async ({ family, device }) => {
  await approved(family.sam, 'Feed cat', family.leo, 200);
  await approved(family.sam, 'Dishwasher', family.leo, 150);
  const [sam, leo] = [await device({ as: family.sam }), await device({ as: family.leo })];
  await expect(earnings(leo)).toContainText('$3.50');
  await tab(sam, 'Pay Day').click();
  await expect(text(payee(sam, 'Leo'), '$3.50')).toBeVisible();

  await button(sam, 'Mark paid: Leo').click();
  await button(sam, 'Confirm payment').click();
  await expect(text(payee(sam, 'Leo'), '$0.00')).toBeVisible();
  await expect(earnings(leo)).toContainText('$0.00');
  expect(Object.values((await family.sam.rows()).payouts)).toMatchObject([
    { childId: family.leo.memberId, amountMinor: 350 },
  ]);
});

test('8. a second reminder within the hour is refused', async ({ server, family, device }) => {
  await assign(family.sam, 'Feed cat', family.leo);
  const [sam, leo] = [
    await device({ as: family.sam }),
    await device({ as: family.leo, path: '/notifications' }),
  ];
  await openTask(sam, 'Feed cat');
  await button(sam, 'Remind').click();
  await expect(text(leo, 'Sam sent you a reminder')).toBeVisible();
  await expect(text(sam, 'Reminder sent to Leo')).toBeVisible();

  await button(sam, 'Remind').click();
  await expect(text(sam, 'Reminder already sent')).toBeVisible();
  expect(await pushesTo(server, family.leo)).toEqual(['task_assigned', 'task_reminder']);
});

test('11. a task done offline syncs on reconnect', async ({ family, device }) => {
  await assign(family.sam, 'Feed cat', family.leo, 200);
  const [sam, leo] = [await device({ as: family.sam }), await device({ as: family.leo })];
  await goOffline(leo);
  await tick(leo, 'Feed cat').click();
  await expect(text(leo, 'Offline · 1 change waiting')).toBeVisible();
  await expect(tick(leo, 'Feed cat')).toBeChecked();
  expect((await taskTitled(family.sam, 'Feed cat')).state).toBe('assigned');

  await goOnline(leo);
  await expect(button(sam, 'Approve Feed cat')).toBeVisible();
});

test('12. the only parent cannot leave, and is told why', async ({ server, device }) => {
  const person = await startHome(server, 'Sam');
  const sam = await device({ as: person, path: '/settings' });
  await button(sam, 'Leave household').click();
  await expect(sam.getByRole('alert')).toContainText(
    /You're the only parent.*Invite another parent/,
  );
  expect((await person.sync()).status).toBe(200);
});
