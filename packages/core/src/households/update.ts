import { isTimeZone } from '../calendar/wall-clock';
import { accept, needsNothing, refuse, type Command } from '../commands/command';
import { checkText, cleanText } from '../text';

export const updateHousehold: Command<'household.update'> = {
  who: 'parents',
  mayQueue: true,
  needs: needsNothing,
  run(_rows, changes, { household }) {
    const updated = { ...household, ...changes };
    const refusal = checkText('householdName', updated.name);
    if (refusal) return refuse(refusal);
    if (changes.timeZone !== undefined && !isTimeZone(changes.timeZone)) {
      return refuse('time_zone_unknown');
    }
    return accept({ households: [{ ...updated, name: cleanText('householdName', updated.name) }] });
  },
};
