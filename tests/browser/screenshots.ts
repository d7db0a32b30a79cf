import { openDemo, startTestServer } from '@family-chores/server/testing';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { launchOptions, PHONE, WEB_DIR } from './support/chromium';

const server = await startTestServer({
  webDir: WEB_DIR,
  extend: openDemo,
  lanAddress: () => '192.168.1.20',
});
const browser = await chromium.launch(launchOptions());

const VARIANTS: Record<string, BrowserContextOptions> = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 568 } },
  wide: { viewport: { width: 1024, height: 768 } },
};

type Tour = (page: Page, shoot: (name: string) => Promise<void>, variant: string) => Promise<void>;

const press = (page: Page, name: string | RegExp, role: 'button' | 'tab' | 'radio' = 'button') =>
  page.getByRole(role, { name }).first().click();

const newcomer: Tour = async (page, shoot, variant) => {
  const email = `kim-${variant}@example.com`;
  await page.goto(server.url);
  await shoot('welcome');
  await press(page, 'Join with a code');
  await shoot('join');
  await press(page, 'Back');
  await press(page, 'Sign in with email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await shoot('sign-in');
  await press(page, 'Send code');
  await shoot('sign-in-code');
  await page.getByLabel('6-digit code').fill(server.codeFor(email));
  await shoot('setup');
  await press(page, 'Create a household');
  await page.getByLabel('Household name').fill('Home');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Kim');
  await shoot('create');
  await press(page, 'Currency');
  await shoot('currencies');
  await press(page, 'Close');
  await press(page, 'Create household');
  await shoot('tasks-empty');
  await press(page, 'Pay Day', 'tab');
  await shoot('pay-day-empty');
};

const parent: Tour = async (page, shoot) => {
  await page.goto(`${server.url}/demo/parent`);
  await shoot('to-approve');
  await press(page, 'Reject Dishwasher');
  await shoot('reject');
  await press(page, 'Close');
  await press(page, 'All', 'tab');
  await shoot('all');
  await press(page, /^Feed cat/);
  await shoot('task');
  await page.goto(`${server.url}/money`);
  await shoot('pay-day');
  await press(page, 'Mark paid');
  await shoot('mark-paid');
  for (const path of [
    'notifications',
    'invite',
    'settings/devices',
    'settings/notifications',
    'settings',
  ]) {
    await page.goto(`${server.url}/${path}`);
    await shoot(path.replace('/', '-'));
  }
  await press(page, /^Leo/);
  await shoot('member');
  await page.goto(`${server.url}/history`);
  await shoot('history');
  await press(page, 'Filters');
  await shoot('history-filters');
  await page.goto(`${server.url}/tasks/new`);
  await page.getByLabel('Title').fill('Feed cat');
  for (const choice of ['Leo', '$1.00', 'Today']) await press(page, choice, 'radio');
  await shoot('editor');
};

const child: Tour = async (page, shoot) => {
  await page.goto(`${server.url}/demo/child`);
  await shoot('child-tasks');
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Done: Take out bins' }).click();
  await shoot('child-offline');
  await press(page, 'Money', 'tab');
  await shoot('child-money');
};

for (const [variant, options] of Object.entries(VARIANTS)) {
  for (const tour of [newcomer, parent, child]) {
    const context = await browser.newContext({
      ...PHONE,
      timezoneId: undefined,
      deviceScaleFactor: 2,
      ...options,
    });
    const page = await context.newPage();
    const shoot = async (name: string) => {
      await page.getByRole('heading').first().waitFor();
      await page.waitForTimeout(600);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
    };
    await tour(page, shoot, variant);
    await context.close();
  }
  console.log(`screenshots/${variant}/`);
}
await browser.close();
await server.stop();
