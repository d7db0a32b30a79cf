import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { GUTTER, themedStyles } from './theme';
import { Touchable } from './touchable';

/** Leaves the last row clear of the home bar, a toast and a floating button. */
export const LIST_PADDING = { paddingHorizontal: GUTTER, paddingBottom: 160 };

const useStyles = themedStyles((theme) => ({
  row: { paddingRight: 12, backgroundColor: theme.card },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    paddingVertical: 11,
  },
}));

interface Props {
  picture: ReactNode;
  title: string;
  onPress: () => void;
  /** Beside the part that opens the row, since a button cannot hold another. */
  buttons?: ReactNode;
  /** The lines under the title. */
  children: ReactNode;
  testID?: string;
}

export function PictureRow({
  picture,
  title,
  onPress,
  buttons,
  children,
  testID,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={8} testID={testID} style={styles.row}>
      <Touchable onPress={onPress} style={styles.main}>
        {picture}
        <Column fill gap={2}>
          <Text kind="strong" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </Column>
      </Touchable>
      {buttons}
    </Row>
  );
}
