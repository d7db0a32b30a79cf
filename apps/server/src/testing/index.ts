export { makeSetupPath } from '../households/setup-link';
export * from './people';
export { openOnDisk, openTestDatabase } from './test-database';
export * from './test-server';
export { openDemo } from '../demo/open-demo';
export * from './tasks';
export { playChore, playPayDay } from '../demo/chores';
export { play, startCast, tokenFor } from '../demo/stage';
