import type { Person } from '@family-chores/server/testing/people';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { openRecords } from '@/platform/records';
import { inHand, newHardware, outside } from './hardware';

configure({ asyncUtilTimeout: 20_000 });
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

export async function startServer() {
  return {
    url: await outside.askServer('start'),
    codeFor: (email: string) => outside.askServer('codeFor', email),
    /** Those since the last call. */
    pushes: () => outside.askServer('pushes'),
  };
}

let running: Awaited<ReturnType<typeof render>> | undefined;

async function closeApp() {
  await running?.unmount();
  running = undefined;
}

let errors: jest.SpyInstance;
beforeEach(() => {
  // The app answers to a real server in its own time, which no `act` can enclose.
  errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(async () => {
  await closeApp();
  const logged = errors.mock.calls
    .map((parts) => parts.map(String).join(' '))
    .filter((line) => !line.includes('act('));
  errors.mockRestore();
  expect(logged).toEqual([]);
});

export type Phone = ReturnType<typeof newHardware>;

/** Jest runs one app at a time, so picking up a phone closes the app on the last one. */
export async function pickUp(phone: Phone = newHardware()) {
  await closeApp();
  inHand.phone = phone;
  running = await render(<ExpoRoot context={getMockContext('./app')} location="/" />);
  return phone;
}

/** Picks up a phone that has this person's session in its keychain. */
export async function pickUpAs({ token }: Person, { url }: { url: string }) {
  await closeApp();
  inHand.phone = newHardware();
  inHand.phone.keychain.set('session-token', token);
  await openRecords().write({ put: [['device/server-url', JSON.stringify(url)]] });
  const phone = await pickUp(inHand.phone);
  await screen.findByRole('button', { name: 'Settings' });
  return phone;
}

export function setAirplaneMode(phone: Phone, isOn: boolean) {
  phone.isInAirplaneMode = isOn;
  if (isOn) for (const socket of phone.sockets) socket.terminate();
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await waitFor(() => screen.getAllByRole(role, { name, disabled: false })[0]!);
  await fireEvent.press(control);
}

export async function type(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function see(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
