import {
  startFamily,
  startTestServer,
  type Family,
  type Person,
  type TestServer,
  type TestServerOptions,
} from '@family-chores/server/testing';
import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PHONE, PLAIN_HOST, WEB_DIR } from './chromium';
import { signInAs } from './sign-in-as';

export { expect };

interface DeviceOptions extends BrowserContextOptions {
  as?: Person;
  path?: string;
  /** Uses an address that the browser does not count as secure. */
  plain?: boolean;
  browser?: Browser;
}

interface Fixtures {
  serverOptions: TestServerOptions;
  server: TestServer;
  family: Family;
  /** A person's own browser. The test fails if it logs an error, or asks anything of another host. */
  device: (options?: DeviceOptions) => Promise<Page>;
}

const expectedErrors = new WeakMap<BrowserContext, RegExp[]>();

/** Chromium logs each failed request as an error, so a test names those that it causes. */
export function expectFailedRequest(page: Page, pattern: RegExp) {
  expectedErrors.get(page.context())!.push(pattern);
}

export async function goOffline(page: Page) {
  expectFailedRequest(page, /ERR_INTERNET_DISCONNECTED/);
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/)).toBeHidden();
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer({
      webDir: WEB_DIR,
      lanAddress: () => PLAIN_HOST,
      ...serverOptions,
    });
    await use(server);
    await server.stop();
    expect(server.logged).toEqual([]);
  },

  async family({ server }, use) {
    await use(await startFamily(server));
  },

  async device({ browser: usualBrowser, server }, use) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async ({ as, path = '/', plain, browser = usualBrowser, ...options } = {}) => {
      const baseURL = plain ? `http://${PLAIN_HOST}:${server.port}` : server.url;
      // A worker that installs just as a test cuts the network logs an error, so tests opt in to it.
      const context = await browser.newContext({
        ...PHONE,
        baseURL,
        serviceWorkers: 'block',
        ...options,
      });
      const expected: RegExp[] = [];
      contexts.push(context);
      expectedErrors.set(context, expected);

      const checkAddress = (url: string) => {
        if (!url.startsWith('data:') && new URL(url).host !== new URL(baseURL).host)
          faults.push(`Request to ${url}`);
      };
      context.on('request', (request) => checkAddress(request.url()));
      context.on('page', (page) => page.on('websocket', (socket) => checkAddress(socket.url())));
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('console', (message) => {
        const line = `${message.location().url} ${message.text()}`;
        if (message.type() === 'error' && !expected.some((pattern) => pattern.test(line)))
          faults.push(line);
      });

      if (as) await signInAs(context, server, baseURL, as.token);
      const page = await context.newPage();
      await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      return page;
    });

    const seen = [...faults];
    for (const context of contexts) if (context.browser()?.isConnected()) await context.close();
    expect(seen).toEqual([]);
  },
});
