import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { TeamBoard } from '@/components/board/TeamBoard';
import { UnassignedDropZone } from '@/components/board/UnassignedDropZone';
import type { DropZoneState } from '@/components/board/useChipDrag';
import { LatecomersBanner } from '@/components/teams/LatecomersBanner';
import { PlayerTeamList } from '@/components/teams/PlayerTeamList';
import { TeamBadges } from '@/components/teams/TeamBadges';
import { TeamsActionBar } from '@/components/teams/TeamsActionBar';
import { TeamViewSwitcher } from '@/components/teams/TeamViewSwitcher';
import { usePlayerMenu } from '@/components/teams/usePlayerMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ShirtsIllustration } from '@/components/ui/ShirtsIllustration';
import type { TeamView } from '@/lib/api/types';
import { useDefaultView } from '@/lib/hooks/useDatabaseQueries';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { spacing } from '@/lib/theme/tokens';

export default function TeamsTab(): ReactElement {
  const { group, teams } = useGroupContent();
  const defaultView = useDefaultView();
  const [selectedView, setSelectedView] = useState<TeamView>();
  // Deferred, so that the switcher responds before the new view has rendered.
  const view = useDeferredValue(selectedView ?? defaultView);
  const dropZoneState = useSharedValue<DropZoneState>('hidden');
  const openPlayerMenu = usePlayerMenu();

  return (
    <ScreenBody footer={<TeamsActionBar overlay={view === 'teams' && <UnassignedDropZone state={dropZoneState} />} />}>
      {teams.length === 0 ? (
        <EmptyState
          illustration={<ShirtsIllustration />}
          title={translateMessage('teams.emptyTitle')}
          message={translateMessage('teams.emptyMessage')}
        />
      ) : (
        <>
          <View style={styles.controls}>
            <Row>
              <Fill>
                <TeamViewSwitcher view={selectedView ?? defaultView} onChange={setSelectedView} />
              </Fill>
              <IconButton
                isFilled
                icon="podium-outline"
                label={translateMessage('scoreboard.title')}
                onPress={() => router.navigate(getGroupPath(group.id, 'scoreboard'))}
              />
            </Row>
            <LatecomersBanner />
          </View>
          {view === 'badges' && <TeamBadges />}
          {view === 'teams' && <TeamBoard dropZoneState={dropZoneState} onPressPlayer={openPlayerMenu} />}
          {view === 'list' && <PlayerTeamList onPressPlayer={openPlayerMenu} />}
        </>
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
});
