import { currentMember, type Task } from '@family-chores/core';
import { Fragment, type ReactNode } from 'react';
import { useHome } from '@/features/shell/home';
import { EmojiTile } from '@/ui/emoji-tile';
import { Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { PictureRow } from '@/ui/picture-row';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { describeAssignee } from './describe-task';
import { StatusBadge } from './status-badge';

interface Props {
  task: Task;
  when: string | null;
  showsAssignee: boolean;
  showsStatus: boolean;
  onOpen: () => void;
  buttons?: ReactNode;
}

/** A task as a row of any list: its picture and title, then who, when and how much. */
export function TaskSummary({
  task,
  when,
  showsAssignee,
  showsStatus,
  onOpen,
  buttons,
}: Props): ReactNode {
  const home = useHome();
  const theme = useTheme();
  const colour = currentMember(home, task.assigneeId)?.colour;
  const facts = Object.entries({
    who: showsAssignee && (
      <Text kind="smallStrong" colour={colour ? theme.members[colour].ink : theme.quiet}>
        {describeAssignee(task, home)}
      </Text>
    ),
    when,
    reward: task.rewardMinor > 0 && (
      <Money kind="smallStrong" amountMinor={task.rewardMinor} currency={task.currency} />
    ),
  }).filter(([, fact]) => fact);
  const reason = ['assigned', 'in_progress', 'rejected'].includes(task.state) && task.rejectReason;

  return (
    <PictureRow
      testID="task"
      picture={<EmojiTile emoji={task.emoji} colour={showsAssignee ? colour : undefined} />}
      title={task.title}
      onPress={onOpen}
      buttons={buttons}
    >
      <Row wrap gap={0} style={{ columnGap: 6, rowGap: 2 }}>
        {showsStatus && <StatusBadge task={task} />}
        <Text kind="small" quiet>
          {facts.map(([name, fact], index) => (
            <Fragment key={name}>
              {index > 0 && '\u00a0· '}
              {fact}
            </Fragment>
          ))}
        </Text>
      </Row>
      {reason && (
        <Text kind="small" colour={theme.tones.bad.ink} numberOfLines={2}>
          {reason}
        </Text>
      )}
    </PictureRow>
  );
}
