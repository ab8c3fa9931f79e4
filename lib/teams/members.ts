import groupBy from 'lodash/groupBy';

import type { Player } from '@/lib/api/types';
import type { PlayerAssignment } from '@/lib/db/players';
import type { TeamWithPoints } from '@/lib/db/teams';
import { translateMessage } from '@/lib/i18n';

type TeamWithMembers = TeamWithPoints & { members: Player[] };

/** Members keep the order of `players`. */
export function attachMembers(teams: TeamWithPoints[], players: Player[]): TeamWithMembers[] {
  const membersByTeamId = groupBy(players, 'teamId');
  return teams.map((team) => ({ ...team, members: membersByTeamId[team.id] ?? [] }));
}

/** Returns `players` as they will be after `assignments`. */
export function applyAssignments(players: Player[], assignments: PlayerAssignment[]): Player[] {
  const teamIdByPlayerId = new Map(assignments.map(({ playerId, teamId }) => [playerId, teamId]));
  return players.map((player) => {
    const teamId = teamIdByPlayerId.get(player.id);
    return teamId === undefined ? player : { ...player, teamId };
  });
}

export function listUnassignedPlayers(players: Player[]): Player[] {
  return players.filter((player) => player.teamId === null);
}

export function getTeamName(teams: TeamWithPoints[], teamId: string | null): string {
  return teams.find((team) => team.id === teamId)?.name ?? translateMessage('teams.unassigned');
}

/** Marks an inactive player: "Ann (away)". */
export function formatPlayerName({ name, active }: Player): string {
  return active ? name : translateMessage('players.awayName', { name });
}
