import { HOUR_MS } from '../calendar/durations';
import { accept, refuse, type Command } from '../commands/command';
import { notify } from '../notifications/notify';
import { record } from './record';
import { isOpen } from './task';
import { checkChangeable, movedOn } from './task-command';

export const remind: Command<'task.remind'> = {
  who: 'members',
  mayQueue: false,
  needs: ({ taskId }) => [
    { table: 'tasks', ids: [taskId] },
    { table: 'reminders', where: { taskId } },
  ],
  run(rows, { taskId }, context) {
    const { actor, now, newId } = context;
    const task = rows.tasks[taskId];
    if (!task) return refuse('forbidden');
    const refusal = checkChangeable(task);
    if (refusal) return refuse(refusal);
    if (!isOpen(task) && task.state !== 'rejected') return refuse(movedOn(task));

    const [notification] = notify(rows, context, 'task_reminder', [task.assigneeId], task);
    if (!notification) return refuse('nobody_to_remind');
    const isTooSoon = Object.values(rows.reminders).some(
      (sent) => sent.taskId === taskId && sent.fromId === actor.id && now - sent.sentAt < HOUR_MS,
    );
    if (isTooSoon) return refuse('reminder_already_sent');

    const toId = notification.recipientId;
    return accept({
      ...record(context, task, { kind: 'reminded', subjectId: toId }),
      reminders: [{ id: newId('reminder'), taskId, fromId: actor.id, toId, sentAt: now }],
      notifications: [notification],
    });
  },
};
