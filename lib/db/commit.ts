import uniq from 'lodash/uniq';

import type { Change, EntityName } from '@/lib/api/types';

import { applyChanges, invertChange, type ChangeDraft } from './changes';
import type { SqlConnection } from './connection';
import { selectRowsById, upsertRows, type Row } from './rows';
import { selectSyncState, updateSyncState } from './syncState';

interface CommitContext {
  connection: SqlConnection;
  /** The current time by the server's clock, as an ISO 8601 string. */
  now: string;
  deviceId: string;
}

/** Runs inside the commit's transaction, so nothing that it reads can change before its result is written. */
export type ChangeBuilder = (context: CommitContext) => ChangeDraft[] | Promise<ChangeDraft[]>;

interface CommitResult {
  entities: Set<EntityName>;
  buildUndoChanges: ChangeBuilder;
}

/** Writes the built changes to their rows and to the outbox under one timestamp. The caller holds the transaction. */
export async function writeCommit(
  connection: SqlConnection,
  deviceTime: number,
  buildChanges: ChangeBuilder,
): Promise<CommitResult> {
  const state = await selectSyncState(connection);
  const { deviceId } = state;
  const serverTime = deviceTime + state.clockOffsetMs;
  const timestamp = Math.max(serverTime, state.lastTimestamp + 1);

  const drafts = await buildChanges({ connection, now: new Date(serverTime).toISOString(), deviceId });
  const changes = drafts.map((draft, index): Change => ({
    ...draft,
    changeId: `${timestamp}-${index}`,
    timestamp,
    deviceId,
  }));

  const previousRows = new Map<EntityName, Map<string, Row>>();
  const writtenRows = new Map<EntityName, Map<string, Row>>();
  for (const entity of new Set(changes.map((change) => change.entity))) {
    const entityChanges = changes.filter((change) => change.entity === entity);
    const storedRows = await selectRowsById(
      connection,
      entity,
      entityChanges.map((change) => change.id),
    );
    const rows = applyChanges(storedRows, entityChanges);
    await upsertRows(connection, entity, [...rows.values()]);
    await markGroupsUnsynced(connection, [...rows.values()]);
    previousRows.set(entity, storedRows);
    writtenRows.set(entity, rows);
  }

  // A pull may have removed a row since the screen, or the undo action, read its id.
  const appliedChanges = changes.filter(({ entity, id }) => writtenRows.get(entity)?.has(id));
  if (appliedChanges.length > 0) {
    await connection.runAsync('INSERT INTO outbox (data) SELECT value FROM json_each(?) ORDER BY key', [
      JSON.stringify(appliedChanges),
    ]);
    await updateSyncState(connection, { ...state, lastTimestamp: timestamp });
  }

  return {
    entities: new Set(appliedChanges.map((change) => change.entity)),
    buildUndoChanges: ({ now }) =>
      drafts.flatMap((draft) => invertChange(draft, previousRows.get(draft.entity)?.get(draft.id), now)),
  };
}

async function markGroupsUnsynced(connection: SqlConnection, rows: Row[]): Promise<void> {
  // Players, teams and rules name their group, and point entries name their team.
  const groupOrTeamIds = uniq(rows.map((row) => row.groupId ?? row.teamId ?? row.id));
  await connection.runAsync(
    `INSERT OR IGNORE INTO unsyncedGroups (id)
     SELECT id FROM groups WHERE id IN (SELECT value FROM json_each(?1))
     UNION ALL SELECT groupId FROM teams WHERE id IN (SELECT value FROM json_each(?1))`,
    [JSON.stringify(groupOrTeamIds)],
  );
}
