import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import type { DeviceParts } from './twins';

const TOKEN = 'session-token';

/** Readable while the phone is locked, and left out of backups. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** React Native's WebSocket takes headers, which the DOM's type for it leaves out. */
type PhoneSocket = new (url: string, protocols: undefined, options: object) => WebSocket;

export const deviceParts: DeviceParts = {
  name: Platform.OS === 'ios' ? 'iPhone or iPad app' : 'Android app',
  fixedServerUrl: null,
  randomId: randomUUID,
  vault: {
    read: () => SecureStore.getItemAsync(TOKEN, KEYCHAIN),
    write: (token) =>
      token === null
        ? SecureStore.deleteItemAsync(TOKEN, KEYCHAIN)
        : SecureStore.setItemAsync(TOKEN, token, KEYCHAIN),
  },
  connect: (url, token) =>
    new (WebSocket as PhoneSocket)(url, undefined, {
      headers: { authorization: `Bearer ${token}` },
    }),
  onWake(callback) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  },
};
