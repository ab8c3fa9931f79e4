import uniq from 'lodash/uniq';

import type { LocalDatabase } from '@/lib/db/database';

import { countPendingChanges } from './outbox';
import { pullPage } from './pull';
import type { PurgedGroup } from './purgedGroups';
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
  const purgedGroups: PurgedGroup[] = [];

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
      purgedGroups.push(...page.purgedGroups);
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
    buildNotices(rejections, purgedGroups).forEach((notice) => onNotice(notice));
  }
}

function buildNotices(rejections: Rejection[], purgedGroups: PurgedGroup[]): SyncNotice[] {
  const notices = purgedGroups
    .filter((group) => group.hasLostEdits)
    .map((group): SyncNotice => ({ kind: 'groupPurged', groupName: group.name }));

  // The server no longer has a purged group's rows, and the purge notice already explains those rejections.
  const unexplainedRejections = rejections.filter(
    ({ code }) => purgedGroups.length === 0 || (code !== 'rowNotFound' && code !== 'parentNotFound'),
  );
  if (unexplainedRejections.length > 0) {
    const names = uniq(unexplainedRejections.flatMap(({ name }) => name ?? []));
    notices.push({ kind: 'changesRejected', changeCount: unexplainedRejections.length, names });
  }
  return notices;
}
