import { createClient, type Client, type Device } from '@family-chores/client';
import type { SentCommand } from '@family-chores/core';
import { memoryRecords } from './memory-records';
import type { Network } from './network';
import type { Random } from './random';

export type Phone = ReturnType<typeof createPhone>;

interface Surroundings {
  network: Network;
  random: Random;
  now: () => number;
}

/** A device that runs the real client, in one window or in several that share its storage. */
export function createPhone(name: string, windows: number, { network, random, now }: Surroundings) {
  const openRecords = memoryRecords();
  let token: string | null = null;

  function launch(): Client & { kill: () => void } {
    let isDead = false;
    const records = openRecords();
    const never = new Promise<never>(() => undefined);
    const device: Device = {
      name,
      fixedServerUrl: null,
      timeZone: () => 'UTC',
      now: () => now() + phone.clockErrorMs,
      randomId: random.id,
      vault: { read: async () => token, write: async (value) => void (token = value) },
      records: {
        ...records,
        async write(change) {
          if (isDead) return never;
          if (phone.isDiskFaulty && random.chance(0.3)) throw new Error('The disk is full');
          const isWritten = await records.write(change);
          for (const [key, json] of isWritten ? (change.put ?? []) : []) {
            if (key.includes('/queue/')) phone.queued.push(JSON.parse(json).command);
            if (key.includes('/notices/')) phone.noticed.add(JSON.parse(json).command.id);
          }
          return isWritten;
        },
      },
      fetch: (url, request) =>
        new Promise((resolve, reject) => {
          if (phone.isOffline || isDead) return reject(new TypeError('Network request failed'));
          network.hold({ url, request, resolve, reject });
        }),
      // The run itself decides when a device hears news or retries, by calling `sync`.
      openSocket: () => () => undefined,
      setTimer: () => () => undefined,
      onWake: () => () => undefined,
    };
    const client = createClient(device);
    void client.start();
    const kill = () => {
      isDead = true;
      client.stop();
    };
    return { ...client, kill };
  }

  const phone = {
    name,
    isOffline: false,
    isDiskFaulty: false,
    clockErrorMs: 0,
    /** Every command that was ever stored, and the ids of those whose refusal was put on show. */
    queued: [] as SentCommand[],
    noticed: new Set<string>(),
    clients: [] as ReturnType<typeof launch>[],
    get token() {
      return token;
    },
    restart() {
      for (const client of phone.clients) client.kill();
      phone.clients = Array.from({ length: windows }, launch);
    },
  };
  phone.restart();
  return phone;
}
