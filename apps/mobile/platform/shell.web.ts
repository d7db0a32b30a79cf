import type { Shell } from './twins';

/** Filling the offline cache would compete with the first screen. */
const AFTER_FIRST_SCREEN_MS = 2000;

export const shell: Shell = {
  lacksHttps: !window.isSecureContext,
  keyboardBehavior: undefined,
  tick() {
    if ('vibrate' in navigator) navigator.vibrate(10);
  },
  announce: () => undefined,
  keepOffline() {
    if (!('serviceWorker' in navigator)) return;
    // It fails when offline or in a private window, and is tried again at the next start.
    const register = (): void =>
      void navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
    setTimeout(register, AFTER_FIRST_SCREEN_MS);
  },
};
