export { createClient, type Client } from './client';
export type * from './device';
export type { Page } from './history/history';
export * from './selectors';
export type { Farewell, Notice, State } from './state';
export { describeNotice } from './sync/describe-notice';
export * from './tasks/sections';
export { usualRewards } from './tasks/usual-rewards';
