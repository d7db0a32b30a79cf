import { accept, refuse } from '../commands/command';
import { checkClaim, checkDoer, claimed } from './claim';
import { record } from './record';
import { taskCommand } from './task-command';

export const start = taskCommand<'task.start'>('members', (task, { doerId }, context, rows) => {
  const refusal = checkDoer(rows, context.actor, task, doerId) ?? checkClaim(task, doerId);
  if (refusal) return refuse(refusal);
  // A start that arrives after the task has moved on has nothing left to say.
  if (task.state !== 'assigned') return accept();

  const started = { ...claimed(rows, task, doerId), state: 'in_progress' } as const;
  return accept(record(context, started, { kind: 'started', subjectId: doerId }));
});
