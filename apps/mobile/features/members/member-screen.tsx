import { currentMember, mayUpdateMember, type Intent, type Member } from '@family-chores/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { useAttempt } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { CardOfRows } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { LinkRow } from '@/ui/list-row';
import { Problem } from '@/ui/note';
import { goBack, Screen } from '@/ui/screen';
import { ProfileForm } from './profile-form';

function Standing({ member: { id: memberId, name, role } }: { member: Member }): ReactNode {
  const client = useClient();
  const confirm = useConfirm();
  const { me } = useHome();
  const { run, problem } = useAttempt();
  const newRole = role === 'parent' ? 'child' : 'parent';

  async function sendIfSure(
    title: string,
    detail: string,
    yes: string,
    intent: Intent,
  ): Promise<void> {
    if (await confirm({ title, detail, yes })) await run(() => client.send(intent));
  }

  const effects = {
    parent:
      'They will be able to approve, pay and change settings. Their open tasks lose their rewards, and what they have earned stays owed.',
    child: 'They will no longer be able to assign, approve, pay or change settings.',
  };
  const changeRole = (): void =>
    void sendIfSure(`Make ${name} a ${newRole}?`, effects[newRole], `Make a ${newRole}`, {
      type: 'member.changeRole',
      args: { memberId, role: newRole },
    });
  const remove = (): void =>
    void sendIfSure(
      `Remove ${name}?`,
      'Their devices lose access. Their tasks stay, under “Former member”, and anything owed to them stays on Pay Day.',
      'Remove',
      { type: 'member.remove', args: { memberId } },
    );
  return (
    <>
      <CardOfRows>
        <LinkRow label="Role" value={role === 'parent' ? 'Parent' : 'Child'} onPress={changeRole} />
        {memberId !== me.id && <LinkRow danger label="Remove from household" onPress={remove} />}
      </CardOfRows>
      <Problem words={problem} />
    </>
  );
}

export function MemberScreen(): ReactNode {
  const home = useHome();
  const member = currentMember(home, useLocalSearchParams<{ id: string }>().id);
  if (!member) {
    return (
      <Screen title="Former member">
        <EmptyState emoji="👋" title="No longer in the household">
          <Button label="Done" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  const standing = home.isParent && <Standing member={member} />;
  if (mayUpdateMember(home.me, member))
    return <ProfileForm member={member}>{standing}</ProfileForm>;
  return (
    <Screen title={member.name}>
      <EmptyState
        emoji={member.avatar}
        title={member.name}
        advice="They choose their own name and picture."
      />
      {standing}
    </Screen>
  );
}
