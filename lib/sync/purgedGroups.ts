import { selectJsonRows, type SqlConnection } from '@/lib/db/connection';

export interface PurgedGroup {
  name: string;
  /** Whether another device purged the group while this one had unsynced edits to it. */
  hasLostEdits: 0 | 1;
}

const GROUP_IDS = '(SELECT value FROM json_each(?))';
// Point entries come first, because they are found through their teams.
const GROUP_CONTENT = [
  `pointEntries WHERE teamId IN (SELECT id FROM teams WHERE groupId IN ${GROUP_IDS})`,
  `teams WHERE groupId IN ${GROUP_IDS}`,
  `rules WHERE groupId IN ${GROUP_IDS}`,
  `players WHERE groupId IN ${GROUP_IDS}`,
  `groups WHERE id IN ${GROUP_IDS}`,
];

/** Removes the groups, their content and their pending changes. Returns the groups that this device held. */
export async function removePurgedGroups(connection: SqlConnection, groupIds: string[]): Promise<PurgedGroup[]> {
  if (groupIds.length === 0) return [];
  const parameters = [JSON.stringify(groupIds)];
  const groups = await selectJsonRows<PurgedGroup>(
    connection,
    `SELECT json_object('name', data ->> 'name', 'hasLostEdits', id IN unsyncedGroups AND NOT isPurged) AS data
     FROM groups WHERE id IN ${GROUP_IDS}`,
    parameters,
  );
  for (const rows of GROUP_CONTENT) {
    await connection.runAsync(`DELETE FROM outbox WHERE entityId IN (SELECT id FROM ${rows})`, parameters);
    await connection.runAsync(`DELETE FROM ${rows}`, parameters);
  }
  return groups;
}

/** Call after a pull's last page: if the outbox is empty too, no edit can still turn out to have been dropped. */
export async function clearUnsyncedGroups(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM unsyncedGroups WHERE NOT EXISTS (SELECT 1 FROM outbox)', []);
}

/**
 * Removes the entries whose team never arrived, its group having been purged between two pages. Call only after a
 * pull's last page, because on earlier pages an entry can precede its team.
 */
export async function removeOrphanedEntries(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM pointEntries WHERE teamId NOT IN (SELECT id FROM teams)', []);
}
