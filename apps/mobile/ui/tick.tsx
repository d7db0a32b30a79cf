import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pop } from '@/platform/pop';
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
  const pop = useRef<() => void>(null);

  function press(): void {
    onPress();
    if (checked) return;
    shell.tick();
    pop.current?.();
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
      <Pop ref={pop}>
        <View style={[styles.ring, checked && styles.filled]}>
          {checked && <Icon name="check" colour={theme.onPrimary} />}
        </View>
      </Pop>
    </Touchable>
  );
}
