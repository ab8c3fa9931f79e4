import { randomUUID } from 'node:crypto';

import type { Change } from '@/lib/api/types';
import { selectJsonRows } from '@/lib/db/connection';
import { openLocalDatabase, type LocalDatabase } from '@/lib/db/database';
import { createGroup } from '@/lib/db/groups';
import { addPlayers, listPlayers, type PlayerDraft } from '@/lib/db/players';
import { addTeam } from '@/lib/db/teams';
import { createSqlJsConnection } from '@/test/support/sqlJsConnection';

export async function openTestDatabase(getTime?: () => number) {
  return openLocalDatabase({ connection: await createSqlJsConnection(), createId: randomUUID, getTime });
}

export function buildPlayerDraft(name: string, overrides: Partial<PlayerDraft> = {}): PlayerDraft {
  return { name, gender: 'unset', strength: 3, source: 'manual', ...overrides };
}

/** `playerIds` are in the alphabetical order of `playerNames`. */
export async function seedGroup(
  database: LocalDatabase,
  { name = 'Year 7 PE', playerNames = ['Ada', 'Ben', 'Cy'], teamCount = 2 } = {},
) {
  const groupId = await createGroup(database, name);
  await addPlayers(
    database,
    groupId,
    playerNames.map((playerName) => buildPlayerDraft(playerName)),
  );
  const playerIds = (await listPlayers(database, groupId)).map((player) => player.id);
  const teamIds = await Promise.all(Array.from({ length: teamCount }, () => addTeam(database, groupId)));
  return { groupId, playerIds, teamIds };
}

export async function openSeededDatabase(options?: Parameters<typeof seedGroup>[1]) {
  const database = await openTestDatabase();
  return { database, ...(await seedGroup(database, options)) };
}

export function listOutbox(database: LocalDatabase) {
  return database.runQuery((connection) =>
    selectJsonRows<Change>(connection, 'SELECT data FROM outbox ORDER BY sequence'),
  );
}

/** Returns the changes that `edit` adds to the outbox. */
export async function captureChanges(database: LocalDatabase, edit: () => Promise<unknown>) {
  const previousCount = (await listOutbox(database)).length;
  await edit();
  return (await listOutbox(database)).slice(previousCount);
}
