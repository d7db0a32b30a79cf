import { AVATARS, type MemberColour } from '@family-chores/core';
import type { ReactNode } from 'react';
import { Pictures } from '@/ui/choices';
import { EmojiTile } from '@/ui/emoji-tile';
import { Field } from '@/ui/field';

interface Props {
  value: string | undefined;
  onChange: (avatar: string) => void;
  colour?: MemberColour;
}

export function AvatarField({ value, onChange, colour }: Props): ReactNode {
  const options = AVATARS.map((avatar) => ({
    value: avatar,
    label: avatar,
    picture: <EmojiTile emoji={avatar} colour={colour} size={46} round />,
  }));
  return (
    <Field label="Picture">
      <Pictures<string> label="Picture" options={options} value={value} onChange={onChange} />
    </Field>
  );
}
