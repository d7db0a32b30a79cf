import { z } from 'zod';
import { newSession } from '../auth/auth.schema';
import { role } from '../members/member.schema';
import { id } from '../values.schema';

export const inviteRequest = z.object({
  role,
  replaces: id.optional().describe('An earlier invite to cancel'),
});

export const invite = z.object({
  id,
  role,
  code: z.string(),
  link: z.string().nullable().describe('Null if no other device has an address for this server'),
  expiresInMs: z.int(),
});

export const invitePreviewRequest = z.object({
  code: z.string().max(100),
  secret: z
    .string()
    .min(16)
    .max(100)
    .describe("Random, and kept by the device. Only the winner's secret can repeat a join."),
});

export const invitePreview = z.object({ householdName: z.string(), role });

export const joinRequest = newSession
  .extend(invitePreviewRequest.shape)
  .extend({ name: z.string(), avatar: z.string().optional() });

export type InviteRequest = z.infer<typeof inviteRequest>;
export type Invite = z.infer<typeof invite>;
export type InvitePreview = z.infer<typeof invitePreview>;
export type JoinRequest = z.infer<typeof joinRequest>;
