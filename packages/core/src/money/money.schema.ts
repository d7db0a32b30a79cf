import { z } from 'zod';
import { currencyCode, id, instant, minorUnits } from '../values.schema';

/** Money owed to a child, or by them, that is not a task's reward. */
export const entry = z
  .object({
    id,
    childId: id,
    kind: z.enum(['allowance', 'bonus', 'deduction', 'advance', 'carry_over', 'reversal']),
    amountMinor: minorUnits.describe('Negative when it lowers what is owed'),
    currency: currencyCode,
    reason: z.string(),
    sourcePayoutId: id.nullable().describe('The payout that a carry-over or reversal came from'),
    createdBy: id.nullable(),
    createdAt: instant,
    paidAt: instant.nullable(),
  })
  .meta({ id: 'Entry' });

export const payout = z
  .object({
    id,
    childId: id,
    kind: z.enum(['payment', 'write_off']),
    totalMinor: minorUnits.describe('The sum of its lines'),
    amountMinor: minorUnits.describe('What was handed over'),
    currency: currencyCode,
    note: z.string(),
    paidBy: id,
    paidAt: instant,
    voidedBy: id.nullable(),
    voidedAt: instant.nullable(),
  })
  .meta({ id: 'Payout' });

export const payoutLine = z.object({
  id,
  payoutId: id,
  taskId: id.nullable(),
  entryId: id.nullable(),
  amountMinor: minorUnits,
  isLive: z.boolean().describe('False once its payout is voided'),
});

export type Entry = z.infer<typeof entry>;
export type Payout = z.infer<typeof payout>;
export type PayoutLine = z.infer<typeof payoutLine>;

export const moneyArgs = {
  'payout.markPaid': z.object({
    childId: id,
    currency: currencyCode,
    lines: z
      .array(z.object({ id, amountMinor: minorUnits }))
      .describe('The tasks and entries seen'),
    totalMinor: minorUnits.describe('The total seen'),
    amountMinor: minorUnits.describe('What was handed over'),
  }),
};
