import { accept, needsNothing, refuse, type Command } from '../commands/command';
import { notify } from '../notifications/notify';
import { checkAssignee, checkFields, checkReward, cleanFields } from './fields';
import { record } from './record';
import { NOT_DONE } from './task';
import type { Task } from './task.schema';

export const createTask: Command<'task.create'> = {
  who: 'parents',
  mayQueue: true,
  needs: needsNothing,
  run(rows, fields, context) {
    const { currency } = context.household;
    const refusal =
      checkFields(fields) ??
      checkAssignee(rows, fields.assigneeId) ??
      checkReward(rows, fields.assigneeId, fields.rewardMinor);
    if (refusal) return refuse(refusal);
    if (fields.rewardMinor > 0 && fields.currency !== currency) return refuse('currency_changed');

    const task: Task = {
      ...cleanFields(fields),
      ...NOT_DONE,
      id: context.newId('task'),
      currency,
      attempt: 0,
      steps: 0,
      needsParent: false,
      rejectReason: null,
      creatorId: context.actor.id,
      createdAt: context.tappedAt,
      paidAt: null,
      deletedAt: null,
      settledAt: null,
    };
    return accept({
      ...record(context, task, { kind: 'created', subjectId: task.assigneeId }),
      notifications: notify(rows, context, 'task_assigned', [task.assigneeId], task),
    });
  },
};
