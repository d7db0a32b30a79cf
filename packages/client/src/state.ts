import {
  noRows,
  type Account,
  type Cursor,
  type Id,
  type Refusal,
  type Rows,
  type SentCommand,
} from '@family-chores/core';
import { configureStore, createAction, type Store, type UnknownAction } from '@reduxjs/toolkit';

export interface Login {
  serverId: Id;
  account: Account;
}

export interface Queued {
  position: number;
  command: SentCommand;
}

/** A refused command, which stays on show until it is dismissed. */
export interface Notice {
  command: SentCommand;
  refusal: Refusal;
}

/** Why the server had this device wiped, and how many unsent changes went with it. */
export interface Farewell {
  refusal: Refusal;
  unsent: number;
}

/** What the device keeps for one member of one server's household. */
export interface Replica {
  cursor: Cursor | null;
  confirmed: Rows;
  queue: Queued[];
  notices: Notice[];
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

/** The part of the state that is stored. It changes only after the write is durable. */
export interface Stored extends Replica {
  serverUrl: string | null;
  login: Login | null;
  farewell: Farewell | null;
  /** From a setup link, kept through signing in until the household is started. */
  setupToken: string | null;
}

export interface State extends Stored {
  isLoaded: boolean;
  /** Why the last try to reach the server failed, if it did. */
  trouble: Refusal | null;
  /** Commands whose answer a screen is waiting for, and will show itself. */
  awaitedIds: Id[];
}

export function emptyReplica(): Replica {
  return { cursor: null, confirmed: noRows(), queue: [], notices: [], clockOffsetMs: 0 };
}

export const changed = createAction<Partial<State>>('changed');

const initialState: State = {
  ...emptyReplica(),
  serverUrl: null,
  login: null,
  farewell: null,
  setupToken: null,
  isLoaded: false,
  trouble: null,
  awaitedIds: [],
};

/** Rules live in commands, so the store has only to take each new piece of state. */
function reducer(state: State = initialState, action: UnknownAction): State {
  return changed.match(action) ? { ...state, ...action.payload } : state;
}

export function createStore(): Store<State> {
  return configureStore({ reducer, middleware: () => [] as never, devTools: false });
}
