import { z } from 'zod';
import { id, instant } from '../values.schema';

/** Describes the device that a new session is for. */
export const newSession = z.object({
  carrier: z
    .enum(['cookie', 'token'])
    .default('token')
    .describe('A browser gets an HttpOnly cookie; anything else gets a bearer token'),
  deviceName: z.string().default('Unnamed device'),
  timeZone: z.string().default('UTC'),
});

export const account = z
  .object({
    sessionId: id,
    email: z.string().nullable(),
    memberId: id.nullable().describe('Null until they start or join a household'),
    mayStartHousehold: z.boolean().describe('Without a setup link'),
  })
  .meta({ id: 'Account' });

export const accountReply = z.object({
  serverId: id,
  account: account.nullable(),
  token: z.string().optional().describe('Sent once, when a session with that carrier begins'),
});

export const emailRequest = z.object({ email: z.string() });

export const emailReply = z.object({
  delivery: z.enum(['terminal', 'mail']).describe('Where the code can be read'),
});

export const verifyRequest = newSession.extend({ email: z.string(), code: z.string().max(40) });

export const signOutRequest = z.object({ sessionId: id });

export const deleteAccountRequest = z.object({
  name: z.string().describe("The member's name, or the email address if they have no household"),
});

export const sessionList = z.object({
  sessions: z.array(z.object({ id, deviceName: z.string(), lastSeenAt: instant })),
});

export type NewSession = z.infer<typeof newSession>;
export type Account = z.infer<typeof account>;
export type AccountReply = z.infer<typeof accountReply>;
export type EmailReply = z.infer<typeof emailReply>;
export type SessionList = z.infer<typeof sessionList>;
