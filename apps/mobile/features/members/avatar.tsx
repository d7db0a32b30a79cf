import type { Member } from '@family-chores/core';
import type { ReactNode } from 'react';
import { EmojiTile } from '@/ui/emoji-tile';

export function Avatar({ member, size = 40 }: { member: Member; size?: number }): ReactNode {
  return <EmojiTile emoji={member.avatar} colour={member.colour} size={size} round />;
}
