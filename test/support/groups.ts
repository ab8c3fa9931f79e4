import type { RuleKind } from '@/lib/api/types';
import type { LocalDatabase } from '@/lib/db/database';
import { createGroup } from '@/lib/db/groups';
import { applyLineup } from '@/lib/db/lineups';
import { addPlayers, listPlayers, setPlayersActive, type PlayerDraft } from '@/lib/db/players';
import { addPoints } from '@/lib/db/pointEntries';
import { setRules } from '@/lib/db/rules';
import { listTeams } from '@/lib/db/teams';
import { getGroupPath } from '@/lib/routes';
import { buildPlayerDraft } from '@/test/logic/db/builders';

import { launchApp, storeSession } from './app';

/** Players are referred to by name. */
type GroupSeed = {
  name?: string;
  players?: (string | PlayerDraft)[];
  inactivePlayers?: string[];
  /** The members of Red, Blue, Green and so on. */
  teams?: string[][];
  /** The points of the team at the same index. */
  points?: number[];
  rules?: [RuleKind, string, string][];
};

export const TWO_TEAMS = [
  ['Ada', 'Ben'],
  ['Cy', 'Dee'],
];

export function buildPlayerNames(playerCount: number) {
  return Array.from({ length: playerCount }, (_item, index) => `Player ${index + 1}`);
}

export async function insertGroup(database: LocalDatabase, seed: GroupSeed = {}) {
  const {
    name = 'Year 7 PE',
    players = TWO_TEAMS.flat(),
    inactivePlayers = [],
    teams = [],
    points = [],
    rules = [],
  } = seed;
  const groupId = await createGroup(database, name);
  const drafts = players.map((player) => (typeof player === 'string' ? buildPlayerDraft(player) : player));
  await addPlayers(database, groupId, drafts);

  const storedPlayers = await listPlayers(database, groupId);
  const findIds = (names: string[]) =>
    storedPlayers.filter((player) => names.includes(player.name)).map(({ id }) => id);
  await setPlayersActive(database, findIds(inactivePlayers), false);
  for (const [kind, ...names] of rules) await setRules(database, groupId, findIds(names), kind);
  await applyLineup(database, groupId, { playerIdsByTeam: teams.map(findIds), teamNameStyle: 'colours' });

  const teamIds = (await listTeams(database, groupId)).map(({ id }) => id);
  for (const [index, delta] of points.entries()) {
    if (delta !== 0) await addPoints(database, teamIds[index], delta, null);
  }
  return { groupId, teamIds };
}

/** Launches the app signed in, with one group, on one of that group's screens or on the list of groups. */
export async function launchWithGroup(screenName: Parameters<typeof getGroupPath>[1] | 'home', seed?: GroupSeed) {
  const database = await storeSession();
  const { groupId, teamIds } = await insertGroup(database, seed);
  const path = screenName === 'home' ? '/' : getGroupPath(groupId, screenName);
  await launchApp(path);
  return { database, groupId, teamIds, path };
}
