import { LIMITS } from '../limits';
import type { Refusal } from '../refusals/refusal.schema';

/** With the limit on open tasks, this keeps any unpaid total within exact integers. */
export function checkAmount(amountMinor: number): Refusal | null {
  if (amountMinor < 0) return { code: 'amount_negative' };
  return amountMinor > LIMITS.amountMinor ? { code: 'amount_too_large' } : null;
}
