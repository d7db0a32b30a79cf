import { assign, finished, invite, taskTitled } from '@family-chores/server/testing';
import type { Page } from '@playwright/test';
import { gzipSync } from 'node:zlib';
import { button, field, openTask, row, signInByEmail, tab, text, tick } from './support/screens';
import { expect, expectFailedRequest, goOffline, goOnline, test } from './support/test';

function storedText(page: Page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise<any>((resolve) =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const db = await result(indexedDB.open('family-chores'));
    return JSON.stringify(await result(db.transaction('records').objectStore('records').getAll()));
  });
}

test('the main job works at a plain HTTP address, and Settings names what needs HTTPS', async ({
  server,
  family,
  device,
}) => {
  const { link } = await invite(family.sam, 'child');
  const pip = await device({ plain: true, path: link! });
  expect(
    await pip.evaluate(() => [isSecureContext, 'randomUUID' in crypto, 'locks' in navigator]),
  ).toEqual([false, false, false]);
  await field(pip, 'Your name').fill('Pip');
  await button(pip, 'Join').click();
  await expect(text(pip, 'Hi, Pip')).toBeVisible();
  const { id: memberId } = Object.values((await family.sam.rows()).members).find(
    ({ name }) => name === 'Pip',
  )!;
  await assign(family.sam, 'Tidy toys', { ...family.leo, memberId }, 50);

  const sam = await device({ plain: true });
  await button(sam, 'Join with a code').click();
  await expect(text(sam, 'A browser only lends its camera to an HTTPS address')).toBeVisible();
  await button(sam, 'Back').click();
  await signInByEmail(sam, server, 'sam@example.com');

  await expect(row(pip, 'Tidy toys')).toBeVisible();
  await goOffline(pip);
  await tick(pip, 'Tidy toys').click();
  await button(pip, 'Settings').click();
  await expect(text(pip, 'Some things need HTTPS')).toBeVisible();
  await goOnline(pip);
  await button(sam, 'Approve Tidy toys').click();
  await tab(sam, 'Pay Day').click();
  await button(sam, 'Mark paid: Pip').click();
  await button(sam, 'Confirm payment').click();
  await expect(text(sam, 'Paid Pip $0.50')).toBeVisible();
});

test('the web app can be installed', async ({ device }) => {
  const page = await device({ serviceWorkers: 'allow' });
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect([errors, JSON.parse(data!).display]).toEqual([[], 'standalone']);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // A test's browser is always a private one, and that alone stands in the way.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test("a demoted parent's offline approval rolls back, with a notice that stays", async ({
  family,
  device,
}) => {
  await finished(family.sam, 'Feed cat', family.leo, 200);
  const alex = await device({ as: family.alex });
  await goOffline(alex);
  await button(alex, 'Approve Feed cat').click();
  await family.sam.send('member.changeRole', { memberId: family.alex.memberId, role: 'child' });
  await goOnline(alex);

  await expect(text(alex, "You don't have permission")).toBeVisible();
  await alex.reload();
  await tab(alex, 'All').click();
  await expect(row(alex, 'Feed cat')).toContainText('Done');
  await button(alex, 'Dismiss').click();
  await expect(text(alex, "You don't have permission")).toBeHidden();
});

test('an offline Done on a reassigned task credits nobody, and both sides are told', async ({
  family,
  device,
}) => {
  const { id: taskId } = await assign(family.sam, 'Feed cat', family.leo, 200);
  const [sam, leo] = [
    await device({ as: family.sam, path: '/notifications' }),
    await device({ as: family.leo }),
  ];
  await goOffline(leo);
  await tick(leo, 'Feed cat').click();
  await family.sam.send('task.edit', {
    taskId,
    changes: { assigneeId: family.maya.memberId },
    currency: 'USD',
  });
  await goOnline(leo);
  await expect(text(leo, 'This task now belongs to someone else')).toBeVisible();
  await expect(text(sam, 'Leo marked it done when it was no longer theirs')).toBeVisible();
  expect((await taskTitled(family.sam, 'Feed cat')).state).toBe('assigned');
});

test('what needs the server says so, and does not wait in the queue', async ({
  family,
  device,
}) => {
  await assign(family.sam, 'Feed cat', family.leo);
  const sam = await device({ as: family.sam });
  await goOffline(sam);
  await openTask(sam, 'Feed cat');
  await button(sam, 'Remind').click();
  await expect(text(sam, 'This needs a connection')).toBeVisible();
  await expect(text(sam, 'Offline')).toBeVisible();
});

test('two tabs share one queue, and an offline sign-out locks both at once', async ({
  family,
  device,
}) => {
  for (const title of ['Feed cat', 'Make bed']) await assign(family.sam, title, family.leo);
  const one = await device({ as: family.leo, plain: true });
  const two = await one.context().newPage();
  await two.goto('/');
  await tick(two, 'Make bed').click();
  await expect
    .poll(() => taskTitled(family.sam, 'Make bed'))
    .toMatchObject({ state: 'done', steps: 2 });
  await goOffline(one);
  await tick(one, 'Feed cat').click();
  await expect(tick(two, 'Feed cat')).toBeChecked();
  expect(await storedText(two)).toContain('Feed cat');

  await button(one, 'Settings').click();
  await button(one, 'Sign out').click();
  await expect(one.getByRole('dialog')).toContainText('1 change has not been sent yet');
  await button(one, 'Sign out anyway').click();
  await expect(button(two, 'Sign in with email')).toBeVisible();
  expect(await storedText(two)).not.toContain('Feed cat');

  await one.context().setOffline(false);
  await expect.poll(async () => (await family.leo.sync()).body.error?.code).toBe('signed_out');
  await two.reload();
  await expect(button(two, 'Sign in with email')).toBeVisible();
});

test('a lost cookie pauses the device, and signing in again sends its queue', async ({
  server,
  family,
  device,
}) => {
  await finished(family.sam, 'Feed cat', family.leo, 200);
  const sam = await device({ as: family.sam });
  expectFailedRequest(sam, /api\/sync.* 401/);
  await sam.context().clearCookies();
  await button(sam, 'Approve Feed cat').click();
  await expect(text(sam, 'Please sign in again')).toBeVisible();
  await button(sam, 'Sign in').click();
  await signInByEmail(sam, server, 'sam@example.com');
  await expect(tab(sam, 'To Approve')).toBeVisible();
  await expect.poll(() => taskTitled(family.sam, 'Feed cat')).toMatchObject({ state: 'approved' });
});

test('a device finds its way back by itself after the server restarts', async ({
  server,
  family,
  device,
}) => {
  const leo = await device({ as: family.leo, plain: true });
  expectFailedRequest(leo, /ERR_CONNECTION_RE|ERR_EMPTY_RESPONSE|WebSocket connection/);
  await server.pause();
  await expect(text(leo, 'Offline')).toBeVisible();
  await server.resume();
  await assign(family.sam, 'Feed cat', family.leo);
  await expect(row(leo, 'Feed cat')).toBeVisible({ timeout: 30_000 });
});

test('the first screen needs at most 400 kB of gzipped JavaScript', async ({
  server,
  family,
  device,
}) => {
  const page = await device({ as: family.leo });
  await expect(text(page, 'No tasks yet')).toBeVisible();
  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const scripts = urls.filter((url) => url.startsWith(server.url) && url.endsWith('.js'));
  const bodies = await Promise.all(scripts.map(async (url) => (await fetch(url)).arrayBuffer()));
  expect(bodies).not.toEqual([]);
  expect(bodies.reduce((sum, body) => sum + gzipSync(body).length, 0)).toBeLessThanOrEqual(400_000);
});
