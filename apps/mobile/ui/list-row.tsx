import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { Touchable } from './touchable';

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  value: { maxWidth: '55%', textAlign: 'right' },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: theme.edge },
  trackOn: { backgroundColor: theme.primary, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: theme.card },
}));

interface Props {
  label: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
}

function Contents({ label, detail, leading, trailing, danger }: Props): ReactNode {
  const theme = useTheme();
  return (
    <>
      {leading}
      <Column fill>
        <Text colour={danger ? theme.tones.bad.ink : undefined}>{label}</Text>
        {detail !== undefined && (
          <Text kind="small" quiet>
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
}

export function ListRow(props: Props): ReactNode {
  return (
    <Row style={useStyles().row}>
      <Contents {...props} />
    </Row>
  );
}

/** A row that leads somewhere, showing the value that is set there. */
export function LinkRow({
  value,
  onPress,
  ...props
}: Props & { value?: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Contents {...props} />
      {value !== undefined && (
        <Text quiet style={styles.value}>
          {value}
        </Text>
      )}
      <Icon name="forward" colour={theme.edge} size={18} />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...props
}: Props & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={props.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Contents {...props} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}
