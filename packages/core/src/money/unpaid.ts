import type { Rows } from '../tables/rows';
import { owedMinor } from '../tasks/task';
import type { Task } from '../tasks/task.schema';
import type { Id, Instant } from '../values.schema';
import type { Entry } from './money.schema';

/** Something that a child is owed: an approved reward, or an entry. */
export type UnpaidLine = { id: Id; amountMinor: number; earnedAt: Instant } & (
  { task: Task; entry: null } | { task: null; entry: Entry }
);

export const ENTRY_LABELS: Record<Entry['kind'], string> = {
  allowance: 'Allowance',
  bonus: 'Bonus',
  deduction: 'Deduction',
  advance: 'Advance',
  carry_over: 'Carried over',
  reversal: 'Voided payout',
};

/** Oldest first. */
export function unpaidLines(rows: Pick<Rows, 'tasks' | 'entries'>, childId: Id): UnpaidLine[] {
  const rewards = Object.values(rows.tasks)
    .filter((task) => task.assigneeId === childId && owedMinor(task) > 0)
    .map((task) => ({
      id: task.id,
      amountMinor: task.rewardMinor,
      earnedAt: task.completedAt ?? task.createdAt,
      task,
      entry: null,
    }));
  const entries = Object.values(rows.entries)
    .filter((entry) => entry.childId === childId && entry.paidAt === null)
    .map((entry) => ({
      id: entry.id,
      amountMinor: entry.amountMinor,
      earnedAt: entry.createdAt,
      task: null,
      entry,
    }));
  return [...rewards, ...entries].sort((one, other) => one.earnedAt - other.earnedAt);
}

export function totalMinor(lines: readonly { amountMinor: number }[]): number {
  return lines.reduce((total, line) => total + line.amountMinor, 0);
}
