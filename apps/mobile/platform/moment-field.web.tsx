import type { ReactNode } from 'react';
import { Field } from '@/ui/field';
import { RADIUS, TOUCH, useTheme } from '@/ui/theme';
import type { MomentFieldProps } from './twins';

/** A year that is half typed, such as 0020, is no date yet. */
const WHOLE = /^[12]\d{3}-|^\d\d:/;

export function MomentField({ label, mode, value, onChange }: MomentFieldProps): ReactNode {
  const theme = useTheme();
  return (
    <Field label={label}>
      <input
        // The browser keeps what is half typed. It is set from here only when it is not in use.
        ref={(input) => {
          if (input && input !== document.activeElement) input.value = value ?? '';
        }}
        type={mode}
        max={mode === 'date' ? '2999-12-31' : undefined}
        aria-label={label}
        onChange={({ target }) => onChange(WHOLE.test(target.value) ? target.value : null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minWidth: 0,
          minHeight: TOUCH + 4,
          padding: '0 12px',
          border: `1px solid ${theme.edge}`,
          borderRadius: RADIUS.control,
          background: theme.card,
          color: theme.text,
          font: '16px system-ui',
        }}
      />
    </Field>
  );
}
