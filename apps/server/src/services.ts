import type { Logger } from 'pino';
import type { Identity } from './auth/identity';
import type { Db } from './db/database';
import type { MailSender } from './mail/mail-sender';
import type { Outbox } from './outbox/outbox';
import type { Live } from './sync/live';

/** What one running server is made of. Functions pick the parts that they need. */
export interface Services {
  db: Db;
  identity: Identity;
  live: Live;
  outbox: Outbox;
  mail: MailSender;
  log: Logger;
  now: () => number;
  openSignUp: boolean;
  publicUrl: string | null;
  /** This machine's address on the home network, if the server listens there. */
  lanAddress: () => string | null;
}
