import type { Cursor } from '@family-chores/core';

/** A restored server counts the same versions again, but never makes the same tokens. */
export interface Commit {
  version: number;
  token: string;
}

export function toCursor({ version, token }: Commit): Cursor {
  return `${version}.${token}`;
}

export function fromCursor(cursor: Cursor): Commit {
  const [version, token = ''] = cursor.split('.');
  return { version: Number(version), token };
}
