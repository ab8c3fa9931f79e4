import { useState, type ReactElement } from 'react';

import { TeamRoute } from '@/components/teams/TeamRoute';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SelectionList } from '@/components/ui/SelectionList';
import type { Team } from '@/lib/api/types';
import { useAction } from '@/lib/hooks/useAction';
import { useAssignments } from '@/lib/hooks/useAssignments';
import { useGoBack } from '@/lib/hooks/useGoBack';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { formatPlayerName, getTeamName, listUnassignedPlayers } from '@/lib/teams/members';

export default function AddMembersScreen(): ReactElement {
  return (
    <TeamRoute>
      {(team) => (
        <>
          <Header title={translateMessage('teams.addMembers')} backIcon="close" />
          <MemberSelection team={team} />
        </>
      )}
    </TeamRoute>
  );
}

function MemberSelection({ team }: { team: Team }): ReactElement {
  const { players, teams } = useGroupContent();
  const { commitAssignments } = useAssignments();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const goBack = useGoBack();

  const otherTeamsPlayers = players.filter(({ teamId }) => teamId !== null && teamId !== team.id);
  const candidates = [...listUnassignedPlayers(players), ...otherTeamsPlayers].map((player) => ({
    id: player.id,
    name: formatPlayerName(player),
    description: getTeamName(teams, player.teamId),
  }));

  const submission = useAction(async () => {
    const assignments = [...selectedIds].map((playerId) => ({ playerId, teamId: team.id }));
    await commitAssignments(
      assignments,
      translateMessage('teams.membersAdded', { count: selectedIds.size, team: team.name }),
    );
    goBack();
  });

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={translateMessage('teams.noCandidatesTitle')}
        message={translateMessage('teams.noCandidatesMessage')}
        action={{ label: translateMessage('common.done'), onPress: goBack }}
      />
    );
  }
  return (
    <ScreenBody
      isNarrow
      footer={
        <ActionBar hint={selectedIds.size === 0 && translateMessage('teams.chooseMembers', { team: team.name })}>
          <Button
            label={translateMessage('teams.addMembers')}
            disabled={selectedIds.size === 0}
            onPress={submission.run}
          />
        </ActionBar>
      }
    >
      <SelectionList items={candidates} selectedIds={selectedIds} onChange={setSelectedIds} />
    </ScreenBody>
  );
}
