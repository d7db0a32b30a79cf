import type { Id, Instant, Refusal, Role, RowTypes } from '@family-chores/core';
import type { ColumnType } from 'kysely';

type HouseholdTables = {
  [Table in keyof RowTypes]: RowTypes[Table] & { householdId: Id; version: number };
};

/** Written as JSON text, and read back parsed. */
type Json<Value> = ColumnType<Value, unknown, unknown>;

export interface Schema extends HouseholdTables {
  heads: { householdId: Id; version: number; token: string; resetVersion: number };
  commits: { householdId: Id; version: number; token: string; committedAt: Instant };
  receipts: { householdId: Id; actorId: Id; commandId: Id; refusal: Json<Refusal | null> };
  identity: { isOnly: boolean; serverId: Id; secret: string };
  users: { id: Id; email: string | null; createdAt: Instant };
  sessions: {
    id: Id;
    userId: Id | null;
    householdId: Id | null;
    deviceName: string;
    timeZone: string;
    mayStartHousehold: boolean;
    lastSeenAt: Instant;
    revokedAt: Instant | null;
  };
  emailCodes: { emailHash: string; codeHash: string; tries: number; expiresAt: Instant };
  setupLinks: { tokenHash: string; expiresAt: Instant };
  invites: {
    id: Id;
    householdId: Id;
    codeHash: string;
    role: Role;
    createdBy: Id;
    expiresAt: Instant;
    usedBy: Id | null;
    secretHash: string | null;
    sessionId: Id | null;
  };
  throttles: { key: string; count: number; expiresAt: Instant };
  outbox: { key: string; kind: string; payload: Json<unknown>; runAt: Instant; attempts: number };
}
