import type { Args } from '../commands/args.schema';
import { accept, refuse, type Command, type Context } from '../commands/command';
import type { Intent } from '../commands/run-command';
import { mergeChanges, type Changes } from '../tables/rows';
import { record } from '../tasks/record';
import type { Id } from '../values.schema';
import { checkAmount } from './check-amount';
import type { Entry, Payout } from './money.schema';
import { totalMinor, unpaidLines, type UnpaidLine } from './unpaid';

/** Mark paid for exactly the lines on the parent's screen. */
export function markPaidIntent(
  childId: Id,
  lines: readonly UnpaidLine[],
  currency: string,
  handedOverMinor: number,
): Intent<'payout.markPaid'> {
  return {
    type: 'payout.markPaid',
    args: {
      childId,
      currency,
      lines: lines.map(({ id, amountMinor }) => ({ id, amountMinor })),
      totalMinor: totalMinor(lines),
      amountMinor: handedOverMinor,
    },
  };
}

/** The lines that the parent saw, or null if any has since been paid, changed or taken back. */
function linesSeen(unpaid: UnpaidLine[], seen: Args<'payout.markPaid'>): UnpaidLine[] | null {
  const amountsSeen = new Map(seen.lines.map((line) => [line.id, line.amountMinor]));
  const lines = unpaid.filter((line) => amountsSeen.get(line.id) === line.amountMinor);
  return lines.length === seen.lines.length && totalMinor(lines) === seen.totalMinor ? lines : null;
}

function payLine(
  { id, amountMinor, task, entry }: UnpaidLine,
  payoutId: Id,
  context: Context,
): Changes {
  const paidAt = context.now;
  const payoutLine = {
    id: context.newId(`line ${id}`),
    payoutId,
    taskId: task?.id ?? null,
    entryId: entry?.id ?? null,
    amountMinor,
    isLive: true,
  };
  const paid = task
    ? record(context, { ...task, paidAt }, { kind: 'paid' })
    : { entries: [{ ...entry, paidAt }] };
  return { ...paid, payoutLines: [payoutLine] };
}

/** What is still owed, or was paid ahead, when the cash handed over is not the total. */
function carryOver(payout: Payout, { newId }: Context): Entry[] {
  if (payout.amountMinor === payout.totalMinor) return [];
  return [
    {
      id: newId('carry-over'),
      childId: payout.childId,
      kind: 'carry_over',
      amountMinor: payout.totalMinor - payout.amountMinor,
      currency: payout.currency,
      reason: '',
      sourcePayoutId: payout.id,
      createdBy: payout.paidBy,
      createdAt: payout.paidAt,
      paidAt: null,
    },
  ];
}

export const markPaid: Command<'payout.markPaid'> = {
  who: 'parents',
  mayQueue: false,
  needs: ({ childId }) => [
    { table: 'tasks', where: { assigneeId: childId, settledAt: null } },
    { table: 'entries', where: { childId, paidAt: null } },
  ],
  run(rows, seen, context) {
    const { childId, currency, amountMinor } = seen;
    if (!rows.members[childId]) return refuse('forbidden');
    if (currency !== context.household.currency) return refuse('currency_changed');
    if (seen.lines.length === 0) return refuse('nothing_to_pay');

    const unpaid = unpaidLines(rows, childId);
    const lines = linesSeen(unpaid, seen);
    if (!lines) return refuse({ code: 'total_changed', totalMinor: totalMinor(unpaid), currency });
    if (amountMinor < 0) return refuse('amount_negative');
    const tooFarOff = checkAmount(Math.abs(seen.totalMinor - amountMinor));
    if (tooFarOff) return refuse(tooFarOff);

    const payout: Payout = {
      id: context.newId('payout'),
      childId,
      kind: 'payment',
      totalMinor: seen.totalMinor,
      amountMinor,
      currency,
      note: '',
      paidBy: context.actor.id,
      paidAt: context.now,
      voidedBy: null,
      voidedAt: null,
    };
    const paidLines = lines.map((line) => payLine(line, payout.id, context));
    return accept(
      mergeChanges([{ payouts: [payout], entries: carryOver(payout, context) }, ...paidLines]),
    );
  },
};
