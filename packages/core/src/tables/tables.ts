import { DAY_MS } from '../calendar/durations';
import type { Role } from '../members/member.schema';
import type { Id, Instant } from '../values.schema';
import type { Row, TableName } from './rows.schema';

/** Who is looking: a member, or a session that belongs to the household and to nobody in it. */
export type Viewer = { id: Id; role: Role } | { id: null; role: null };

export const NOBODY: Viewer = { id: null, role: null };

interface TableRules<Table extends TableName> {
  /** Null keeps the table on the server. */
  visibleTo: ((row: Row<Table>, viewer: Viewer) => boolean) | null;
  /** Devices hold a row while this column is null, and for so many days after the time in it. */
  window?: { column: keyof Row<Table> & string; days: number };
}

const everyone = (): boolean => true;

const childAndParents = (row: { childId: Id }, viewer: Viewer): boolean =>
  viewer.role === 'parent' || viewer.id === row.childId;

/** Listed so that a table comes after those that it refers to. */
export const TABLES: { [Table in TableName]: TableRules<Table> } = {
  households: { visibleTo: everyone },
  members: { visibleTo: everyone },
  tasks: { visibleTo: everyone, window: { column: 'settledAt', days: 14 } },
  taskEvents: { visibleTo: everyone, window: { column: 'createdAt', days: 2 } },
  reminders: { visibleTo: null },
  payouts: { visibleTo: childAndParents, window: { column: 'paidAt', days: 35 } },
  entries: { visibleTo: childAndParents, window: { column: 'paidAt', days: 14 } },
  payoutLines: { visibleTo: null },
  notifications: {
    visibleTo: (row, viewer) => row.recipientId === viewer.id,
    window: { column: 'createdAt', days: 7 },
  },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const SYNCED_TABLES = TABLE_NAMES.filter((table) => TABLES[table].visibleTo !== null);

/** The one place that decides who may be sent a row, by whatever route. */
export function isVisible<Table extends TableName>(
  table: Table,
  row: Row<Table>,
  viewer: Viewer,
): boolean {
  return TABLES[table].visibleTo?.(row, viewer) ?? false;
}

export function windowStart(window: { days: number }, now: Instant): Instant {
  return now - window.days * DAY_MS;
}

export function isInWindow<Table extends TableName>(
  table: Table,
  row: Row<Table>,
  now: Instant,
): boolean {
  const { window } = TABLES[table];
  if (!window) return true;
  const since = row[window.column];
  return typeof since !== 'number' || since > windowStart(window, now);
}
