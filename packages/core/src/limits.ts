export const LIMITS = {
  members: 50,
  openTasks: 10_000,
  amountMinor: 10 ** 11,
  commandsPerSync: 200,
  requestBytes: 1024 * 1024,
} as const;
