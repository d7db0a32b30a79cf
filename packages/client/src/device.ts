/** Everything the client needs from the phone, browser or test that it runs in. */
export interface Device {
  records: RecordStore;
  /** Where a phone keeps its session token. A browser has none: the server sets a cookie. */
  vault: TokenVault | null;
  /** A browser's own origin. A phone has none, and is told its server by an invite or by hand. */
  fixedServerUrl: string | null;
  /** Shown in the list of signed-in devices, such as "iPhone" or "Firefox". */
  name: string;
  timeZone: () => string;
  now: () => number;
  /** A random UUID. */
  randomId: () => string;
  fetch: (url: string, request: RequestInit) => Promise<Response>;
  openSocket: (url: string, token: string | null, events: SocketEvents) => Stop;
  setTimer: (callback: () => void, delayMs: number) => Stop;
  /** Calls back when the app comes to the front, or the network comes or goes. */
  onWake: (callback: () => void) => Stop;
}

export type Stop = () => void;

export interface SocketEvents {
  onMessage: (text: string) => void;
  /** Called once when the socket ends or fails to open, unless it was stopped. */
  onClose: () => void;
}

export interface TokenVault {
  read: () => Promise<string | null>;
  write: (token: string | null) => Promise<void>;
}

/** Durable text records. In a browser, several tabs share one store. */
export interface RecordStore {
  /** Every record whose key starts with the prefix, in key order, as of one moment. */
  read: (prefix: string) => Promise<[key: string, value: string][]>;
  /** Makes the whole change durably and resolves true, or, if `expect` fails, none of it. */
  write: (change: RecordChange) => Promise<boolean>;
  /** Calls back after another tab has written. */
  onChange: (callback: () => void) => Stop;
}

/** The parts apply in the order listed. */
export interface RecordChange {
  /** The values these keys must hold; null means absent. */
  expect?: Record<string, string | null>;
  /** Prefixes whose records are all removed. */
  clear?: string[];
  remove?: string[];
  put?: [key: string, value: string][];
}
