import { AVATARS, MEMBER_COLOURS } from '@family-chores/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmojiTile } from '@/ui/emoji-tile';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FrontDoor } from './front-door';

export function WelcomeScreen(): ReactNode {
  const family = (
    <Row gap={8} style={{ paddingTop: 16 }}>
      {AVATARS.slice(0, 5).map((avatar, index) => (
        <EmojiTile key={avatar} emoji={avatar} colour={MEMBER_COLOURS[index]} round />
      ))}
    </Row>
  );
  return (
    <FrontDoor
      title="Family Chores"
      line="Chores get done, and pocket money adds up. Just for your family."
      picture={family}
    >
      <Button icon="mail" label="Sign in with email" onPress={() => router.push('/sign-in')} />
      <Button
        icon="scan"
        kind="secondary"
        label="Join with a code"
        onPress={() => router.push('/join')}
      />
      <Text kind="small" quiet centred>
        Children need no email: a parent shows them a code.
      </Text>
    </FrontDoor>
  );
}
