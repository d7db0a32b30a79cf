import type { Login } from '../state';

/** Records that belong to the device, whoever is signed in. */
export const DEVICE = 'device/';
export const SERVER_URL = `${DEVICE}server-url`;
export const LOGIN = `${DEVICE}login`;
export const FAREWELL = `${DEVICE}farewell`;
export const SESSION_TO_REVOKE = `${DEVICE}session-to-revoke`;
export const SETUP_TOKEN = `${DEVICE}setup-token`;
export const JOIN_SECRET = `${DEVICE}join-secret`;

export interface MemberKeys {
  all: string;
  replica: string;
  cursor: string;
  clockOffset: string;
  rows: string;
  queue: string;
  notices: string;
  pages: string;
}

/** Keys, and prefixes of keys, for what is kept for one member of one server. */
export function memberKeys(login: Login | null): MemberKeys {
  const all = `${login?.serverId}/${login?.account.memberId}/`;
  const replica = `${all}replica/`;
  return {
    all,
    replica,
    cursor: `${replica}cursor`,
    clockOffset: `${replica}clock-offset`,
    rows: `${replica}rows/`,
    queue: `${replica}queue/`,
    notices: `${replica}notices/`,
    pages: `${all}pages/`,
  };
}
