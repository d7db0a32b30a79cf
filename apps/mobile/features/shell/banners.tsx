import {
  describeNotice,
  selectNotices,
  selectRows,
  selectWaitingCount,
  type Notice,
} from '@family-chores/client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Note } from '@/ui/note';
import { Text } from '@/ui/text';
import { COLUMN, GUTTER, useTheme } from '@/ui/theme';
import { useClient, useStored } from './client';
import { readerOf, useWords } from './use-attempt';

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingHorizontal: GUTTER, paddingVertical: 8 },
  notices: { flexGrow: 0, maxHeight: '30%' },
  stack: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
});

function TroubleBanner(): ReactNode {
  const { tint, ink } = useTheme().tones.waiting;
  const words = useWords();
  const trouble = useStored((state) => state.trouble);
  const waiting = useStored(selectWaitingCount);
  if (!trouble) return null;

  if (trouble.code !== 'needs_connection') {
    const signIn = <Button compact label="Sign in" onPress={() => router.push('/welcome')} />;
    return (
      <View style={styles.stack}>
        <Note
          tone="waiting"
          isAlert
          words={words(trouble)}
          action={trouble.code === 'unknown_session' && signIn}
        />
      </View>
    );
  }
  const changes = waiting === 1 ? '1 change' : `${waiting} changes`;
  return (
    <Row gap={8} role="status" style={[styles.strip, { backgroundColor: tint }]}>
      <Icon name="offline" colour={ink} size={16} />
      <Text kind="smallStrong" colour={ink}>
        {waiting === 0 ? 'Offline' : `Offline · ${changes} waiting`}
      </Text>
    </Row>
  );
}

function RolledBack({ notice }: { notice: Notice }): ReactNode {
  const client = useClient();
  const rows = useStored(selectRows);
  const { attempt, ...words } = describeNotice(notice, rows, readerOf(rows));
  const dismiss = (
    <IconButton
      icon="close"
      label="Dismiss"
      onPress={() => void client.dismissNotice(notice.command.id)}
    />
  );
  return <Note tone="bad" isAlert subject={attempt} words={words} action={dismiss} />;
}

/** Above every screen of a household: the state of the connection, and what was refused. */
export function Banners(): ReactNode {
  const notices = useStored(selectNotices);
  return (
    <>
      <TroubleBanner />
      {notices.length > 0 && (
        <ScrollView style={styles.notices} contentContainerStyle={styles.stack}>
          {notices.map((notice) => (
            <RolledBack key={notice.command.id} notice={notice} />
          ))}
        </ScrollView>
      )}
    </>
  );
}
