import { sql } from 'kysely';
import fs from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { home, scratchFolder } from '../testing/home.fixture';
import { newTask } from '../testing/tasks';
import { openOnDisk, silentLog } from '../testing/test-database';
import { upkeep } from './embedded';
import { askHolder, lockFolder } from './folder-lock';
import { openDatabase } from './open-database';

test('every acknowledged command has been synced to disk', async () => {
  const database = await openOnDisk();
  onTestFinished(database.close);
  const { sam } = await home({ database });
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());

  const syncsPerCommit = [];
  for (let count = 0; count < 30; count += 1) {
    fsync.mockClear();
    // A task for oneself sends no push, so the command's commit is the only one.
    expect(await sam.send('task.create', newTask('Chore', sam.memberId))).toBeNull();
    syncsPerCommit.push(fsync.mock.calls.length);
  }
  expect(Math.min(...syncsPerCommit)).toBe(1);
});

test('upkeep keeps a table that is rewritten again and again from growing', async () => {
  const { db, close } = await openOnDisk();
  onTestFinished(close);
  await sql`insert into throttles select n, 0, 0 from generate_series(1, 2000) n`.execute(db);
  const sizes = [];
  for (let round = 0; round < 8; round += 1) {
    await sql`update throttles set count = count + 1`.execute(db);
    await upkeep(db);
    sizes.push((await sql`select pg_relation_size('throttles') as size`.execute(db)).rows[0].size);
  }
  expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.5);
});

test("another major version's folder is left as it is", async () => {
  const dataDir = scratchFolder();
  fs.mkdirSync(join(dataDir, 'database'));
  fs.writeFileSync(join(dataDir, 'database/PG_VERSION'), '12\n');
  await expect(openDatabase({ dataDir }, silentLog)).rejects.toThrow(/was left as it is/);
  expect(fs.readdirSync(join(dataDir, 'database'))).toEqual(['PG_VERSION']);
});

test('of several racing for a folder with a long path, one gets it and can be asked things', async () => {
  const dataDir = join(scratchFolder(), 'a-long-name-'.repeat(12));
  const results = await Promise.allSettled(Array.from({ length: 5 }, () => lockFolder(dataDir)));
  const locks = results.flatMap((result) => result.value ?? []);
  expect(locks).toHaveLength(1);

  locks[0].answerWith(async (question) => `${question}!`);
  expect(await askHolder(dataDir, 'hello')).toBe('hello!');
  await locks[0].release();
  expect(await askHolder(dataDir, 'hello')).toBeNull();
});
