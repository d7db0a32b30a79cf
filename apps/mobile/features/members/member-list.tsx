import { selectMembers } from '@family-chores/client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { Button } from '@/ui/button';
import { CardOfRows, Section } from '@/ui/card';
import { LinkRow, ListRow } from '@/ui/list-row';
import { Avatar } from './avatar';

export function MemberList(): ReactNode {
  const { me, isParent, household } = useHome();
  const members = useStored(selectMembers);
  const invite = (
    <Button
      compact
      kind="plain"
      icon="invite"
      label="Invite someone"
      onPress={() => router.navigate('/invite')}
    />
  );
  return (
    <Section title={isParent ? 'Members' : household.name} action={isParent && invite}>
      <CardOfRows>
        {members.map((member) => {
          const role = member.role === 'parent' ? 'Parent' : 'Child';
          const row = {
            label: member.name,
            detail: member.id === me.id ? `${role} · you` : role,
            leading: <Avatar member={member} />,
          };
          return isParent || member.id === me.id ? (
            <LinkRow
              key={member.id}
              {...row}
              onPress={() => router.navigate(`/members/${member.id}`)}
            />
          ) : (
            <ListRow key={member.id} {...row} />
          );
        })}
      </CardOfRows>
    </Section>
  );
}
