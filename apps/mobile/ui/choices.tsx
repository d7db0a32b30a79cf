import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, themedStyles, TOUCH, useTheme } from './theme';
import { Touchable } from './touchable';

const useStyles = themedStyles((theme) => ({
  chip: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingHorizontal: 6,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  chosenChip: { borderColor: theme.primary, backgroundColor: theme.tones.good.tint },
  pictures: { alignItems: 'flex-start' },
  picture: { alignItems: 'center', borderRadius: RADIUS.control },
  ring: { padding: 2, borderWidth: 3, borderRadius: 40, borderColor: 'transparent' },
  chosenRing: { borderColor: theme.primary },
  caption: { maxWidth: 72 },
}));

interface Props<Value, Option> {
  label: string;
  options: readonly ({ value: Value; label: string } & Option)[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few, as chips. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value, unknown>): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Row wrap gap={6} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isChosen && styles.chosenChip]}
          >
            <Text kind="label" centred colour={isChosen ? theme.tones.good.ink : undefined}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** One of several round pictures. */
export function Pictures<Value>({
  label,
  options,
  value,
  onChange,
  hasCaptions,
}: Props<Value, { picture: ReactNode }> & { hasCaptions?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap={4} role="radiogroup" aria-label={label} style={styles.pictures}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.picture}
        >
          <Row style={[styles.ring, option.value === value && styles.chosenRing]}>
            {option.picture}
          </Row>
          {hasCaptions && (
            <Text kind="smallStrong" numberOfLines={1} style={styles.caption}>
              {option.label}
            </Text>
          )}
        </Touchable>
      ))}
    </Row>
  );
}
