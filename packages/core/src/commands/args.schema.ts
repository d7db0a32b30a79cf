import type { z } from 'zod';
import { householdArgs } from '../households/household.schema';
import { memberArgs } from '../members/member.schema';
import { moneyArgs } from '../money/money.schema';
import { notificationArgs } from '../notifications/notification.schema';
import { taskArgs } from '../tasks/task.schema';

export const argsSchemas = {
  ...householdArgs,
  ...memberArgs,
  ...moneyArgs,
  ...notificationArgs,
  ...taskArgs,
};

export type CommandType = keyof typeof argsSchemas;
export type ArgsTypes = { [Type in CommandType]: z.infer<(typeof argsSchemas)[Type]> };
export type Args<Type extends CommandType> = ArgsTypes[Type];
