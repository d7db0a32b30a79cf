/** Something that the host can put right. The command prints its one line, and no stack. */
export class HostError extends Error {}

/** The `code` that Node and PostgreSQL put on their errors. */
export function errorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
