import { progressToday, selectMembers } from '@family-chores/client';
import type { Task } from '@family-chores/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/features/members/avatar';
import { useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { Card, Section } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles, useTheme } from '@/ui/theme';

const useStyles = themedStyles((theme) => ({
  name: { width: '22%' },
  track: { flex: 1, borderRadius: 4, backgroundColor: theme.line },
  bar: { height: 8, borderRadius: 4 },
}));

export function TodaySoFar({ tasks }: { tasks: Task[] }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { now, household } = useHome();
  const children = useStored(selectMembers)
    .filter(({ role }) => role === 'child')
    .map((child) => ({
      child,
      ...progressToday(tasks, child.id, { now, timeZone: household.timeZone }),
    }))
    .filter(({ total }) => total > 0);
  if (children.length === 0) return null;

  return (
    <Section title="Today so far">
      <Card>
        {children.map(({ child, done, total }) => (
          <Row key={child.id} gap={10}>
            <Avatar member={child} size={34} />
            <Text kind="strong" numberOfLines={1} style={styles.name}>
              {child.name}
            </Text>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * done) / total}%`,
                    backgroundColor: theme.members[child.colour].ink,
                  },
                ]}
              />
            </View>
            <Text kind="small" quiet>{`${done} of ${total}`}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
