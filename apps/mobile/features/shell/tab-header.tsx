import { selectNotifications } from '@family-chores/client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { COLUMN, GUTTER } from '@/ui/theme';
import { useStored } from './client';

const styles = StyleSheet.create({
  header: {
    ...COLUMN,
    paddingTop: 16,
    paddingBottom: 8,
    paddingLeft: GUTTER + 4,
    paddingRight: 10,
  },
  title: { flex: 1 },
});

export function TabHeader({ eyebrow, title }: { eyebrow: string; title: string }): ReactNode {
  const unread = useStored(
    (state) => selectNotifications(state).filter(({ readAt }) => readAt === null).length,
  );
  return (
    <Column style={styles.header}>
      <Text kind="small" quiet>
        {eyebrow}
      </Text>
      <Row gap={0}>
        <Text role="heading" kind="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="bell"
          label={unread > 0 ? `Notifications, ${unread} new` : 'Notifications'}
          hasDot={unread > 0}
          onPress={() => router.navigate('/notifications')}
        />
        <IconButton icon="history" label="History" onPress={() => router.navigate('/history')} />
        <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
      </Row>
    </Column>
  );
}
