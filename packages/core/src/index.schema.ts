export * from './auth/auth.schema';
export * from './history/history.schema';
export { newHousehold } from './households/household.schema';
export * from './invites/invite.schema';
export { refusal } from './refusals/refusal.schema';
export * from './sync/sync.schema';
export { rowSchemas } from './tables/rows.schema';
export { id } from './values.schema';
