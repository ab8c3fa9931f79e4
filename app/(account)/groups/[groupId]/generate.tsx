import { useState, type ReactElement } from 'react';

import { GenerateContent } from '@/components/generate/GenerateContent';
import { GenerationOptions } from '@/components/generate/GenerationOptions';
import { TeamCountControl } from '@/components/generate/TeamCountControl';
import { useApplyLineup } from '@/components/generate/useApplyLineup';
import { buildGoToTabAction } from '@/components/groups/navigationActions';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { calculateTeamCount, validateTeamCount } from '@/lib/generator/teamCount';
import { useAction } from '@/lib/hooks/useAction';
import { useGenerationSettings } from '@/lib/hooks/useGenerationSettings';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useTeamPreview } from '@/lib/hooks/useTeamPreview';
import { translateMessage } from '@/lib/i18n';

export default function GenerateScreen(): ReactElement {
  const { group, players, rules } = useGroupContent();
  const { settings } = useGenerationSettings();
  const [teamNameStyle, setTeamNameStyle] = useState(group.teamNameStyle);
  const applyLineup = useApplyLineup();

  const activePlayers = players.filter((player) => player.active);
  const teamCount = calculateTeamCount(settings, activePlayers.length);
  const error = validateTeamCount(teamCount, activePlayers.length);
  const { preview, isCurrent, shuffleTeams } = useTeamPreview(activePlayers, rules, error ? null : teamCount, settings);
  const currentPreview = isCurrent ? preview : null;

  const applyAction = useAction(
    () => currentPreview && applyLineup({ playerIdsByTeam: currentPreview.playerIdsByTeam, teamNameStyle }),
  );

  return (
    <Screen>
      <Header title={translateMessage('generate.title')} backIcon="close" />
      {players.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={translateMessage('players.emptyTitle')}
          message={translateMessage('players.emptyMessage')}
          action={buildGoToTabAction(group.id, 'players')}
        />
      ) : (
        <ScreenBody
          footer={
            <ActionBar hint={error && translateMessage('generate.fixSettings')}>
              <Button
                variant="secondary"
                icon="shuffle"
                label={translateMessage('generate.shuffle')}
                disabled={error !== null}
                onPress={shuffleTeams}
              />
              <Button
                label={translateMessage('generate.apply')}
                disabled={!preview}
                isBusy={applyAction.isRunning}
                onPress={applyAction.run}
              />
            </ActionBar>
          }
        >
          <GenerateContent preview={preview} isComputing={!preview && !error} teamNameStyle={teamNameStyle}>
            <TeamCountControl activePlayerCount={activePlayers.length} error={error} preview={currentPreview} />
            <GenerationOptions
              activePlayerCount={activePlayers.length}
              teamNameStyle={teamNameStyle}
              onChangeNameStyle={setTeamNameStyle}
            />
          </GenerateContent>
        </ScreenBody>
      )}
    </Screen>
  );
}
