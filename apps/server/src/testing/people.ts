import {
  noRows,
  PROTOCOL,
  withChanges,
  type AccountReply,
  type Args,
  type CommandType,
  type Id,
  type Invite,
  type Refusal,
  type Role,
  type Rows,
  type SyncReply,
  type SyncRequest,
} from '@family-chores/core';
import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server';

interface Server {
  url: string;
  codeFor: (email: string) => string | Promise<string>;
}

export interface Answer<Body> {
  status: number;
  body: Body & { error?: Refusal };
}

/** Someone using the API directly, as a program that follows the docs would. */
export interface Person {
  token: string;
  sessionId: Id;
  memberId: Id;
  call: <Body>(method: string, path: string, body?: object) => Promise<Answer<Body>>;
  sync: (request?: Partial<SyncRequest>) => Promise<Answer<SyncReply>>;
  /** Sends one command, and gives its refusal or null. */
  send: <Type extends CommandType>(type: Type, args: Args<Type>) => Promise<Refusal | null>;
  /** A fresh snapshot. */
  rows: () => Promise<Rows>;
}

export async function call<Body>(
  server: Pick<Server, 'url'>,
  method: string,
  path: string,
  body?: object,
  token?: string,
): Promise<Answer<Body>> {
  const response = await fetch(`${server.url}/api${path}`, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  return { status: response.status, body: (await response.json()) as Answer<Body>['body'] };
}

function succeeded<Body>({ status, body }: Answer<Body>): Body {
  if (status !== 200) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function command<Type extends CommandType>(
  type: Type,
  args: Args<Type>,
): SyncRequest['commands'][number] {
  return { id: randomUUID(), type, args, tappedAt: Date.now() };
}

export function personFrom(
  server: Pick<Server, 'url'>,
  { token = '', account }: AccountReply,
): Person {
  const memberId = account?.memberId ?? '';
  const sync: Person['sync'] = (request) =>
    call(
      server,
      'POST',
      '/sync',
      { protocol: PROTOCOL, memberId, cursor: null, commands: [], ...request },
      token,
    );
  return {
    token,
    sessionId: account?.sessionId ?? '',
    memberId,
    call: (method, path, body) => call(server, method, path, body, token),
    sync,
    async send(type, args) {
      const { body } = await sync({ commands: [command(type, args)] });
      if (body.error) return body.error;
      const [result] = body.results;
      return result ? result.refusal : { code: 'server_busy' };
    },
    rows: async () => withChanges(noRows(), succeeded(await sync()).rows),
  };
}

export async function signIn(server: Server, email: string): Promise<Person> {
  succeeded(await call(server, 'POST', '/auth/email', { email }));
  const code = await server.codeFor(email);
  return personFrom(server, succeeded(await call(server, 'POST', '/auth/verify', { email, code })));
}

export const HOME = { name: 'Home', currency: 'USD', timeZone: 'America/New_York' };

/** Signs in as NAME@example.com and starts a household. */
export async function startHome(server: Server, displayName: string): Promise<Person> {
  const { token, ...user } = await signIn(server, `${displayName.toLowerCase()}@example.com`);
  const started = succeeded(
    await user.call<AccountReply>('POST', '/households', { ...HOME, displayName }),
  );
  return personFrom(server, { ...started, token });
}

export async function invite(parent: Person, role: Role): Promise<Invite> {
  return succeeded(await parent.call<Invite>('POST', '/invites', { role }));
}

export async function addMember(
  server: Server,
  parent: Person,
  name: string,
  role: Role,
): Promise<Person> {
  const { code } = await invite(parent, role);
  const request = { code, name, secret: randomUUID() };
  return personFrom(server, succeeded(await call(server, 'POST', '/invites/join', request)));
}

export type Family = Record<'sam' | 'alex' | 'leo' | 'maya', Person>;

/** Sam and Alex are the parents, and Leo and Maya the children. No push has been sent so far. */
export async function startFamily(server: Server & Pick<TestServer, 'pushes'>): Promise<Family> {
  const sam = await startHome(server, 'Sam');
  const alex = await addMember(server, sam, 'Alex', 'parent');
  const leo = await addMember(server, sam, 'Leo', 'child');
  const maya = await addMember(server, sam, 'Maya', 'child');
  (await server.pushes()).length = 0;
  return { sam, alex, leo, maya };
}
