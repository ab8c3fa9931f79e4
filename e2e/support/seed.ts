import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/lib/api/client';
import type { RuleKind } from '@/lib/api/types';
import { openLocalDatabase, type LocalDatabase } from '@/lib/db/database';
import { createGroup, deleteGroup } from '@/lib/db/groups';
import { applyLineup } from '@/lib/db/lineups';
import { addPlayers, listPlayers, setPlayersActive } from '@/lib/db/players';
import { addPoints } from '@/lib/db/pointEntries';
import { setRules } from '@/lib/db/rules';
import { listTeams, updateTeam } from '@/lib/db/teams';
import { countPendingChanges } from '@/lib/sync';
import { pushBatch } from '@/lib/sync/push';
import { createSqlJsConnection } from '@/test/support/sqlJsConnection';
import type { TemporaryServer } from '@/test/support/temporaryServer';

export type TeamSeed = { name?: string; members?: string[]; entries?: [delta: number, reason?: string][] };

export type GroupSeed = {
  name: string;
  teams?: TeamSeed[];
  unassignedNames?: string[];
  inactiveNames?: string[];
  rules?: [kind: RuleKind, ...playerNames: string[]][];
  isDeleted?: boolean;
};

const givenNames =
  'Amara Ben Chloe Dev Elif Finn Grace Hugo Isla Jamal Kira Leo Maya Noah Olive Pavel Quinn Rafa Sana Theo Uma Viktor Wren Xavi Yara Zane'.split(
    ' ',
  );
const familyNames =
  'Okafor Turner Wong Patel Kaya Moore Lin Silva Reid Ali Novak Brandt Chen Fox Marsh Ortega Ross Shah Yusuf Jones Bello Doyle Harper'.split(
    ' ',
  );

/** Returns distinct invented names. */
export function buildNames(nameCount: number): string[] {
  const combinationCount = givenNames.length * familyNames.length;
  return Array.from({ length: nameCount }, (_item, index) => {
    const suffix = index < combinationCount ? '' : ` ${Math.floor(index / combinationCount) + 1}`;
    return `${givenNames[index % givenNames.length]} ${familyNames[index % familyNames.length]}${suffix}`;
  });
}

export function dealTeams(names: string[], teamCount: number): TeamSeed[] {
  return Array.from({ length: teamCount }, (_item, teamIndex) => ({
    members: names.filter((_name, index) => index % teamCount === teamIndex),
  }));
}

async function seedGroup(database: LocalDatabase, seed: GroupSeed) {
  const { teams = [], unassignedNames = [], inactiveNames = [], rules = [] } = seed;
  const groupId = await createGroup(database, seed.name);
  const names = [...teams.flatMap((team) => team.members ?? []), ...unassignedNames].sort();
  await addPlayers(
    database,
    groupId,
    names.map((name, index) => ({
      name,
      gender: index % 2 ? 'male' : 'female',
      strength: ((index * 3) % 5) + 1,
      source: 'manual',
    })),
  );

  const idByName = new Map((await listPlayers(database, groupId)).map((player) => [player.name, player.id]));
  const getIds = (playerNames: string[] = []) => playerNames.map((name) => idByName.get(name));
  await setPlayersActive(database, getIds(inactiveNames), false);
  for (const [kind, ...playerNames] of rules) await setRules(database, groupId, getIds(playerNames), kind);
  await applyLineup(database, groupId, {
    playerIdsByTeam: teams.map((team) => getIds(team.members)),
    teamNameStyle: 'colours',
  });

  for (const { id, order } of await listTeams(database, groupId)) {
    await updateTeam(database, id, { name: teams[order].name });
    for (const [delta, reason = null] of teams[order].entries ?? []) await addPoints(database, id, delta, reason);
  }
  if (seed.isDeleted) await deleteGroup(database, groupId);
}

/** Builds `groups` with the app's own repositories, as another device would, and pushes them to the server. */
export async function seedAccount(server: TemporaryServer, email: string, groups: GroupSeed[]) {
  const api = createApiClient({ baseUrl: server.url, token: (await server.signIn(email)).token });
  const database = await openLocalDatabase({ connection: await createSqlJsConnection(), createId: randomUUID });
  for (const group of groups) await seedGroup(database, group);
  while ((await countPendingChanges(database)) > 0) await pushBatch(database, api);
  await database.close();
}

/** Returns the first page of the account's rows on the server. */
export async function pullAccount(server: TemporaryServer, email: string) {
  return createApiClient({ baseUrl: server.url, token: (await server.signIn(email)).token }).pullChanges(null);
}
