import { describeEvent, type TaskEvent } from '@family-chores/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHome } from '@/features/shell/home';
import { readerOf } from '@/features/shell/use-attempt';
import { Card, Section } from '@/ui/card';
import { formatMoment } from '@/ui/format-date';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles, useTheme, type Tone } from '@/ui/theme';

const TONES: Partial<Record<TaskEvent['kind'], Tone>> = {
  started: 'progress',
  done: 'waiting',
  approved: 'good',
  paid: 'good',
  rejected: 'bad',
  claim_refused: 'bad',
};

const useStyles = themedStyles((theme) => ({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center', paddingTop: 5 },
  dot: { width: 12, height: 12, borderRadius: 6 },
  line: { flex: 1, width: 2, marginTop: 4, backgroundColor: theme.line },
  spaced: { paddingBottom: 14 },
}));

export function Timeline({ events, isCut }: { events: TaskEvent[]; isCut: boolean }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const home = useHome();
  return (
    <Section title="Timeline">
      <Card gap={0}>
        {isCut && (
          <Text kind="small" quiet style={styles.spaced}>
            Earlier steps show when you're back online.
          </Text>
        )}
        {events.map((event, index) => {
          const isLast = index === events.length - 1;
          return (
            <Row key={event.id} style={styles.step}>
              <View style={styles.rail}>
                <View
                  style={[
                    styles.dot,
                    { backgroundColor: tones[TONES[event.kind] ?? 'neutral'].ink },
                  ]}
                />
                {!isLast && <View style={styles.line} />}
              </View>
              <Column fill style={!isLast && styles.spaced}>
                <Text>{describeEvent(event, readerOf(home))}</Text>
                {event.reason !== null && <Text kind="label">{`“${event.reason}”`}</Text>}
                <Text kind="small" quiet>
                  {formatMoment(event.tappedAt, home.now)}
                </Text>
              </Column>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}
