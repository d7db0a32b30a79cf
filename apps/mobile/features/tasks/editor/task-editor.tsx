import { hasBeenDone, owedMinor, type Id, type Task, type Words } from '@family-chores/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useHome } from '@/features/shell/home';
import { useAttempt, useWords } from '@/features/shell/use-attempt';
import { useKeepTyping } from '@/features/shell/use-keep-typing';
import { Button } from '@/ui/button';
import { Note, Problem } from '@/ui/note';
import { Screen } from '@/ui/screen';
import { MissingTask } from '../missing-task';
import { useTask } from '../use-task';
import { useDoer } from '../use-task-actions';
import { BLANK, draftOf, readDraft, type Draft, type Problems } from './draft';
import { DueField } from './due-field';
import { RewardField } from './reward-field';
import { TitleCard } from './title-card';
import { useSaveTask } from './use-save-task';
import { WhoField } from './who-field';

/** `task` is the one being edited, as it now stands. Without one, the editor makes a new task. */
export function TaskEditor({ task }: { task?: Task }): ReactNode {
  const home = useHome();
  const words = useWords();
  const { act } = useDoer();
  const { run, problem } = useAttempt();
  const [opened] = useState(task);
  const [changes, setChanges] = useState<Partial<Draft>>({});
  const [hasTried, setHasTried] = useState(false);
  const isSaved = useRef(false);
  const saveTask = useSaveTask(opened, task);
  const leave = useKeepTyping(Object.keys(changes).length > 0);

  const draft = { ...(opened ? draftOf(opened) : BLANK), ...changes };
  const change = (more: Partial<Draft>): void => setChanges((old) => ({ ...old, ...more }));
  const currency = opened?.currency ?? home.household.currency;
  const isFixed = opened !== undefined && hasBeenDone(opened);
  const isForAdult = home.members[draft.assigneeId ?? '']?.role === 'parent';
  // Work that someone finished as a child keeps its reward after they are made a parent.
  const { fields, problems } = readDraft(
    isForAdult && !isFixed ? { ...draft, reward: '' } : draft,
    currency,
  );
  const problemWith = (name: keyof Problems): Words | null =>
    hasTried && problems[name] ? words(problems[name]) : null;

  async function save(): Promise<void> {
    setHasTried(true);
    // The screen takes a moment to leave, in which a second tap would make a second task.
    if (!fields || isSaved.current || !(await run(() => saveTask(fields)))?.value) return;
    isSaved.current = true;
    leave();
  }

  async function remove(doomed: Task): Promise<void> {
    const intent = {
      type: 'task.delete',
      args: { taskId: doomed.id, owedMinor: owedMinor(doomed) },
    } as const;
    if (await act(doomed, 'delete', intent)) leave(() => router.dismissTo('/'));
  }

  return (
    <Screen
      title={task ? 'Edit task' : 'New task'}
      exit="cancel"
      footer={
        <>
          <Problem words={problem} />
          <Button label="Save" onPress={() => void save()} />
        </>
      }
    >
      <TitleCard
        draft={draft}
        onChange={change}
        problem={problemWith('title') ?? problemWith('notes')}
      />
      {isFixed ? (
        <Note tone="neutral" words={words({ code: 'assignee_fixed' })} />
      ) : (
        <WhoField
          value={draft.assigneeId}
          onChange={(assigneeId) => change({ assigneeId })}
          problem={problemWith('assigneeId')}
        />
      )}
      {!isForAdult && (
        <RewardField
          currency={currency}
          value={draft.reward}
          onChange={(reward) => change({ reward })}
          problem={problemWith('reward')}
        />
      )}
      <DueField due={draft} onChange={change} />
      {task && <Button kind="danger" label="Delete" onPress={() => void remove(task)} />}
    </Screen>
  );
}

export function EditTaskScreen(): ReactNode {
  const { task, refusal } = useTask(useLocalSearchParams<{ id: Id }>().id);
  if (task) return <TaskEditor task={task} />;
  return (
    <Screen title="Edit task">
      <MissingTask refusal={refusal} />
    </Screen>
  );
}
