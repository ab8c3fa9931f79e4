import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';

import type { EntityName, PullResponse } from '@/lib/api/types';
import type { LocalDatabase } from '@/lib/db/database';
import type { Row } from '@/lib/db/rows';
import { selectSyncState, updateSyncState } from '@/lib/db/syncState';

import { clearUnsyncedGroups, removeOrphanedEntries, removePurgedGroups, type PurgedGroup } from './purgedGroups';
import { storeServerRows } from './serverRows';
import type { SyncApi } from './types';

const GROUP_ENTITIES: EntityName[] = ['group', 'player', 'team', 'rule', 'pointEntry'];

interface PullResult {
  rowCount: number;
  hasMore: boolean;
  purgedGroups: PurgedGroup[];
}

/** Pulls one page, and stores its rows and its cursor in one transaction. */
export async function pullPage(database: LocalDatabase, api: SyncApi): Promise<PullResult> {
  const { cursor } = await database.runQuery(selectSyncState);
  const requestTime = database.getTime();
  const page = await api.pullChanges(cursor);
  const responseTime = database.getTime();
  const rowsByEntity = listRowsByEntity(page);

  const { purgedGroups } = await database.runSyncTransaction(async (connection) => {
    const changedEntities: EntityName[] = [];
    for (const [entity, rows] of rowsByEntity) {
      if (await storeServerRows(connection, entity, rows)) changedEntities.push(entity);
    }
    const purgedGroups = await removePurgedGroups(connection, page.purgedGroupIds);
    if (purgedGroups.length > 0) changedEntities.push(...GROUP_ENTITIES);
    // Any earlier page may have reported a purge, even before a restart. An idle poll repeats its cursor.
    if (!page.hasMore && page.cursor !== cursor) await removeOrphanedEntries(connection);
    if (!page.hasMore) await clearUnsyncedGroups(connection);

    const state = await selectSyncState(connection);
    const nextState: typeof state = {
      ...state,
      cursor: page.cursor,
      hasCompletedFirstPull: page.hasMore ? state.hasCompletedFirstPull : 1,
      lastTimestamp: Math.max(state.lastTimestamp, page.maxTimestamp),
      // The server read its clock between the request and the response. Correcting the offset only as far as that
      // interval requires means that a slow reply cannot spoil a good estimate.
      clockOffsetMs: clamp(state.clockOffsetMs, page.serverTime - responseTime, page.serverTime - requestTime),
    };
    if (!isEqual(nextState, state)) await updateSyncState(connection, nextState);
    return { entities: new Set(changedEntities), purgedGroups };
  });

  return { rowCount: sumBy(rowsByEntity, ([, rows]) => rows.length), hasMore: page.hasMore, purgedGroups };
}

function listRowsByEntity(page: PullResponse): [EntityName, Row[]][] {
  return [
    ['user', page.user ? [page.user] : []],
    ['group', page.groups],
    ['player', page.players],
    ['team', page.teams],
    ['rule', page.rules],
    ['preset', page.presets],
    ['pointEntry', page.pointEntries],
  ];
}
