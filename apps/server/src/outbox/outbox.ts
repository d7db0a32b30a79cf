import { MINUTE_MS, type Instant } from '@family-chores/core';
import type { Logger } from 'pino';
import type { Db } from '../db/database';
import { jsonb } from '../db/json';

/** Work that must happen after a commit, at least once. Its key stays the same on every try. */
export interface Job {
  key: string;
  kind: string;
  payload: unknown;
}

export type Handlers = Record<string, (job: Job) => Promise<void>>;

export interface Outbox {
  wake: () => void;
  /** Resolves once nothing more is due. */
  drain: () => Promise<void>;
  stop: () => Promise<void>;
}

const POLL_MS = 5000;
const JOBS_AT_ONCE = 50;
/** A job that fails, or whose process dies, comes up again when its lease runs out. */
const LEASE_MS = MINUTE_MS;
const RETRIES = 3;

export async function addJobs(trx: Db, jobs: Job[], runAt: Instant): Promise<void> {
  if (jobs.length === 0) return;
  await trx
    .insertInto('outbox')
    .values(jobs.map((job) => ({ ...job, payload: jsonb(job.payload), runAt, attempts: 0 })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function lease(db: Db, now: Instant): Promise<(Job & { attempts: number })[]> {
  const due = db
    .selectFrom('outbox')
    .select('key')
    .where('runAt', '<=', now)
    .orderBy('runAt')
    .limit(JOBS_AT_ONCE)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('outbox')
    .set((eb) => ({ runAt: now + LEASE_MS, attempts: eb('attempts', '+', 1) }))
    .where('key', 'in', due)
    .returning(['key', 'kind', 'payload', 'attempts'])
    .execute();
}

export function startOutbox(db: Db, handlers: Handlers, now: () => Instant, log: Logger): Outbox {
  let last = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  async function run(job: Job & { attempts: number }): Promise<void> {
    try {
      await handlers[job.kind]?.(job);
    } catch (error) {
      log.warn(`A ${job.kind} failed on try ${job.attempts}: ${String(error)}`);
      if (job.attempts <= RETRIES) return;
    }
    await db.deleteFrom('outbox').where('key', '=', job.key).execute();
  }

  async function runDue(): Promise<void> {
    isQueued = false;
    let jobs;
    do {
      jobs = await lease(db, now());
      await Promise.all(jobs.map(run));
    } while (jobs.length === JOBS_AT_ONCE);
  }

  function drain(): Promise<void> {
    if (isQueued || isStopped) return last;
    isQueued = true;
    last = last.then(runDue).catch((error: unknown) => {
      log.warn(`The outbox could not be read: ${String(error)}`);
    });
    return last;
  }

  /** Waits a turn, so that a reply goes out before its pushes. */
  const wake = (): void => void setImmediate(() => void drain());
  const poll = setInterval(wake, POLL_MS);
  wake();

  return {
    wake,
    drain,
    stop() {
      isStopped = true;
      clearInterval(poll);
      return last;
    },
  };
}
