import difference from 'lodash/difference';

import type { CompatibilityRule, Player } from '@/lib/api/types';
import type { PlayerAssignment } from '@/lib/db/players';
import { findViolatedRules } from '@/lib/generator/rules';
import { translateMessage } from '@/lib/i18n';
import { applyAssignments, getTeamName } from '@/lib/teams/members';
import { showToast } from '@/store/useToastStore';

import { useGroupContent } from './useGroupContent';
import { useAssignPlayers } from './useOptimisticEdits';

type AssignmentActions = {
  /** Shows `message` with Undo, and says so if the assignments break rules that were kept before. */
  commitAssignments: (assignments: PlayerAssignment[], message: string) => Promise<void>;
  movePlayer: (player: Player, teamId: string | null) => Promise<void>;
  swapPlayers: (first: Player, second: Player) => Promise<void>;
};

function findViolations(players: Player[], rules: CompatibilityRule[]): CompatibilityRule[] {
  return findViolatedRules(rules, new Map(players.flatMap(({ id, teamId }) => (teamId ? [[id, teamId]] : []))));
}

export function useAssignments(): AssignmentActions {
  const { group, players, teams, rules } = useGroupContent();
  const assignPlayers = useAssignPlayers(group.id);

  async function commitAssignments(assignments: PlayerAssignment[], message: string): Promise<void> {
    const undo = await assignPlayers(assignments);
    const violatedRules = difference(
      findViolations(applyAssignments(players, assignments), rules),
      findViolations(players, rules),
    );
    // The pair is not named, because pupils may be looking at the screen.
    if (violatedRules.length > 0)
      showToast({
        message: translateMessage('teams.brokenRules', { message, count: violatedRules.length }),
        tone: 'warning',
        undo,
      });
    else showToast({ message, undo });
  }

  function movePlayer({ id, name }: Player, teamId: string | null): Promise<void> {
    return commitAssignments(
      [{ playerId: id, teamId }],
      translateMessage('teams.moved', { name, team: getTeamName(teams, teamId) }),
    );
  }

  function swapPlayers(first: Player, second: Player): Promise<void> {
    const assignments = [
      { playerId: first.id, teamId: second.teamId },
      { playerId: second.id, teamId: first.teamId },
    ];
    return commitAssignments(
      assignments,
      translateMessage('teams.swapped', { first: first.name, second: second.name }),
    );
  }

  return { commitAssignments, movePlayer, swapPlayers };
}
