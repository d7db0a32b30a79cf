import { TabList, Tabs, TabSlot, TabTrigger, useTabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { themedStyles, useIsWide, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useHome } from './home';

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1, flexShrink: 1 },
  beside: { flexDirection: 'row-reverse' },
  hidden: { display: 'none' },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  rail: {
    width: 92,
    paddingTop: 16,
    borderRightWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  pill: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: 16 },
  chosenPill: { backgroundColor: theme.tones.good.tint },
}));

function Tab({ name, label, icon }: { name: string; label: string; icon: IconName }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { switchTab, triggerProps } = useTabTrigger({ name });
  const { isFocused } = triggerProps;
  const colour = isFocused ? theme.primary : theme.quiet;
  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      onPress={() => switchTab(name, {})}
      style={[styles.tab, !useIsWide() && styles.fill]}
    >
      <View style={[styles.pill, isFocused && styles.chosenPill]}>
        <Icon name={icon} colour={colour} />
      </View>
      <Text kind={isFocused ? 'smallStrong' : 'small'} colour={colour}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A bar at the bottom of a phone, and a rail at the side of anything wider. */
export function HomeTabs(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { isParent } = useHome();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs style={[styles.fill, isWide && styles.beside]}>
      <TabSlot style={styles.fill} />
      <View role="tablist" style={[isWide ? styles.rail : styles.bar, { paddingBottom: bottom }]}>
        <Tab name="tasks" label="Tasks" icon="tasks" />
        <Tab name="money" label={isParent ? 'Pay Day' : 'Money'} icon="wallet" />
      </View>
      <TabList style={styles.hidden}>
        <TabTrigger name="tasks" href="/" />
        <TabTrigger name="money" href="/money" />
      </TabList>
    </Tabs>
  );
}
