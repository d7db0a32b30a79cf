import type { Words } from '@family-chores/core';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { Problem } from './note';
import { Text } from './text';
import { RADIUS, themedStyles, TOUCH, useTheme } from './theme';

const useStyles = themedStyles((theme) => ({
  label: { paddingLeft: 4 },
  input: {
    minHeight: TOUCH + 4,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: theme.edge,
    borderRadius: RADIUS.control,
    backgroundColor: theme.card,
    color: theme.text,
    fontSize: 16,
  },
  wrong: { borderColor: theme.tones.bad.ink },
  bare: { borderWidth: 0, backgroundColor: 'transparent' },
  code: { fontSize: 24, fontWeight: '600', letterSpacing: 4, textAlign: 'center' },
}));

interface FieldProps {
  label: string;
  hint?: string;
  problem?: Words | null;
}

/** A label above a control, and its hint or problem beneath. */
export function Field({
  label,
  hint,
  problem,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={6}>
      <Text kind="label" quiet style={styles.label}>
        {label}
      </Text>
      {children}
      {hint !== undefined && !problem && (
        <Text kind="small" quiet style={styles.label}>
          {hint}
        </Text>
      )}
      <Problem words={problem} />
    </Column>
  );
}

interface InputProps extends TextInputProps {
  label: string;
  /** `bare` has no box, for use inside a card. */
  look?: 'bare' | 'code';
  isWrong?: boolean;
}

export function Input({ label, look, isWrong, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      {...props}
      aria-label={label}
      aria-invalid={isWrong}
      placeholderTextColor={useTheme().quiet}
      style={[styles.input, look && styles[look], isWrong && styles.wrong, style]}
    />
  );
}

export function TextField({ hint, problem, ...input }: FieldProps & InputProps): ReactNode {
  return (
    <Field label={input.label} hint={hint} problem={problem}>
      <Input {...input} isWrong={Boolean(problem)} />
    </Field>
  );
}
