import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, themedStyles, TOUCH } from './theme';

const useStyles = themedStyles((theme) => ({
  slice: {
    backgroundColor: theme.card,
    borderColor: theme.line,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  padded: { padding: 16 },
  header: { minHeight: TOUCH, paddingLeft: 4, justifyContent: 'space-between' },
}));

export interface Place {
  isFirst: boolean;
  isLast: boolean;
}

export function placeIn(items: readonly unknown[], index: number): Place {
  return { isFirst: index === 0, isLast: index === items.length - 1 };
}

/** One row of a card, for lists that draw only the rows in view. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: Place & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

/** A card of rows, with a line between each two. */
export function CardOfRows({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice
          key={typeof row === 'object' && 'key' in row ? row.key : index}
          {...placeIn(rows, index)}
        >
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

export function Card({ gap = 12, children }: { gap?: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <CardSlice isFirst isLast>
      <Column gap={gap} style={styles.padded}>
        {children}
      </Column>
    </CardSlice>
  );
}

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: HeaderProps): ReactNode {
  return (
    <Row style={useStyles().header}>
      <Text role="heading" aria-level={2} kind="label" quiet>
        {title}
      </Text>
      {action}
    </Row>
  );
}

export function Section({ children, ...header }: HeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}
