import { randomUUID } from 'node:crypto';

import type { Change, PullResponse, PushResponse } from '@/lib/api/types';
import { createSyncEngine, type SyncNotice, type SyncStatus } from '@/lib/sync';

import { openTestDatabase } from '../db/builders';

const createdAt = '2027-01-01T00:00:00.000Z';

export function buildPage(overrides: Partial<PullResponse> = {}): PullResponse {
  const rows = { user: null, groups: [], players: [], teams: [], rules: [], presets: [], pointEntries: [] };
  return {
    ...rows,
    purgedGroupIds: [],
    cursor: '1',
    hasMore: false,
    maxTimestamp: 0,
    serverTime: Date.now(),
    ...overrides,
  };
}

export function buildServerGroup(
  overrides: Partial<PullResponse['groups'][number]> = {},
): PullResponse['groups'][number] {
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    name: 'Server name',
    teamNameStyle: 'colours',
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    purgeAt: null,
    ...overrides,
  };
}

export function buildServerPointEntry(): PullResponse['pointEntries'][number] {
  return {
    id: randomUUID(),
    teamId: randomUUID(),
    delta: 1,
    reason: null,
    createdByDevice: 'tablet',
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
}

/** Creates an engine whose API acknowledges every push and has nothing to pull. */
export async function createTestEngine(getTime?: () => number) {
  const database = await openTestDatabase(getTime);
  const api = {
    pushChanges: jest.fn(async (_changes: Change[]): Promise<PushResponse> => ({
      rejectedChanges: [],
      serverTime: Date.now(),
    })),
    pullChanges: jest.fn(async (_cursor: string | null) => buildPage()),
  };
  const statuses: SyncStatus[] = [];
  const notices: SyncNotice[] = [];
  const onUnauthorized = jest.fn();
  const engine = createSyncEngine({
    database,
    api,
    onStatusChange: (status) => statuses.push(status),
    onNotice: (notice) => notices.push(notice),
    onUnauthorized,
  });
  return { database, api, engine, statuses, notices, onUnauthorized };
}
