import AxeBuilder from '@axe-core/playwright';
import { openDemo } from '@family-chores/server/testing';
import type { Page } from '@playwright/test';
import { button, openTask, tab } from './support/screens';
import { expect, expectFailedRequest, test } from './support/test';

test.use({ serverOptions: { extend: openDemo } });

async function check(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, page.url()).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the screens meet WCAG 2.2 AA as far as a machine can tell, in ${colorScheme}`, async ({
    device,
  }) => {
    test.slow();
    const page = await device({ colorScheme });
    // Switching from the child to the parent is first noticed by a refused sync.
    expectFailedRequest(page, /api\/sync.* 403/);
    const paths = [
      '/welcome',
      '/sign-in',
      '/join',
      '/demo/child',
      '/money',
      '/demo/parent',
      '/history',
      '/notifications',
      '/invite',
      '/settings',
      '/settings/devices',
      '/settings/notifications',
      '/tasks/new',
      '/money',
    ];
    for (const path of paths) {
      await page.goto(path);
      await check(page);
    }
    await button(page, 'Mark paid: Leo').click();
    await check(page);
    await page.keyboard.press('Escape');
    await tab(page, 'Tasks').click();
    await openTask(page, 'Feed cat');
    await check(page);
  });
}
