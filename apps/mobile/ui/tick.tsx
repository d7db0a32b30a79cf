import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { shell } from '@/platform/shell';
import { Icon } from './icon';
import { themedStyles, useTheme } from './theme';
import { Touchable } from './touchable';

const SIZE = 46;

const useStyles = themedStyles((theme) => ({
  ring: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 2,
    borderColor: theme.edge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: theme.primary, borderColor: theme.primary },
  touch: { borderRadius: SIZE / 2 },
}));

interface Props {
  label: string;
  checked: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** The round Done button. */
export function Tick({ label, checked, disabled, onPress }: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [scale] = useState(() => new Animated.Value(1));

  async function celebrate(): Promise<void> {
    shell.tick();
    if (await AccessibilityInfo.isReduceMotionEnabled()) return;
    scale.setValue(0.7);
    Animated.spring(scale, {
      toValue: 1,
      friction: 4,
      tension: 220,
      useNativeDriver: shell.useNativeDriver,
    }).start();
  }

  function press(): void {
    onPress();
    if (!checked) void celebrate();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={press}
      style={styles.touch}
    >
      <Animated.View style={[styles.ring, checked && styles.filled, { transform: [{ scale }] }]}>
        {checked && <Icon name="check" colour={theme.onPrimary} />}
      </Animated.View>
    </Touchable>
  );
}
