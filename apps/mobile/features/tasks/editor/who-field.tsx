import { selectMembers } from '@family-chores/client';
import type { Id, Words } from '@family-chores/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/features/members/avatar';
import { useStored } from '@/features/shell/client';
import { Pictures } from '@/ui/choices';
import { EmojiTile } from '@/ui/emoji-tile';
import { Field } from '@/ui/field';

const SIZE = 44;

interface Props {
  value: Id | null | undefined;
  onChange: (assigneeId: Id | null) => void;
  problem: Words | null;
}

export function WhoField({ value, onChange, problem }: Props): ReactNode {
  const members = useStored(selectMembers);
  const childrenFirst = [...members].sort((one, other) => one.role.localeCompare(other.role));
  const options = [
    ...childrenFirst.map((member) => ({
      value: member.id,
      label: member.name,
      picture: <Avatar member={member} size={SIZE} />,
    })),
    { value: null, label: 'Anyone', picture: <EmojiTile emoji="🙋" size={SIZE} round /> },
  ];
  return (
    <Field
      label="Who"
      hint={value === null ? 'The first to claim it gets it.' : undefined}
      problem={problem}
    >
      <Pictures<Id | null>
        label="Who"
        hasCaptions
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
