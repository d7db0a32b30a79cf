import type { MemberColour } from '@family-chores/core';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from './theme';

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

interface Props {
  emoji: string;
  colour?: MemberColour;
  size?: number;
  /** People are round, and things are square. */
  round?: boolean;
}

export function EmojiTile({ emoji, colour, size = 48, round }: Props): ReactNode {
  const theme = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (round ? 0.5 : 0.29),
    backgroundColor: colour ? theme.members[colour].tint : theme.well,
  };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <Text allowFontScaling={false} style={{ fontSize: size * 0.54, color: theme.text }}>
        {emoji}
      </Text>
    </View>
  );
}
