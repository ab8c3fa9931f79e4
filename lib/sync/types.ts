import type { ApiClient } from '@/lib/api/client';

export type SyncApi = Pick<ApiClient, 'pushChanges' | 'pullChanges'>;

export interface SyncStatus {
  state: 'synced' | 'syncing' | 'pending' | 'offline' | 'failed';
  pendingCount: number;
  hasCompletedFirstPull: boolean;
  /** The first pull's progress. Later pulls do not change it. */
  downloadedRowCount: number;
}

/** Edits that were discarded, of which the organiser must be told. */
export type SyncNotice =
  { kind: 'groupPurged'; groupName: string } | { kind: 'changesRejected'; changeCount: number; names: string[] };
