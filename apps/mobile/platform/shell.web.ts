import type { Shell } from './twins';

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
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  },
};
