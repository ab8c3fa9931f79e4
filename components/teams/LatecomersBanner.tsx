import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import { assignLatecomers } from '@/lib/generator/assignLatecomers';
import { useAction } from '@/lib/hooks/useAction';
import { useAssignments } from '@/lib/hooks/useAssignments';
import { useGenerationSettings } from '@/lib/hooks/useGenerationSettings';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { formatNameList, translateMessage } from '@/lib/i18n';
import { attachMembers, listUnassignedPlayers } from '@/lib/teams/members';

const MAX_ANNOUNCED_LATECOMERS = 3;

export function LatecomersBanner(): ReactElement | null {
  const { players, teams, rules } = useGroupContent();
  const { criteria } = useGenerationSettings().settings;
  const { commitAssignments } = useAssignments();
  const latecomers = listUnassignedPlayers(players).filter((player) => player.active);

  const assignment = useAction(() => {
    const activeMembers = attachMembers(teams, players).map((team) => team.members.filter((player) => player.active));
    const joinedTeams = assignLatecomers({ teams: activeMembers, latecomers, rules, criteria }).map(
      (index) => teams[index],
    );
    const messages = latecomers.map(({ name }, index) =>
      translateMessage('teams.latecomerAdded', { name, team: joinedTeams[index].name }),
    );
    return commitAssignments(
      latecomers.map(({ id }, index) => ({ playerId: id, teamId: joinedTeams[index].id })),
      formatNameList(messages, MAX_ANNOUNCED_LATECOMERS),
    );
  });

  if (latecomers.length === 0) return null;
  return (
    <Banner tone="info" message={translateMessage('teams.latecomers', { count: latecomers.length })}>
      <TextButton label={translateMessage('teams.addLatecomers')} onPress={assignment.run} />
    </Banner>
  );
}
