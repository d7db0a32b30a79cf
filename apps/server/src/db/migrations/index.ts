import { sql, type Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';
import { accounts } from './001-accounts';
import { households } from './002-households';
import { tasks } from './003-tasks';
import { money } from './004-money';
import { sync } from './005-sync';

function fromStatements(statements: string): Migration {
  return {
    async up(db: Kysely<unknown>): Promise<void> {
      for (const statement of statements.split(/;\n/)) await sql.raw(statement).execute(db);
    },
  };
}

/**
 * Instants are milliseconds since 1970, from the server's clock and never the database's.
 *
 * Each table that commands write has `household_id` in its key and in its foreign keys, so no row
 * can refer to another household's, and has the `version` of the commit that last wrote it.
 */
export const migrations: Record<string, Migration> = {
  '001-accounts': fromStatements(accounts),
  '002-households': fromStatements(households),
  '003-tasks': fromStatements(tasks),
  '004-money': fromStatements(money),
  '005-sync': fromStatements(sync),
};
