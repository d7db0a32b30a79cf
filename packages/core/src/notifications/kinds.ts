export const NOTIFICATION_KINDS = [
  'task_assigned',
  'task_done',
  'task_approved',
  'task_rejected',
  'task_reminder',
  'reward_changed',
  'claim_refused',
  'member_joined',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
