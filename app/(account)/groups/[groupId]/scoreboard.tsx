import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScoreboardTiles } from '@/components/activity/ScoreboardTiles';
import { TimerBanner } from '@/components/activity/TimerBanner';
import { buildGoToTabAction } from '@/components/groups/navigationActions';
import { SyncButton } from '@/components/sync/SyncButton';
import { PlayerTeamList } from '@/components/teams/PlayerTeamList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';

const views = ['scores', 'players'] as const;

export default function ScoreboardScreen(): ReactElement {
  const { group, teams } = useGroupContent();
  const { width, height } = useWindowDimensions();
  const [view, setView] = useState<(typeof views)[number]>('scores');

  return (
    <Screen hidesBanner>
      <KeepAwake />
      <TimerBanner fontSize={Math.min(width, height) / 10} />
      <Header
        title={group.name}
        backIcon="close"
        actions={<SyncButton />}
        switcher={
          <SegmentedControl
            label={translateMessage('scoreboard.title')}
            options={views}
            value={view}
            getOptionLabel={(option) => translateMessage(`scoreboard.views.${option}`)}
            onChange={setView}
          />
        }
      />
      <ScreenBody>
        {view === 'players' && <PlayerTeamList />}
        {view === 'scores' && teams.length > 0 && <ScoreboardTiles teams={teams} />}
        {view === 'scores' && teams.length === 0 && (
          <EmptyState
            icon="podium-outline"
            title={translateMessage('teams.emptyTitle')}
            message={translateMessage('picker.emptyMessages.team')}
            action={buildGoToTabAction(group.id, 'teams')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
