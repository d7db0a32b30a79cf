import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmojiTile } from './emoji-tile';
import { Column } from './layout';
import { Text } from './text';

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 40 },
  actions: { paddingTop: 8, minWidth: 200 },
});

interface Props {
  emoji: string;
  title: string;
  advice?: string;
  children?: ReactNode;
}

export function EmptyState({ emoji, title, advice, children }: Props): ReactNode {
  return (
    <Column gap={8} style={styles.frame}>
      <EmojiTile emoji={emoji} colour="green" size={88} round />
      <Text kind="heading" centred>
        {title}
      </Text>
      <Text quiet centred>
        {advice}
      </Text>
      <Column gap={8} style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}
