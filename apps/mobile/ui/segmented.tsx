import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { RADIUS, themedStyles, TOUCH, useTheme } from './theme';
import { Touchable } from './touchable';

const useStyles = themedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.control + 2,
    backgroundColor: theme.well,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '25%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: theme.raised, boxShadow: `0 1px 3px ${theme.shadow}` },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: theme.primary,
  },
}));

interface Props<Value> {
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value: option, label, count = 0 }) => (
        <Touchable
          key={option}
          role="tab"
          aria-label={count > 0 ? `${label}, ${count}` : label}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text kind="label" quiet={option !== value}>
            {label}
          </Text>
          {count > 0 && (
            <Text kind="smallStrong" centred colour={theme.onPrimary} style={styles.count}>
              {count}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}
