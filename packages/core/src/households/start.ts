import { isTimeZone } from '../calendar/wall-clock';
import { accept, refuse, type Outcome, type Stamp } from '../commands/command';
import { checkNewcomer, newMember } from '../members/join';
import { isCurrency } from '../money/currencies';
import { checkText, cleanText } from '../text';
import type { Id } from '../values.schema';
import type { Household, NewHousehold } from './household.schema';

const SATURDAY = 6;

export function startHousehold(id: Id, typed: NewHousehold, userId: Id, stamp: Stamp): Outcome {
  const newcomer = {
    userId,
    role: 'parent',
    name: typed.displayName,
    avatar: typed.avatar,
  } as const;
  const refusal = checkText('householdName', typed.name) ?? checkNewcomer(newcomer);
  if (refusal) return refuse(refusal);
  if (!isCurrency(typed.currency)) return refuse('currency_unknown');
  if (!isTimeZone(typed.timeZone)) return refuse('time_zone_unknown');

  const founder = newMember(newcomer, [], stamp);
  const household: Household = {
    id,
    name: cleanText('householdName', typed.name),
    currency: typed.currency,
    autoApprove: false,
    payDayWeekday: SATURDAY,
    payDayTime: '10:00',
    timeZone: typed.timeZone,
    createdBy: founder.id,
    createdAt: stamp.now,
  };
  return accept({ households: [household], members: [founder] });
}
