import { NOTIFICATION_KINDS, type NotificationKind } from '@family-chores/core';
import type { ReactNode } from 'react';
import { useHome } from '@/features/shell/home';
import { useSend } from '@/features/shell/use-attempt';
import { CardOfRows } from '@/ui/card';
import { SwitchRow } from '@/ui/list-row';
import { Note } from '@/ui/note';
import { Screen } from '@/ui/screen';

const KINDS: Record<NotificationKind, { label: string; onlyFor?: 'parent' | 'child' }> = {
  task_assigned: { label: 'A task is given to you' },
  task_done: { label: 'Someone finishes a task', onlyFor: 'parent' },
  task_approved: { label: 'Your task is approved' },
  task_rejected: { label: 'Your task is rejected' },
  task_reminder: { label: 'Someone reminds you' },
  reward_changed: { label: 'Your reward is changed', onlyFor: 'child' },
  claim_refused: { label: 'A Done arrives too late', onlyFor: 'parent' },
  member_joined: { label: 'Someone joins', onlyFor: 'parent' },
};

const IN_THE_LIST = {
  message: 'Everything appears under the bell',
  advice:
    'These switches choose what the server pushes. This version delivers no pushes to devices.',
};

export function TogglesScreen(): ReactNode {
  const { me } = useHome();
  const send = useSend();
  return (
    <Screen title="What to notify you of">
      <Note tone="progress" words={IN_THE_LIST} />
      <CardOfRows>
        {NOTIFICATION_KINDS.filter((kind) => (KINDS[kind].onlyFor ?? me.role) === me.role).map(
          (kind) => (
            <SwitchRow
              key={kind}
              label={KINDS[kind].label}
              isOn={!me.mutedKinds.includes(kind)}
              onChange={(isOn) =>
                void send({ type: 'notification.mute', args: { kind, muted: !isOn } })
              }
            />
          ),
        )}
      </CardOfRows>
    </Screen>
  );
}
