import type { Store } from '@reduxjs/toolkit';
import { createApi } from './api';
import { createSignIn, type SignIn } from './auth/sign-in';
import type { Device, Stop } from './device';
import { createHistory, type History } from './history/history';
import { createMembership, type Membership } from './households/membership';
import type { State } from './state';
import { createLocal } from './storage/local';
import { createSender, type Sender } from './sync/send';
import { createSyncLoop } from './sync/sync-loop';

export interface Client extends Sender, SignIn, Membership, History {
  store: Store<State>;
  /** Resolves when there is something to show. It never waits for the server if there is a cache. */
  start: () => Promise<void>;
  sync: () => Promise<void>;
  stop: Stop;
}

export function createClient(device: Device): Client {
  const local = createLocal(device);
  const api = createApi(local);
  const loop = createSyncLoop(local, api);
  const parts = { local, api, sync: loop.sync };
  const { store } = local;
  const stops = [loop.stop];

  async function followOtherTab(): Promise<void> {
    const before = store.getState().login?.account;
    await local.reload();
    const { login, queue } = store.getState();
    if (JSON.stringify(login?.account) !== JSON.stringify(before)) loop.wake();
    else if (queue.length > 0) await loop.sync();
  }

  async function start(): Promise<void> {
    stops.push(device.records.onChange(() => void followOtherTab()));
    await local.reload();
    stops.push(device.onWake(loop.wake));
    const firstSync = loop.sync();
    // A browser with an empty cache may still have its cookie, and only the server can tell.
    if (device.vault === null && store.getState().login === null) await firstSync;
    local.show({ isLoaded: true });
  }

  return {
    ...createSender(parts),
    ...createSignIn(parts),
    ...createMembership(parts),
    ...createHistory(parts),
    store,
    start,
    sync: loop.sync,
    stop: () => stops.forEach((stop) => stop()),
  };
}
