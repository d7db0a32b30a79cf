export { makeSetupPath } from '../households/setup-link';
export * from './people';
export { openTestDatabase } from './test-database';
export * from './test-server';
export { openDemo } from '../demo/open-demo';
export * from './tasks';
