import type { Rows } from '../tables/rows';
import type { Household } from './household.schema';

export function householdOf(rows: Pick<Rows, 'households'>): Household | undefined {
  return Object.values(rows.households)[0];
}
