import { create } from 'zustand';

import type { SyncNotice, SyncStatus } from '@/lib/sync';

export const useSyncStore = create<{ status: SyncStatus; notices: SyncNotice[] }>(() => ({
  status: { state: 'syncing', pendingCount: 0, hasCompletedFirstPull: false, downloadedRowCount: 0 },
  notices: [],
}));

export function setSyncStatus(status: SyncStatus): void {
  useSyncStore.setState({ status });
}

export function addSyncNotice(notice: SyncNotice): void {
  useSyncStore.setState(({ notices }) => ({ notices: [...notices, notice] }));
}

export function clearSyncNotices(): void {
  useSyncStore.setState({ notices: [] });
}
