import { changeCurrency } from '../households/change-currency';
import { updateHousehold } from '../households/update';
import { changeRole } from '../members/change-role';
import { leave, removeMember } from '../members/remove';
import { updateMember } from '../members/update';
import { markPaid } from '../money/mark-paid';
import { muteNotifications } from '../notifications/mute';
import { readNotifications } from '../notifications/read';
import { changeReward } from '../tasks/change-reward';
import { createTask } from '../tasks/create';
import { approve, reject, undoDecision } from '../tasks/decide';
import { deleteTask, restoreTask } from '../tasks/delete';
import { editTask } from '../tasks/edit';
import { doMyself, finish, undoDone } from '../tasks/finish';
import { remind } from '../tasks/remind';
import { reopen, retry } from '../tasks/reopen';
import { start } from '../tasks/start';
import type { CommandType } from './args.schema';
import type { Command } from './command';

export const COMMANDS: { [Type in CommandType]: Command<Type> } = {
  'household.update': updateHousehold,
  'household.changeCurrency': changeCurrency,
  'member.update': updateMember,
  'member.changeRole': changeRole,
  'member.remove': removeMember,
  'member.leave': leave,
  'notification.read': readNotifications,
  'notification.mute': muteNotifications,
  'payout.markPaid': markPaid,
  'task.create': createTask,
  'task.edit': editTask,
  'task.changeReward': changeReward,
  'task.delete': deleteTask,
  'task.restore': restoreTask,
  'task.start': start,
  'task.finish': finish,
  'task.doMyself': doMyself,
  'task.undoDone': undoDone,
  'task.approve': approve,
  'task.reject': reject,
  'task.undoDecision': undoDecision,
  'task.retry': retry,
  'task.reopen': reopen,
  'task.remind': remind,
};
