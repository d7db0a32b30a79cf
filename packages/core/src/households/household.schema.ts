import { z } from 'zod';
import { currencyCode, id, instant, plainTime } from '../values.schema';

export const household = z
  .object({
    id,
    name: z.string(),
    currency: currencyCode,
    autoApprove: z.boolean(),
    payDayWeekday: z.int().min(0).max(6).describe('0 is Sunday'),
    payDayTime: plainTime,
    timeZone: z.string().describe('An IANA zone name'),
    createdBy: id,
    createdAt: instant,
  })
  .meta({ id: 'Household' });

export type Household = z.infer<typeof household>;

export const householdArgs = {
  'household.update': household
    .pick({ name: true, autoApprove: true, payDayWeekday: true, payDayTime: true, timeZone: true })
    .partial(),
  'household.changeCurrency': z.object({ currency: currencyCode }),
};

export const newHousehold = household
  .pick({ name: true, currency: true, timeZone: true })
  .extend({ displayName: z.string(), avatar: z.string().optional() });

export type NewHousehold = z.infer<typeof newHousehold>;
