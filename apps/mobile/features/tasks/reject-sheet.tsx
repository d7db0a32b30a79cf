import { seenWork, type Task } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { useClient } from '@/features/shell/client';
import { useAttempt } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { TextField } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { useDoer } from './use-task-actions';

const REASONS = ['Not finished', 'Needs more care', 'Not done yet'].map((value) => ({
  value,
  label: value,
}));

/** `task` is as the parent saw it when they chose Reject. */
export function RejectSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const client = useClient();
  const { offerUndoOfReject } = useDoer();
  const { run, problem } = useAttempt();
  const [reason, setReason] = useState('');

  async function reject(): Promise<void> {
    if (
      !(await run(() => client.send({ type: 'task.reject', args: { ...seenWork(task), reason } })))
    )
      return;
    onClose();
    offerUndoOfReject(task);
  }

  return (
    <Sheet title={`Reject “${task.title}”`} onClose={onClose}>
      <Chips label="Usual reasons" options={REASONS} value={reason} onChange={setReason} />
      <TextField
        label="Reason (optional)"
        placeholder="What is left to do?"
        value={reason}
        onChangeText={setReason}
        onSubmitEditing={() => void reject()}
        problem={problem}
      />
      <Button kind="danger" label="Reject" onPress={() => void reject()} />
    </Sheet>
  );
}
