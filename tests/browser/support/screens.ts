import type { Person, TestServer } from '@family-chores/server/testing';
import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

const exactly = (name: string | RegExp) => ({ name, exact: true });

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', exactly(name));
export const field = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('textbox', exactly(name));
export const choice = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('radio', exactly(name));
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const tick = (page: Page, title: string) =>
  page.getByRole('checkbox', exactly(`Done: ${title}`));

/** Screens behind the one in front are still in the page, hidden. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });
export const rows = (page: Page) => page.getByTestId('task').filter({ visible: true });
export const row = (page: Page, title: string) => rows(page).filter({ hasText: title });
export const payee = (page: Page, name: string) =>
  page.getByTestId('payee').filter({ hasText: name });
export const earnings = (page: Page) => page.getByTestId('earnings').filter({ visible: true });

export const openTask = (page: Page, title: string) =>
  row(page, title).getByRole('button').first().click();

export async function signInByEmail(page: Page, server: TestServer, email: string) {
  await button(page, 'Sign in with email').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, '6-digit code')).toBeVisible();
  await field(page, '6-digit code').fill(server.codeFor(email));
}

export async function createHousehold(page: Page, name: string, displayName: string) {
  await button(page, 'Create a household').click();
  await field(page, 'Household name').fill(name);
  await field(page, 'Your name').fill(displayName);
  await button(page, 'Create household').click();
}

/** The kinds of push that a person has had. */
export async function pushesTo(server: TestServer, { memberId }: Person) {
  return (await server.pushes())
    .filter(({ to }) => to.memberId === memberId)
    .map(({ data }) => data.type);
}

/** The next request that carries a command reaches the server, and its reply is lost. */
export async function loseReplyTo(page: Page, commandType: string) {
  let isCutOff = false;
  await page.route('**/api/sync', async (route) => {
    if (!isCutOff && !route.request().postData()?.includes(commandType)) return route.continue();
    if (!isCutOff) await route.fetch({ headers: await route.request().allHeaders() });
    isCutOff = true;
    return route.abort('connectionreset');
  });
  return () => page.unroute('**/api/sync');
}
