import { startFamily, startHome } from '@family-chores/server/testing/people';
import { approved, assign, finished, taskTitled } from '@family-chores/server/testing/tasks';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { newHardware } from './support/hardware';
import { pickUp, pickUpAs, press, see, setAirplaneMode, startServer, type } from './support/phone';

let server;
beforeEach(async () => {
  server = await startServer();
});

const pushesTo = async ({ memberId }) =>
  (await server.pushes()).filter(({ to }) => to.memberId === memberId).map(({ data }) => data.type);

const reachesServer = (person, title, expected) =>
  waitFor(async () => expect(await taskTitled(person, title)).toMatchObject(expected));

test('1. a new account creates a household and sees no tasks', async () => {
  const phone = await pickUp();
  await press('Sign in with email');
  await type('Server address', ` ${server.url.replace('http://', '')}/ `);
  await type('Email', 'sam@example.com');
  await press('Send code');
  await see("Your code is in the server's terminal");
  await type('6-digit code', await server.codeFor('sam@example.com'));
  await press('Create a household');
  await type('Household name', 'Home');
  await type('Your name', 'Sam');
  await press('Create household');

  await see('No tasks yet');
  await press('Settings');
  await see('Parent · you');
  const token = phone.keychain.get('session-token');
  expect(token).toMatch(/^eyJ/);
  expect(JSON.stringify(phone.database.all('select * from records'))).not.toContain(token);
});

test('2. a child joins by scanning the QR code, which works once', async () => {
  await pickUpAs(await startHome(server, 'Sam'), server);
  await press('Invite your family');
  await screen.findByRole('img', { name: 'Invite QR code' });
  const cameraSees = screen.getByText(/^http:/).props.children;

  await pickUp({ ...newHardware(), cameraSees });
  await press('Join with a code');
  await type('Your name', 'Leo');
  await press('Join');
  await see('Hi, Leo');

  await pickUp({ ...newHardware(), cameraSees });
  await press('Join with a code');
  await see('This code is no longer valid');
});

test('with the camera denied, the code can be typed', async () => {
  await pickUp();
  await press('Join with a code');
  await see("This app isn't allowed to use the camera");
  await type('Server address', server.url);
  await type('Invite code', 'aaaa-aaaa');
  await press('Continue');
  await see('This code is no longer valid');
});

test('3. an assigned task is pushed, and appears under Mine', async () => {
  const { sam, leo } = await startFamily(server);
  await pickUpAs(sam, server);
  await press('Add task');
  await type('Title', 'Feed cat');
  await press('Leo', 'radio');
  await press('$2.00', 'radio');
  await press('Tomorrow', 'radio');
  await press('Time (optional): Not set');
  if (Platform.OS === 'ios') await press('Set');
  await press('Save');
  await reachesServer(sam, 'Feed cat', { rewardMinor: 200, dueTime: '18:30' });
  expect(await pushesTo(leo)).toEqual(['task_assigned']);

  await pickUpAs(leo, server);
  expect(screen.getByRole('tab', { name: 'Mine' })).toBeSelected();
  await see('Feed cat');
  await see(/^Tomorrow, 6:30\sPM.* · \$2\.00$/);
});

test('4. In-Progress, Done and Approve each reach the other side', async () => {
  const { sam, leo } = await startFamily(server);
  await pickUpAs(leo, server);
  await assign(sam, 'Feed cat', leo, 200);
  await press(/Feed cat/);
  await press('In-Progress');
  await see('Leo started it');
  await press('Done');
  await reachesServer(sam, 'Feed cat', { state: 'done' });
  expect(await pushesTo(sam)).toEqual(['task_done']);

  await pickUpAs(sam, server);
  await press(/^To Approve/, 'tab');
  await press('Approve Feed cat');
  await reachesServer(sam, 'Feed cat', { state: 'approved' });
  expect(await pushesTo(leo)).toEqual(['task_approved']);
});

test('5. with auto-approve on, Done is approved with no parent', async () => {
  const { sam, leo } = await startFamily(server);
  await assign(sam, 'Feed cat', leo, 200);
  await pickUpAs(sam, server);
  await press('Settings');
  await press('Auto-approve', 'switch');
  await waitFor(async () =>
    expect(Object.values((await sam.rows()).households)).toMatchObject([{ autoApprove: true }]),
  );

  await pickUpAs(leo, server);
  await press('Done: Feed cat', 'checkbox');
  await see('Approved');
  await reachesServer(sam, 'Feed cat', { state: 'approved', decidedBy: null });
});

test('6. the child sees why a task was rejected, and retries it', async () => {
  const { sam, leo } = await startFamily(server);
  await finished(sam, 'Make bed', leo, 50);
  await pickUpAs(sam, server);
  await press('Reject Make bed');
  await type('Reason (optional)', 'Not finished');
  await press('Reject');
  await reachesServer(sam, 'Make bed', { state: 'rejected' });

  await pickUpAs(leo, server);
  await see('Not finished');
  await press('Retry: Make bed');
  await reachesServer(sam, 'Make bed', { state: 'assigned' });
});

test('7. Pay Day shows 3.50, and Mark paid brings it to 0.00', async () => {
  const { sam, leo } = await startFamily(server);
  await approved(sam, 'Feed cat', leo, 200);
  await approved(sam, 'Dishwasher', leo, 150);
  await pickUpAs(sam, server);
  await press('Pay Day', 'tab');
  const leosCard = async () => (await screen.findAllByTestId('payee'))[0];
  expect(await leosCard()).toHaveTextContent(/Leo\$3\.50/);

  await press('Mark paid: Leo');
  await press('Confirm payment');
  await see('Paid Leo $3.50');
  expect(await leosCard()).toHaveTextContent(/Leo\$0\.00/);
  expect(Object.values((await sam.rows()).payouts)).toMatchObject([{ amountMinor: 350 }]);
});

test('8. a second reminder within the hour is refused', async () => {
  const { sam, leo } = await startFamily(server);
  await assign(sam, 'Feed cat', leo);
  await pickUpAs(sam, server);
  await press(/Feed cat/);
  await press('Remind');
  await see('Reminder sent to Leo');
  await press('Remind');
  await see('Reminder already sent');
  expect(await pushesTo(leo)).toEqual(['task_assigned', 'task_reminder']);
});

test('11. a task done in airplane mode survives a restart, and syncs on reconnect', async () => {
  const { sam, leo } = await startFamily(server);
  await assign(sam, 'Feed cat', leo, 200);
  const phone = await pickUpAs(leo, server);
  setAirplaneMode(phone, true);
  await press('Done: Feed cat', 'checkbox');
  await see('Offline · 1 change waiting');

  await pickUp(phone);
  await see('Offline · 1 change waiting');
  expect(await screen.findByRole('checkbox', { name: 'Done: Feed cat' })).toBeChecked();
  setAirplaneMode(phone, false);
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  expect(await taskTitled(sam, 'Feed cat')).toMatchObject({ state: 'done', attempt: 1 });
});

test('12. the only parent cannot leave, and is told why', async () => {
  await pickUpAs(await startHome(server, 'Sam'), server);
  await press('Settings');
  await press('Leave household');
  await see("You're the only parent");
  await see(/Invite another parent/);
});

test('History, the notifications and the currency list open without what Hermes lacks', async () => {
  const { sam, leo } = await startFamily(server);
  await approved(sam, 'Feed cat', leo, 200);
  await pickUpAs(sam, server);
  await press('History');
  await see('Leo · Today · $2.00');
  await press('Back');
  await press(/^Notifications/);
  await see('Leo finished it · $2.00');
  await press('Back');
  await press('Settings');
  await press(/^Currency/);
  await see('US dollar');
});
