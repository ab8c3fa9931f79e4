import difference from 'lodash/difference';

import type { CompatibilityRule, Player } from '@/lib/api/types';
import { assignPlayers, type PlayerAssignment } from '@/lib/db/players';
import { findViolatedRules } from '@/lib/generator/rules';
import { translate } from '@/lib/i18n';
import { getTeamName } from '@/lib/teams/members';
import { showToast } from '@/store/useToastStore';

import { useDatabase } from './useAccount';
import { useGroupContent } from './useGroupContent';

type AssignmentActions = {
  /** Shows `message` with Undo, and says so if the assignments break rules that were kept before. */
  commitAssignments: (assignments: PlayerAssignment[], message: string) => Promise<void>;
  movePlayer: (player: Player, teamId: string | null) => Promise<void>;
  swapPlayers: (first: Player, second: Player) => Promise<void>;
};

function findViolationsAfter(
  assignments: PlayerAssignment[],
  players: Player[],
  rules: CompatibilityRule[],
): CompatibilityRule[] {
  const assignedTeamIds = new Map(assignments.map(({ playerId, teamId }) => [playerId, teamId]));
  const teamIdByPlayerId = new Map<string, string>();
  for (const player of players) {
    const teamId = assignedTeamIds.has(player.id) ? assignedTeamIds.get(player.id) : player.teamId;
    if (teamId) teamIdByPlayerId.set(player.id, teamId);
  }
  return findViolatedRules(rules, teamIdByPlayerId);
}

export function useAssignments(): AssignmentActions {
  const database = useDatabase();
  const { players, teams, rules } = useGroupContent();

  async function commitAssignments(assignments: PlayerAssignment[], message: string): Promise<void> {
    const brokenRules = difference(
      findViolationsAfter(assignments, players, rules),
      findViolationsAfter([], players, rules),
    );
    const undo = await assignPlayers(database, assignments);
    // The pair is not named, because pupils may be looking at the screen.
    if (brokenRules.length > 0)
      showToast({
        message: translate('teams.brokenRules', { message, count: brokenRules.length }),
        tone: 'warning',
        undo,
      });
    else showToast({ message, undo });
  }

  function movePlayer({ id, name }: Player, teamId: string | null): Promise<void> {
    return commitAssignments(
      [{ playerId: id, teamId }],
      translate('teams.moved', { name, team: getTeamName(teams, teamId) }),
    );
  }

  function swapPlayers(first: Player, second: Player): Promise<void> {
    const assignments = [
      { playerId: first.id, teamId: second.teamId },
      { playerId: second.id, teamId: first.teamId },
    ];
    return commitAssignments(assignments, translate('teams.swapped', { first: first.name, second: second.name }));
  }

  return { commitAssignments, movePlayer, swapPlayers };
}
