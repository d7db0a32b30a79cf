import { approved, assign, invite, makeSetupPath } from '@family-chores/server/testing';
import {
  button,
  choice,
  createHousehold,
  field,
  payee,
  row,
  signInByEmail,
  tab,
  text,
} from './support/screens';
import { expect, expectFailedRequest, test } from './support/test';

test.describe('with a mail server', () => {
  test.use({ serverOptions: { delivery: 'mail' } });

  test('a stranger cannot start a household, and the setup link can', async ({
    server,
    device,
  }) => {
    const eve = await device();
    expectFailedRequest(eve, /households.* 403/);
    await signInByEmail(eve, server, 'eve@example.com');
    await createHousehold(eve, 'Lair', 'Eve');
    await expect(text(eve, 'Starting a household here takes a setup link')).toBeVisible();

    const sam = await device({ path: await makeSetupPath(server.database.db, Date.now()) });
    await sam.reload();
    await signInByEmail(sam, server, 'sam@example.com');
    await createHousehold(sam, 'Home', 'Sam');
    await expect(text(sam, 'No tasks yet')).toBeVisible();
  });
});

test('sign-in says when the server is away, or the code is wrong', async ({ server, device }) => {
  const sam = await device({ plain: true });
  expectFailedRequest(sam, /ERR_CONNECTION_RE|ERR_EMPTY_RESPONSE|auth\/verify.* 400/);
  await button(sam, 'Sign in with email').click();
  await field(sam, 'Email').fill('sam@example.com');
  await server.pause();
  await button(sam, 'Send code').click();
  await expect(text(sam, "Can't sign in right now, try again")).toBeVisible();

  await server.resume();
  await button(sam, 'Send code').click();
  await expect(text(sam, "Your code is in the server's terminal")).toBeVisible();
  await field(sam, '6-digit code').fill(
    server.codeFor('sam@example.com') === '000000' ? '000001' : '000000',
  );
  await expect(text(sam, "That code isn't right")).toBeVisible();
});

test('with the camera denied the code is typed, and Regenerate cancels the old one', async ({
  family,
  device,
}) => {
  const sam = await device({ as: family.sam, path: '/invite' });
  const code = sam.getByTestId('invite-code');
  const old = await code.innerText();
  await button(sam, 'Regenerate').click();
  await expect(code).not.toHaveText(old);

  const pip = await device({ permissions: [] });
  expectFailedRequest(pip, /invites\/preview.* 400/);
  await button(pip, 'Join with a code').click();
  await expect(text(pip, "This app isn't allowed to use the camera")).toBeVisible();
  await field(pip, 'Invite code').fill(old);
  await button(pip, 'Continue').click();
  await expect(text(pip, 'This code is no longer valid')).toBeVisible();
  await field(pip, 'Invite code').fill((await code.innerText()).toLowerCase());
  await button(pip, 'Continue').click();
  await field(pip, 'Your name').fill('Pip');
  await button(pip, 'Join').click();
  await expect(text(pip, 'Hi, Pip')).toBeVisible();
});

test('a second parent opens the link, adds an email on the way, and joins', async ({
  server,
  family,
  device,
}) => {
  const kim = await device({ path: `/join?code=${(await invite(family.sam, 'parent')).code}` });
  await button(kim, 'Sign in').click();
  await field(kim, 'Email').fill('kim@example.com');
  await button(kim, 'Send code').click();
  await expect(field(kim, '6-digit code')).toBeVisible();
  await field(kim, '6-digit code').fill(server.codeFor('kim@example.com'));
  await field(kim, 'Your name').fill('Kim');
  await button(kim, 'Join').click();
  await button(kim, 'Settings').click();
  await expect(text(kim, 'kim@example.com')).toBeVisible();
  await expect(text(kim, 'Parent · you')).toBeVisible();
});

test('a role change and a removal take effect on the open device', async ({ family, device }) => {
  await assign(family.sam, 'Make bed', family.leo);
  await approved(family.sam, 'Feed cat', family.leo, 200);
  const [sam, leo] = [
    await device({ as: family.sam, path: '/settings' }),
    await device({ as: family.leo }),
  ];
  await button(sam, /^Leo/).click();
  await button(sam, 'Role Child').click();
  await button(sam, 'Make a parent').click();
  await expect(tab(leo, 'To Approve')).toBeVisible();

  expectFailedRequest(leo, /api\/sync.* 403/);
  await button(sam, 'Remove from household').click();
  await button(sam, 'Remove').click();
  await expect(text(leo, "You're no longer in that household")).toBeVisible();
  await sam.goto('/');
  await expect(row(sam, 'Make bed')).toContainText('Former member');
  await tab(sam, 'Pay Day').click();
  await expect(payee(sam, 'Former member')).toContainText('$2.00');
});

test('a parent changes the household, and a member their own profile', async ({
  family,
  device,
}) => {
  await assign(family.sam, 'Feed cat', family.leo, 200, {
    dueDate: '2999-01-07',
    dueTime: '21:00',
  });
  const [sam, leo] = [
    await device({ as: family.sam, path: '/settings' }),
    await device({ as: family.leo }),
  ];
  for (const [setting, search] of [
    ['Time zone', 'kolk'],
    ['Currency', 'yen'],
  ]) {
    await button(sam, new RegExp(`^${setting}`)).click();
    await field(sam, 'Search').fill(search);
    await choice(sam, new RegExp(search, 'i')).click();
  }
  await button(sam, 'Change currency').click();
  await button(sam, /^Pay Day/).click();
  await choice(sam, 'Friday').click();
  await button(sam, 'Save').click();
  await expect(row(leo, 'Feed cat')).toContainText(/9:00\sPM Kolkata time\s· ¥2/);
  await expect(text(leo, 'Pay Day is Friday')).toBeVisible();

  await button(leo, 'Settings').click();
  await expect(leo.getByRole('switch')).toHaveCount(0);
  await button(leo, /^Leo/).click();
  await field(leo, 'Name').fill('Leon');
  await button(leo, 'Save').click();
  await expect(button(sam, 'Leon Child')).toBeVisible();
});

test('people leave, delete their account, and sign out another device', async ({
  server,
  family,
  device,
}) => {
  const alex = await device({ as: family.alex, path: '/settings' });
  expectFailedRequest(alex, /api\/sync.* 403/);
  await button(alex, 'Leave household').click();
  await button(alex, 'Leave').click();
  await expect(button(alex, 'Create a household')).toBeVisible();

  const maya = await device({ as: family.maya, path: '/settings' });
  expectFailedRequest(maya, /api\/sync.* 401/);
  await button(maya, 'Delete account').click();
  await field(maya, 'Type “Maya” to confirm').fill('maya');
  await button(maya, 'Delete for good').click();
  await expect(button(maya, 'Sign in with email')).toBeVisible();

  const [lost, sam] = [await device({ as: family.sam }), await device()];
  expectFailedRequest(lost, /api\/sync.* 401/);
  await signInByEmail(sam, server, 'sam@example.com');
  await button(sam, 'Settings').click();
  await expect(button(sam, /^(Alex|Maya)/)).toHaveCount(0);
  await button(sam, 'Your devices').click();
  await button(sam, /^Sign out .+/).click();
  await expect(text(lost, 'This device was signed out')).toBeVisible();
});

test('the only parent cannot sign out if they have no email to come back with', async ({
  family,
  device,
}) => {
  await family.sam.send('member.leave', {});
  const alex = await device({ as: family.alex, path: '/settings' });
  await button(alex, 'Sign out').click();
  await expect(text(alex, "You're the only parent")).toBeVisible();
  expect((await family.alex.sync()).status).toBe(200);
});
