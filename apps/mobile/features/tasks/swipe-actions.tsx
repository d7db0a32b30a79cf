import type { TaskAction, TaskActions } from '@family-chores/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const SWIPES = [
  { action: 'start', label: 'In-Progress', icon: 'play', tone: 'progress' },
  { action: 'finish', label: 'Done', icon: 'check', tone: 'good' },
  { action: 'remind', label: 'Remind', icon: 'bell', tone: 'waiting' },
] as const;

const styles = StyleSheet.create({
  action: {
    minWidth: 84,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});

export function hasSwipes(actions: TaskActions): boolean {
  return SWIPES.some(({ action }) => actions[action]);
}

/** What a swipe uncovers. Each also has a button on the task's own screen. */
export function SwipeActions({
  actions,
  onPress,
}: {
  actions: TaskActions;
  onPress: (action: TaskAction) => void;
}): ReactNode {
  const { tones } = useTheme();
  return SWIPES.filter(({ action }) => actions[action]).map(({ action, label, icon, tone }) => (
    <Touchable
      key={action}
      onPress={() => onPress(action)}
      style={[styles.action, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} colour={tones[tone].ink} size={20} />
      <Text kind="smallStrong" colour={tones[tone].ink}>
        {label}
      </Text>
    </Touchable>
  ));
}
