import type { ReactNode } from 'react';
import { Icon } from './icon';
import { GUTTER, themedStyles, useTheme } from './theme';
import { useIsToastShown } from './toast';
import { Touchable } from './touchable';

const useStyles = themedStyles((theme) => ({
  fab: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: 58,
    height: 58,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.primary,
    boxShadow: `0 4px 12px ${theme.shadow}`,
  },
  aboveToast: { bottom: 88 },
}));

export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.fab, useIsToastShown() && styles.aboveToast]}
    >
      <Icon name="add" colour={useTheme().onPrimary} size={26} />
    </Touchable>
  );
}
