import { fail } from '@family-chores/core';
import type { Api } from '../api';
import type { Stop } from '../device';
import { selectMemberId } from '../selectors';
import type { Local } from '../storage/local';
import { exchange, type Progress } from './exchange';
import { listen } from './live';

export interface SyncLoop {
  sync: () => Promise<void>;
  /** Syncs over a new socket: after a sleep, the old one may be dead without knowing it. */
  wake: () => void;
  stop: Stop;
}

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 15_000;

/** Decides when to sync: when asked, when the socket says so, and again after a failure. */
export function createSyncLoop(local: Local, api: Api): SyncLoop {
  const { device, store } = local;
  let running: Promise<void> | null = null;
  let isWanted = false;
  let isStopped = false;
  let retries = 0;
  let stopRetry: Stop | null = null;
  let stopListening: Stop | null = null;

  function retryLater(): void {
    stopRetry?.();
    if (isStopped) return;
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** retries, LONGEST_RETRY_MS);
    retries += 1;
    stopRetry = device.setTimer(() => void sync(), delayMs);
  }

  function hangUp(): void {
    stopListening?.();
    stopListening = null;
  }

  async function catchUpTo(version: number): Promise<void> {
    // News of this device's own change arrives before the reply that brings it.
    await running;
    const { cursor, trouble } = store.getState();
    if (!trouble) retries = 0;
    if (version > Number.parseInt(cursor ?? '0')) await sync();
  }

  async function keepListening(): Promise<void> {
    if (selectMemberId(store.getState()) === null) return hangUp();
    if (stopListening) return;
    const token = (await device.vault?.read()) ?? null;
    if (isStopped) return;
    stopListening = listen(local, token, {
      onVersion: (version) => void catchUpTo(version),
      onLost() {
        stopListening = null;
        retryLater();
      },
    });
  }

  async function exchangeAndListen(): Promise<Progress> {
    try {
      const progress = await exchange(local, api);
      if (progress.ok && progress.value === 'caught_up') await keepListening();
      return progress;
    } catch {
      // Requests never throw, so what did is the device's storage.
      return fail('storage_failed');
    }
  }

  async function syncOnce(): Promise<void> {
    const progress = await exchangeAndListen();
    const trouble = progress.ok ? null : progress.refusal;
    if (trouble?.code !== store.getState().trouble?.code) local.show({ trouble });
    if (!progress.ok) retryLater();
    else if (progress.value === 'more_to_do') isWanted = true;
  }

  async function syncWhileWanted(): Promise<void> {
    do {
      isWanted = false;
      await syncOnce();
    } while (isWanted && !isStopped);
    running = null;
  }

  function sync(): Promise<void> {
    if (isStopped) return Promise.resolve();
    isWanted = true;
    running ??= syncWhileWanted();
    return running;
  }

  return {
    sync,
    wake() {
      hangUp();
      retries = 0;
      void sync();
    },
    stop() {
      isStopped = true;
      stopRetry?.();
      hangUp();
    },
  };
}
