import { currentMember, nameOf, type Id, type Task } from '@family-chores/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useHome } from '@/features/shell/home';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmojiTile } from '@/ui/emoji-tile';
import { Column, Row } from '@/ui/layout';
import { money } from '@/ui/money';
import { Note } from '@/ui/note';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { describeAssignee, describeDue } from './describe-task';
import { MissingTask } from './missing-task';
import { StatusBadge } from './status-badge';
import { TaskButtons } from './task-buttons';
import { Timeline } from './timeline';
import { useTask } from './use-task';

function Facts({ task }: { task: Task }): ReactNode {
  const home = useHome();
  const facts = {
    Who: describeAssignee(task, home),
    Due: describeDue(task, home) ?? 'Any time',
    Reward: task.rewardMinor > 0 ? money(task.rewardMinor, task.currency) : 'None',
  };
  const isDoneByAnother = task.doneBy !== null && task.doneBy !== task.assigneeId;
  return (
    <Card gap={16}>
      <Row>
        <EmojiTile
          emoji={task.emoji}
          colour={currentMember(home, task.assigneeId)?.colour}
          size={64}
        />
        <Column fill gap={4}>
          <Text kind="figure">{task.title}</Text>
          <Row testID="status">
            <StatusBadge task={task} />
          </Row>
        </Column>
      </Row>
      {task.notes !== '' && <Text selectable>{task.notes}</Text>}
      <Row wrap style={{ justifyContent: 'space-between', alignItems: 'flex-start' }}>
        {Object.entries(facts).map(([label, value]) => (
          <Column key={label} style={{ maxWidth: '100%' }}>
            <Text kind="small" quiet>
              {label}
            </Text>
            <Text kind="strong">{value}</Text>
          </Column>
        ))}
      </Row>
      {task.state === 'rejected' && (
        <Note
          tone="bad"
          subject={`Rejected by ${nameOf(home, task.decidedBy)}`}
          words={{ message: task.rejectReason ?? 'No reason given' }}
        />
      )}
      {isDoneByAnother && (
        <Note
          tone="neutral"
          words={{ message: `${nameOf(home, task.doneBy)} did this one, so nobody earns for it` }}
        />
      )}
    </Card>
  );
}

export function TaskDetail({ taskId, exit }: { taskId: Id; exit: 'back' | 'none' }): ReactNode {
  const { isParent } = useHome();
  const { task, events, refusal } = useTask(taskId);
  const mayEdit = isParent && task?.paidAt === null && task.deletedAt === null;
  const edit = (
    <Button
      compact
      kind="plain"
      label="Edit"
      onPress={() => router.navigate(`/tasks/${taskId}/edit`)}
    />
  );
  return (
    <Screen title="Task" exit={exit} action={mayEdit && edit}>
      {task ? (
        <>
          <Facts task={task} />
          <TaskButtons task={task} />
          <Timeline events={events} isCut={refusal !== null && events.length < task.steps} />
        </>
      ) : (
        <MissingTask refusal={refusal} />
      )}
    </Screen>
  );
}

export function TaskScreen(): ReactNode {
  return <TaskDetail taskId={useLocalSearchParams<{ id: Id }>().id} exit="back" />;
}
