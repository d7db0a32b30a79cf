import { z } from 'zod';
import { notificationKind } from '../notifications/notification.schema';
import { id, instant } from '../values.schema';
import { MEMBER_COLOURS } from './looks';

export const role = z.enum(['parent', 'child']);

export const member = z
  .object({
    id,
    userId: id.nullable().describe('Null for someone who has no way to sign in'),
    name: z.string().describe('Empty once the account is deleted'),
    avatar: z.string(),
    colour: z.enum(MEMBER_COLOURS),
    role,
    wasParent: z.boolean().describe('Whether they are, or ever were, a parent'),
    mutedKinds: z.array(notificationKind),
    joinedAt: instant,
    removedAt: instant.nullable(),
  })
  .meta({ id: 'Member' });

export type Role = z.infer<typeof role>;
export type Member = z.infer<typeof member>;

export const memberArgs = {
  'member.update': member
    .pick({ name: true, avatar: true, colour: true })
    .partial()
    .extend({ memberId: id }),
  'member.changeRole': z.object({ memberId: id, role }),
  'member.remove': z.object({ memberId: id }),
  'member.leave': z.object({}),
};
