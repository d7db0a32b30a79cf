import { sql, type RawBuilder } from 'kysely';

/** A value as a jsonb parameter, which both engines take the same way only as text. */
export function jsonb(value: unknown): RawBuilder<unknown> {
  return sql`${JSON.stringify(value)}::text::jsonb`;
}
