import { ENTITY_DEFINITIONS, getParentId } from './entities.js';
import { allocateVersions, type UserTransaction } from './queries.js';
import type { Change, Entity } from './schemas.js';

/** Gives each group's purge a new version, so that every device pulls it. */
async function savePurgedGroups(transaction: UserTransaction, groupIds: Set<string>): Promise<void> {
  const firstVersion = await allocateVersions(transaction, groupIds.size);
  await transaction.client.query(
    `INSERT INTO purged_groups (user_id, id, version)
     SELECT $1, id, $3 + ordinal - 1 FROM unnest($2::uuid[]) WITH ORDINALITY AS purged(id, ordinal)
     ON CONFLICT (user_id, id) DO UPDATE SET version = excluded.version`,
    [transaction.userId, [...groupIds], firstVersion],
  );
}

/** Deletes the groups and, by cascade, their content. Only ids remain. */
export async function purgeGroups(transaction: UserTransaction, groupIds: Set<string>): Promise<void> {
  if (groupIds.size === 0) return;

  const parameters = [transaction.userId, [...groupIds]];
  await transaction.client.query(
    `INSERT INTO tombstones (user_id, entity, id, group_id)
     SELECT user_id, 'group', id, id FROM groups WHERE user_id = $1 AND id = ANY($2)
     UNION ALL SELECT user_id, 'player', id, group_id FROM players WHERE user_id = $1 AND group_id = ANY($2)
     UNION ALL SELECT user_id, 'team', id, group_id FROM teams WHERE user_id = $1 AND group_id = ANY($2)
     UNION ALL SELECT user_id, 'rule', id, group_id FROM compatibility_rules WHERE user_id = $1 AND group_id = ANY($2)
     UNION ALL SELECT teams.user_id, 'pointEntry', entries.id, group_id
       FROM teams JOIN point_entries AS entries ON (entries.user_id, entries.team_id) = (teams.user_id, teams.id)
       WHERE teams.user_id = $1 AND group_id = ANY($2)`,
    parameters,
  );
  await transaction.client.query('DELETE FROM groups WHERE user_id = $1 AND id = ANY($2)', parameters);
  await savePurgedGroups(transaction, groupIds);
}

/** Returns the purged group's id for each of `ids` that has a tombstone. */
async function loadTombstones(
  { client, userId }: UserTransaction,
  entity: Entity,
  ids: string[],
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();

  const { rows } = await client.query<{ id: string; groupId: string }>(
    'SELECT id, group_id AS "groupId" FROM tombstones WHERE user_id = $1 AND entity = $2 AND id = ANY($3)',
    [userId, entity, [...new Set(ids)]],
  );
  return new Map(rows.map((row) => [row.id, row.groupId]));
}

/**
 * Takes changes to rows that do not exist, and returns the ids of those that belong to a purged group. A row created
 * in such a group gets a tombstone too, so that later changes to it and to its children are also dropped.
 */
export async function dropPurgedRows(
  transaction: UserTransaction,
  entity: Entity,
  changes: Change[],
): Promise<Set<string>> {
  const { parent } = ENTITY_DEFINITIONS[entity];
  const tombstones = await loadTombstones(
    transaction,
    entity,
    changes.map((change) => change.id),
  );

  if (parent) {
    const parentIds = changes.flatMap((change) => getParentId(change) ?? []);
    const parentTombstones = await loadTombstones(transaction, parent.entity, parentIds);
    for (const change of changes) {
      const parentId = getParentId(change);
      const groupId = parentId && parentTombstones.get(parentId);
      if (groupId) tombstones.set(change.id, groupId);
    }
  }

  if (tombstones.size > 0) {
    await transaction.client.query(
      `INSERT INTO tombstones (user_id, entity, id, group_id) SELECT $1, $2, * FROM unnest($3::uuid[], $4::uuid[])
       ON CONFLICT DO NOTHING`,
      [transaction.userId, entity, [...tombstones.keys()], [...tombstones.values()]],
    );
    await savePurgedGroups(transaction, new Set(tombstones.values()));
  }
  return new Set(tombstones.keys());
}
