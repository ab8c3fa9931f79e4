import { router, useLocalSearchParams } from 'expo-router';
import keyBy from 'lodash/keyBy';
import type { ReactElement } from 'react';

import { PickerBody } from '@/components/activity/PickerBody';
import { buildGoToTabAction } from '@/components/groups/navigationActions';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Candidate } from '@/lib/activity/spin';
import type { Player, Team } from '@/lib/api/types';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';

const pickerKinds = ['team', 'player'] as const;

function listPlayerCandidates(players: Player[], teams: Team[]): Candidate[] {
  const teamsById = keyBy(teams, 'id');
  return players
    .filter((player) => player.active)
    .map(({ id, name, teamId }) => {
      const team = teamId ? teamsById[teamId] : undefined;
      return { id, name, colour: team?.colour, caption: team?.name };
    });
}

export default function PickerScreen(): ReactElement {
  const { group, players, teams } = useGroupContent();
  const kind = useLocalSearchParams().kind === 'team' ? 'team' : 'player';
  const candidates = kind === 'team' ? teams : listPlayerCandidates(players, teams);

  return (
    <Screen>
      <Header
        title={translateMessage(`picker.titles.${kind}`)}
        backIcon="close"
        switcher={
          <SegmentedControl
            label={translateMessage('picker.kindLabel')}
            options={pickerKinds}
            value={kind}
            getOptionLabel={(option) => translateMessage(`picker.kinds.${option}`)}
            onChange={(option) => router.setParams({ kind: option })}
          />
        }
      />
      {candidates.length > 0 ? (
        <PickerBody key={kind} groupId={group.id} candidates={candidates} />
      ) : (
        <EmptyState
          icon="dice-outline"
          title={translateMessage(`picker.emptyTitles.${kind}`)}
          message={translateMessage(`picker.emptyMessages.${kind}`)}
          action={buildGoToTabAction(group.id, `${kind}s`)}
        />
      )}
    </Screen>
  );
}
