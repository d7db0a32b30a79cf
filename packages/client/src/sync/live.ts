import { MINUTE_MS } from '@family-chores/core';
import type { Stop } from '../device';
import type { Local } from '../storage/local';

export interface LiveEvents {
  /** The household has reached this version. The server repeats it as a heartbeat. */
  onVersion: (version: number) => void;
  onLost: () => void;
}

/** Opens the socket on which the server says that there is something to fetch. */
export function listen({ device, store }: Local, token: string | null, events: LiveEvents): Stop {
  const url = `${store.getState().serverUrl?.replace(/^http/, 'ws')}/api/live`;
  let stopWatchdog = device.setTimer(lose, MINUTE_MS);
  const stopSocket = device.openSocket(url, token, {
    onMessage(text) {
      stopWatchdog();
      stopWatchdog = device.setTimer(lose, MINUTE_MS);
      events.onVersion((JSON.parse(text) as { version: number }).version);
    },
    onClose: lose,
  });

  function stop(): void {
    stopWatchdog();
    stopSocket();
  }

  function lose(): void {
    stop();
    events.onLost();
  }

  return stop;
}
