import type { LocalDatabase } from '@/lib/db/database';
import {
  deleteGroup,
  duplicateGroup,
  listDeletedGroups,
  listGroups,
  purgeGroup,
  renameGroup,
  restoreGroup,
} from '@/lib/db/groups';
import { applyLineup, clearAssignments } from '@/lib/db/lineups';
import { addPlayers, assignPlayers, deletePlayer, listPlayers, setPlayersActive, updatePlayer } from '@/lib/db/players';
import { addPoints, resetPoints, undoLastEntry } from '@/lib/db/pointEntries';
import { addPreset } from '@/lib/db/presets';
import { setRules } from '@/lib/db/rules';
import { addTeam, deleteTeam, listTeams, updateTeam } from '@/lib/db/teams';
import { setDefaultView } from '@/lib/db/user';
import { buildPlayerDraft } from '@/test/logic/db/builders';

interface EditContext {
  userId: string;
  /** A player whose name only the scenario itself may edit. */
  sharedPlayerId: string;
  /** Text that is unique within the scenario. */
  label: string;
}

/** Rows that the device's screens show, chosen by `value`. */
interface EditTarget extends EditContext {
  database: LocalDatabase;
  value: number;
  groupId: string;
  playerIds: string[];
  playerId: string | undefined;
  teamId: string | undefined;
}

export function pickItem<Item>(items: readonly Item[], value: number): Item | undefined {
  return items[value % items.length];
}

/** Edits to a live group. Each is skipped if the group lacks the player or team that it needs. */
const GROUP_EDITS = {
  renameGroup: ({ database, groupId, label }) => renameGroup(database, groupId, label),
  deleteGroup: ({ database, groupId }) => deleteGroup(database, groupId),
  duplicateGroup: ({ database, groupId, label }) => duplicateGroup(database, groupId, label),
  addPlayer: ({ database, groupId, label }) => addPlayers(database, groupId, [buildPlayerDraft(label)]),
  renamePlayer: ({ database, playerId, sharedPlayerId, label }) =>
    playerId && playerId !== sharedPlayerId && updatePlayer(database, playerId, { name: label }),
  setActive: ({ database, playerIds, value }) => setPlayersActive(database, playerIds, value % 2 === 0),
  deletePlayer: ({ database, playerId }) => playerId && deletePlayer(database, playerId),
  assignPlayer: ({ database, playerId, teamId = null }) => playerId && assignPlayers(database, [{ playerId, teamId }]),
  setRules: ({ database, groupId, playerIds, value }) =>
    playerIds.length > 1 && setRules(database, groupId, playerIds.slice(0, 3), value % 2 ? 'apart' : 'together'),
  addTeam: ({ database, groupId }) => addTeam(database, groupId),
  renameTeam: ({ database, teamId, label }) => teamId && updateTeam(database, teamId, { name: label }),
  deleteTeam: ({ database, teamId }) => teamId && deleteTeam(database, teamId),
  applyLineup: ({ database, groupId, playerIds, value }) => {
    const playerIdsByTeam = Array.from({ length: 1 + (value % 4) }, (): string[] => []);
    playerIds.forEach((id, index) => pickItem(playerIdsByTeam, value + index)?.push(id));
    return applyLineup(database, groupId, { playerIdsByTeam, teamNameStyle: value % 3 ? 'colours' : 'numbers' });
  },
  clearAssignments: ({ database, groupId }) => clearAssignments(database, groupId),
  addPoints: ({ database, teamId, value, label }) => teamId && addPoints(database, teamId, 1 + (value % 9), label),
  undoLastEntry: ({ database, teamId }) => teamId && undoLastEntry(database, teamId),
  resetPoints: ({ database, groupId }) => resetPoints(database, groupId),
  addPreset: ({ database, value }) =>
    addPreset(database, { mode: 'countdown', seconds: 1 + value, endSoundId: 'bell' }),
  setDefaultView: ({ database, userId, value }) => setDefaultView(database, userId, value % 2 ? 'list' : 'teams'),
} satisfies Record<string, (target: EditTarget) => unknown>;

type GroupEditKind = keyof typeof GROUP_EDITS;

export const GROUP_EDIT_KINDS = Object.keys(GROUP_EDITS) as GroupEditKind[];

export interface Edit {
  kind: GroupEditKind | 'restoreGroup' | 'purgeGroup';
  groupIndex: number;
  value: number;
}

/** Makes the edit through the app's repositories, and returns its undo action if it has one. */
export async function applyEdit(database: LocalDatabase, { kind, groupIndex, value }: Edit, context: EditContext) {
  if (kind === 'restoreGroup' || kind === 'purgeGroup') {
    const deletedGroup = pickItem(await listDeletedGroups(database), groupIndex);
    if (deletedGroup) await (kind === 'restoreGroup' ? restoreGroup : purgeGroup)(database, deletedGroup.id);
    return null;
  }

  const groupId = pickItem((await listGroups(database)).map((group) => group.id).sort(), groupIndex);
  if (!groupId) return null;
  const playerIds = (await listPlayers(database, groupId)).map((player) => player.id);
  const playerId = pickItem(playerIds, value);
  const teamId = pickItem(await listTeams(database, groupId), value)?.id;
  const result = await GROUP_EDITS[kind]({ ...context, database, value, groupId, playerIds, playerId, teamId });
  return typeof result === 'function' ? result : null;
}
