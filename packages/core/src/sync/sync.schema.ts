import { z } from 'zod';
import { argsSchemas } from '../commands/args.schema';
import { LIMITS } from '../limits';
import { refusal } from '../refusals/refusal.schema';
import type { Changes } from '../tables/rows';
import { rowSchemas } from '../tables/rows.schema';
import { SYNCED_TABLES } from '../tables/tables';
import { id, instant } from '../values.schema';

export const cursor = z
  .string()
  .regex(/^\d{1,15}\.[\w-]{1,40}$/)
  .describe("The household's version, a dot, and the random token of that commit");

/** Only the id is checked with the request, so that a malformed command fails alone. */
const anyCommand = z.looseObject({ id }).describe('A Command');

const commands = Object.entries(argsSchemas).map(([type, args]) =>
  z.object({ id, type: z.literal(type), args, tappedAt: z.int() }),
);

export const sentCommand = z
  .discriminatedUnion('type', commands as [(typeof commands)[number]])
  .meta({ id: 'Command' });

export const syncRequest = z.object({
  protocol: z.int(),
  memberId: id.nullable().describe('Whose cache and queue this is'),
  cursor: cursor.nullable(),
  commands: z.array(anyCommand).max(LIMITS.commandsPerSync),
});

const commandResult = z.object({ id, refusal: refusal.nullable() });

export const syncReply = z.object({
  results: z.array(commandResult).describe('A command with no result here is to be sent again'),
  cursor,
  isSnapshot: z.boolean().describe('The rows replace all that the device holds'),
  rows: z.object(
    Object.fromEntries(
      SYNCED_TABLES.map((table) => [table, z.array(rowSchemas[table]).optional()]),
    ),
  ),
  now: instant,
});

export type Cursor = z.infer<typeof cursor>;
export type SyncRequest = z.infer<typeof syncRequest>;
export type CommandResult = z.infer<typeof commandResult>;
export type SyncReply = Omit<z.infer<typeof syncReply>, 'rows'> & { rows: Changes };
