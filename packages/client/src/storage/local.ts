import type { Store } from '@reduxjs/toolkit';
import type { Device } from '../device';
import { changed, createStore, type State } from '../state';
import { readStored } from './read-stored';

/** A change to the records, with values as they are before they become JSON. */
export interface Save {
  /** What another tab must not have changed. Null means absent. */
  expect?: Record<string, unknown>;
  clear?: string[];
  remove?: string[];
  put?: [key: string, value: unknown][];
  /** The same change to the state. Without it, the state is read afresh. */
  state?: Partial<State>;
}

/** The store, and the device's records that stand behind it. */
export interface Local {
  device: Device;
  store: Store<State>;
  /**
   * Makes a change durable and only then shows it. Changes are planned and made one at a time.
   * Resolves false, with the state read afresh, if another tab got there first.
   */
  save: (plan: (state: State) => Save) => Promise<boolean>;
  reload: () => Promise<void>;
  /** Changes state that is not stored. */
  show: (state: Partial<State>) => void;
}

function toJson(value: unknown): string | null {
  return value === null ? null : JSON.stringify(value);
}

export function createLocal(device: Device): Local {
  const store = createStore();
  const show = (state: Partial<State>): void => void store.dispatch(changed(state));

  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
    const turn = last.then(work, work);
    last = turn;
    return turn;
  }

  async function read(): Promise<void> {
    const stored = await readStored(device.records);
    show({ ...stored, serverUrl: device.fixedServerUrl ?? stored.serverUrl });
  }

  async function write({ expect = {}, clear, remove, put = [], state }: Save): Promise<boolean> {
    const isSaved = await device.records.write({
      expect: Object.fromEntries(
        Object.entries(expect).map(([key, value]) => [key, toJson(value)]),
      ),
      clear,
      remove,
      put: put.map(([key, value]) => [key, JSON.stringify(value)]),
    });
    if (isSaved && state) show(state);
    else await read();
    return isSaved;
  }

  return {
    device,
    store,
    show,
    save: (plan) => inTurn(() => write(plan(store.getState()))),
    reload: () => inTurn(read),
  };
}
