import { selectNotifications, selectRows } from '@family-chores/client';
import {
  describeNotification,
  wouldAccept,
  type Id,
  type Intent,
  type Notification,
} from '@family-chores/core';
import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useClient, useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { readerOf, useSend } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { CardSlice, placeIn } from '@/ui/card';
import { EmojiTile } from '@/ui/emoji-tile';
import { EmptyState } from '@/ui/empty-state';
import { formatMoment } from '@/ui/format-date';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/note';
import { LIST_PADDING, PictureRow } from '@/ui/picture-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

function NotificationRow({
  notification,
  isNew,
}: {
  notification: Notification;
  isNew: boolean;
}): ReactNode {
  const home = useHome();
  const send = useSend();
  const { kind, taskId, task: seen, actorId, createdAt } = notification;
  const actor = home.members[actorId ?? ''];
  const { title, body } = describeNotification(notification, readerOf(home));

  // The approval names what this notification said, so it cannot approve anything newer.
  const approval: Intent | null =
    kind === 'task_done' && taskId !== null && seen
      ? {
          type: 'task.approve',
          args: {
            taskId,
            attempt: seen.attempt,
            rewardMinor: seen.rewardMinor,
            currency: seen.currency,
          },
        }
      : null;
  const mayApprove = useStored(
    (state) => approval !== null && wouldAccept(selectRows(state), approval, home.me.id, home.now),
  );
  return (
    <PictureRow
      picture={
        <EmojiTile
          emoji={seen?.emoji ?? actor?.avatar ?? '👋'}
          colour={actor?.colour}
          round={!seen}
        />
      }
      title={title}
      onPress={() => router.navigate(taskId === null ? '/settings' : `/tasks/${taskId}`)}
      buttons={
        approval &&
        mayApprove && (
          <Button
            compact
            label="Approve"
            spokenLabel={`Approve ${title}`}
            onPress={() => void send(approval)}
          />
        )
      }
    >
      <Text kind="small">{body}</Text>
      <Row gap={6}>
        {isNew && <Badge tone="good" label="New" />}
        <Text kind="small" quiet>
          {formatMoment(createdAt, home.now)}
        </Text>
      </Row>
    </PictureRow>
  );
}

export function NotificationsScreen(): ReactNode {
  const client = useClient();
  const isFocused = useIsFocused();
  const notifications = useStored(selectNotifications);
  const [newIds, setNewIds] = useState<Id[]>([]);

  // What was unread is marked read at once, and stays marked New for this visit.
  useEffect(() => {
    const notificationIds = notifications
      .filter(({ id, readAt }) => readAt === null && !newIds.includes(id))
      .map(({ id }) => id);
    if (!isFocused || notificationIds.length === 0) return;
    setNewIds([...newIds, ...notificationIds]);
    void client.send({ type: 'notification.read', args: { notificationIds } });
  }, [client, isFocused, newIds, notifications]);

  return (
    <Screen title="Notifications" holdsList>
      <FlashList
        data={notifications}
        extraData={newIds}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 40 }}
        ListEmptyComponent={
          <EmptyState
            emoji="🔔"
            title="All quiet"
            advice="News about your tasks stays here for a week."
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice {...placeIn(notifications, index)}>
            <NotificationRow notification={item} isNew={newIds.includes(item.id)} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
