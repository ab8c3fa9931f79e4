import uniq from 'lodash/uniq';

import type { LocalDatabase } from '@/lib/db/database';

import { countPendingChanges } from './outbox';
import { pullPage } from './pull';
import { pushBatch, type Rejection } from './push';
import { isOfflineError, isUnauthorizedError } from './retryPolicy';
import type { SyncApi, SyncNotice } from './types';

interface ExchangeOptions {
  database: LocalDatabase;
  api: SyncApi;
  /** Once aborted, no further request is sent. The one in flight still completes. */
  signal: AbortSignal;
  /** Called after each request's result is stored. */
  onProgress: (pulledRowCount: number) => Promise<void>;
  onNotice: (notice: SyncNotice) => void;
}

/** Pushes the pending changes and then pulls every page, one request at a time. */
export async function exchangeChanges({ database, api, signal, onProgress, onNotice }: ExchangeOptions): Promise<void> {
  const rejections: Rejection[] = [];

  async function pushPendingChanges(): Promise<void> {
    // Edits made meanwhile wait for the next sync, so that steady editing cannot starve the pull.
    let remainingCount = await countPendingChanges(database);
    while (remainingCount > 0 && !signal.aborted) {
      const batch = await pushBatch(database, api);
      if (batch.changeCount === 0) return;
      remainingCount -= batch.changeCount;
      rejections.push(...batch.rejections);
      await onProgress(0);
    }
  }

  async function pullAllPages(): Promise<void> {
    while (!signal.aborted) {
      const page = await pullPage(database, api);
      for (const { name, hasLostEdits } of page.purgedGroups) {
        if (hasLostEdits) onNotice({ kind: 'groupPurged', groupName: name });
      }
      await onProgress(page.rowCount);
      if (!page.hasMore) return;
    }
  }

  try {
    await pushPendingChanges().catch(async (error: unknown) => {
      // A push that the server refuses must not hide the other devices' edits.
      if (!isOfflineError(error) && !isUnauthorizedError(error)) await pullAllPages();
      throw error;
    });
    await pullAllPages();
  } finally {
    if (rejections.length > 0) {
      const names = uniq(rejections.flatMap(({ name }) => name ?? []));
      onNotice({ kind: 'changesRejected', changeCount: rejections.length, names });
    }
  }
}
