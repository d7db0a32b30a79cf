import type { Api } from './api';
import type { Local } from './storage/local';

/** What each of the client's features is built from. */
export interface Parts {
  local: Local;
  api: Api;
  /** Resolves once the device has caught up with the server, or has failed to. */
  sync: () => Promise<void>;
}
