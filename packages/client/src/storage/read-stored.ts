import {
  groupChanges,
  noRows,
  withChanges,
  type Cursor,
  type Row,
  type TableName,
} from '@family-chores/core';
import type { RecordStore } from '../device';
import type { Farewell, Login, Notice, Queued, Replica, Stored } from '../state';
import { DEVICE, FAREWELL, LOGIN, memberKeys, SERVER_URL, SETUP_TOKEN } from './keys';

export type Records = [key: string, value: string][];

/** The client reads back only what it wrote itself, so the type is taken on trust. */
export function valuesUnder<Value>(records: Records, prefix: string): Value[] {
  return records
    .filter(([key]) => key.startsWith(prefix))
    .map(([, json]) => JSON.parse(json) as Value);
}

export async function readValue<Value>(store: RecordStore, key: string): Promise<Value | null> {
  const exact = (await store.read(key)).filter(([found]) => found === key);
  return valuesUnder<Value>(exact, key)[0] ?? null;
}

async function readReplica(store: RecordStore, login: Login | null): Promise<Replica> {
  const keys = memberKeys(login);
  const records = await store.read(keys.replica);
  const rows = records
    .filter(([key]) => key.startsWith(keys.rows))
    .map(([key, json]) => ({
      table: key.slice(keys.rows.length, key.lastIndexOf('/')) as TableName,
      row: JSON.parse(json) as Row,
    }));
  return {
    cursor: valuesUnder<Cursor>(records, keys.cursor)[0] ?? null,
    clockOffsetMs: valuesUnder<number>(records, keys.clockOffset)[0] ?? 0,
    confirmed: withChanges(noRows(), groupChanges(rows)),
    queue: valuesUnder<Queued>(records, keys.queue).sort((a, b) => a.position - b.position),
    notices: valuesUnder<Notice>(records, keys.notices).sort(
      (a, b) => a.command.tappedAt - b.command.tappedAt,
    ),
  };
}

export async function readStored(store: RecordStore): Promise<Stored> {
  const records = await store.read(DEVICE);
  const login = valuesUnder<Login>(records, LOGIN)[0] ?? null;
  return {
    login,
    serverUrl: valuesUnder<string>(records, SERVER_URL)[0] ?? null,
    setupToken: valuesUnder<string>(records, SETUP_TOKEN)[0] ?? null,
    farewell: valuesUnder<Farewell>(records, FAREWELL)[0] ?? null,
    ...(await readReplica(store, login)),
  };
}
