import { accept, type Command } from '../commands/command';

export const readNotifications: Command<'notification.read'> = {
  who: 'members',
  mayQueue: true,
  needs: ({ notificationIds }) => [{ table: 'notifications', ids: notificationIds }],
  run(rows, { notificationIds }, { actor, now }) {
    const notifications = notificationIds
      .flatMap((id) => rows.notifications[id] ?? [])
      .filter(({ recipientId, readAt }) => recipientId === actor.id && readAt === null)
      .map((notification) => ({ ...notification, readAt: now }));
    return accept({ notifications });
  },
};
