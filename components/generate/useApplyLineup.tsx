import { router } from 'expo-router';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { applyLineup, planTeams, type Lineup } from '@/lib/db/lineups';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { openSheet } from '@/store/useSheetStore';
import { showToast } from '@/store/useToastStore';

/** Returns a function that applies a line-up, after asking if that would remove teams that hold points. */
export function useApplyLineup(): (lineup: Lineup) => Promise<void> {
  const database = useDatabase();
  const { group, teams } = useGroupContent();

  async function commitLineup(lineup: Lineup): Promise<void> {
    const undo = await applyLineup(database, group.id, lineup);
    router.dismissTo(getGroupPath(group.id, 'teams'));
    showToast({ message: translateMessage('generate.applied', { count: lineup.playerIdsByTeam.length }), undo });
  }

  return async (lineup) => {
    const { playerIdsByTeam, teamNameStyle } = lineup;
    const plan = planTeams({
      groupId: group.id,
      existingTeams: teams,
      teamCount: playerIdsByTeam.length,
      teamNameStyle,
    });
    const removedTeamLabels = plan.removedTeams
      .filter((team) => team.hasEntries)
      .map((team) => `${team.name} (${translateMessage('common.pointCount', { count: team.points })})`);
    if (removedTeamLabels.length === 0) return commitLineup(lineup);

    openSheet(
      <ConfirmSheet
        title={translateMessage('generate.removeTeamsTitle')}
        message={translateMessage('generate.removeTeamsMessage', { teams: removedTeamLabels.join(', ') })}
        confirmLabel={translateMessage('generate.removeTeamsConfirm')}
        onConfirm={() => commitLineup(lineup)}
      />,
    );
  };
}
