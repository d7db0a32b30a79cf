import { v4 as uuid } from 'uuid';
import type { DeviceParts } from './twins';

/** Phones come first, since their browsers also claim to be on a Mac or on Linux. */
const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];
const system = SYSTEMS.find((name) => navigator.userAgent.includes(name));

export const deviceParts: DeviceParts = {
  name: system ? `Browser on ${system}` : 'Browser',
  fixedServerUrl: location.origin,
  vault: null,
  // Unlike crypto.randomUUID, this works over plain HTTP.
  randomId: () => uuid(),
  connect: (url) => new WebSocket(url),
  onWake(callback) {
    const listening = new AbortController();
    const wakeIfVisible = (): void => {
      if (document.visibilityState === 'visible') callback();
    };
    document.addEventListener('visibilitychange', wakeIfVisible, listening);
    window.addEventListener('online', callback, listening);
    window.addEventListener('offline', callback, listening);
    return () => listening.abort();
  },
};
