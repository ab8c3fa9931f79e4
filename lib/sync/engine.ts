import isEqual from 'lodash/isEqual';

import type { DatabaseEvent, LocalDatabase } from '@/lib/db/database';
import { selectSyncState } from '@/lib/db/syncState';

import { exchangeChanges } from './exchangeChanges';
import { countPendingChanges } from './outbox';
import { calculateRetryDelayMs, isOfflineError, isUnauthorizedError } from './retryPolicy';
import type { SyncApi, SyncNotice, SyncStatus } from './types';

const POLL_INTERVAL_MS = 5000;

export interface SyncEngine {
  /** Syncs now, after every local edit, and every 5 s. */
  start(): void;
  /** Cancels the requests not yet sent, and resolves when none is in flight. */
  stop(): Promise<void>;
  /**
   * Resets the backoff and resolves after a push and pull that began after the call, unless `stop` cancels them.
   * It also works while stopped, and never rejects: a failure shows in the status.
   */
  syncNow(): Promise<void>;
}

interface SyncEngineOptions {
  database: LocalDatabase;
  api: SyncApi;
  /** Called only when a value of the status has changed. */
  onStatusChange: (status: SyncStatus) => void;
  onNotice: (notice: SyncNotice) => void;
  /** Called when the server refuses the session. The engine has stopped, and the pending changes are kept. */
  onUnauthorized: () => void;
}

export function createSyncEngine({
  database,
  api,
  onStatusChange,
  onNotice,
  onUnauthorized,
}: SyncEngineOptions): SyncEngine {
  let unsubscribe: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancellation = new AbortController();
  let queueTail = Promise.resolve();
  let isSyncQueued = false;

  let failure: { error: unknown; count: number } | null = null;
  let isSyncing = false;
  let manualSyncCount = 0;
  let downloadedRowCount = 0;
  let storedProgress = { pendingCount: 0, hasCompletedFirstPull: false };
  let publishedStatus: SyncStatus | null = null;

  function getState(): SyncStatus['state'] {
    if (manualSyncCount > 0) return 'syncing';
    // Automatic retries keep the failure on show, so that the icon does not flicker.
    if (failure) return isOfflineError(failure.error) ? 'offline' : 'failed';
    if (storedProgress.pendingCount === 0 && storedProgress.hasCompletedFirstPull) return 'synced';
    return isSyncing ? 'syncing' : 'pending';
  }

  function recordFailure(error: unknown): void {
    failure = { error, count: (failure?.count ?? 0) + 1 };
  }

  function publishStatus(): void {
    const status = { state: getState(), ...storedProgress, downloadedRowCount };
    if (isEqual(status, publishedStatus)) return;
    publishedStatus = status;
    onStatusChange(status);
  }

  async function refreshStatus(): Promise<void> {
    try {
      const [pendingCount, state] = await Promise.all([
        countPendingChanges(database),
        database.runQuery(selectSyncState),
      ]);
      storedProgress = { pendingCount, hasCompletedFirstPull: state.hasCompletedFirstPull === 1 };
    } catch (error) {
      recordFailure(error);
    }
    publishStatus();
  }

  function handleProgress(pulledRowCount: number): Promise<void> {
    if (!storedProgress.hasCompletedFirstPull) downloadedRowCount += pulledRowCount;
    if (isOfflineError(failure?.error)) failure = null;
    return refreshStatus();
  }

  async function runSync(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    clearTimeout(timer);
    isSyncQueued = false;
    isSyncing = true;
    await refreshStatus();
    try {
      await exchangeChanges({ database, api, signal, onProgress: handleProgress, onNotice });
      if (!signal.aborted) failure = null;
    } catch (error) {
      recordFailure(error);
    }
    isSyncing = false;
    await refreshStatus();

    if (signal.aborted) return;
    if (isUnauthorizedError(failure?.error)) {
      void stopPolling();
      onUnauthorized();
    } else if (unsubscribe) {
      timer = setTimeout(requestSync, failure ? calculateRetryDelayMs(failure.error, failure.count) : POLL_INTERVAL_MS);
    }
  }

  /** Queues a sync behind the one in flight. Requests made before it begins share it. */
  function requestSync(): Promise<void> {
    if (!isSyncQueued) {
      isSyncQueued = true;
      const { signal } = cancellation;
      queueTail = queueTail.then(() => runSync(signal));
    }
    return queueTail;
  }

  function handleDatabaseEvent({ origin }: DatabaseEvent): void {
    if (origin !== 'local') return;
    // A request in flight can take 15 s, and the pending count must not wait for it.
    if (isSyncing) void refreshStatus();
    void requestSync();
  }

  function startPolling(): void {
    unsubscribe ??= database.subscribe(handleDatabaseEvent);
    void requestSync();
  }

  function stopPolling(): Promise<void> {
    unsubscribe?.();
    unsubscribe = null;
    clearTimeout(timer);
    cancellation.abort();
    cancellation = new AbortController();
    isSyncQueued = false;
    return queueTail;
  }

  async function syncNow(): Promise<void> {
    if (failure) failure.count = 0;
    manualSyncCount++;
    await Promise.all([refreshStatus(), requestSync()]);
    manualSyncCount--;
    publishStatus();
  }

  return { start: startPolling, stop: stopPolling, syncNow };
}
