import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, TOUCH, useTheme, type Theme, type Tint } from './theme';
import { Touchable } from './touchable';

export type ButtonKind = 'primary' | 'secondary' | 'danger' | 'plain';

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: TOUCH,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: 12 },
  grow: { flexGrow: 1 },
  square: { minHeight: TOUCH, paddingHorizontal: 0 },
  dot: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
  },
});

function coloursOf(kind: ButtonKind, theme: Theme): Tint {
  return {
    primary: { tint: theme.primary, ink: theme.onPrimary },
    secondary: { tint: theme.well, ink: theme.text },
    danger: theme.tones.bad,
    plain: { tint: 'transparent', ink: theme.primary },
  }[kind];
}

interface Props {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  /** For when the label alone does not say what it acts on. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  compact,
  grow,
  ...props
}: Props): ReactNode {
  const { tint, ink } = coloursOf(kind, useTheme());
  return (
    <Touchable
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={busy || props.disabled}
      onPress={props.onPress}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        { backgroundColor: tint },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} colour={ink} size={20} />
      )}
      <Text kind={compact ? 'label' : 'strong'} colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconProps extends Pick<Props, 'label' | 'onPress' | 'kind' | 'disabled'> {
  icon: IconName;
  hasDot?: boolean;
}

export function IconButton({
  label,
  icon,
  kind = 'plain',
  hasDot,
  ...props
}: IconProps): ReactNode {
  const theme = useTheme();
  const { tint, ink } = coloursOf(kind, theme);
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, styles.square, { backgroundColor: tint }]}
    >
      <Icon name={icon} colour={kind === 'plain' ? theme.text : ink} />
      {hasDot && (
        <View style={[styles.dot, { backgroundColor: theme.primary, borderColor: theme.page }]} />
      )}
    </Touchable>
  );
}
