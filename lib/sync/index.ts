export { createSyncEngine, type SyncEngine } from './engine';
export { countPendingChanges } from './outbox';
export type { SyncNotice, SyncStatus } from './types';
