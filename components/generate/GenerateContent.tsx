import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GridList } from '@/components/ui/GridList';
import { Fill } from '@/components/ui/Row';
import { ContentWidthContext } from '@/components/ui/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Skeleton';
import type { TeamNameStyle } from '@/lib/api/types';
import { planTeams } from '@/lib/db/lineups';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import type { TeamPreview } from '@/lib/hooks/useTeamPreview';
import { translateMessage } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';

import { PreviewSummary } from './PreviewSummary';
import { PreviewTeamCard } from './PreviewTeamCard';

const SETTINGS_PANE_WIDTH = 380;
/** Measured against the whole screen, of which the settings pane takes a part. */
const MIN_WIDTH_PER_PREVIEW_COLUMN = 480;

type Props = {
  preview: TeamPreview | null;
  isComputing: boolean;
  teamNameStyle: TeamNameStyle;
  /** The settings: above the preview on a phone, beside it on a tablet. */
  children: ReactNode;
};

export function GenerateContent({ preview, isComputing, teamNameStyle, children }: Props): ReactElement {
  const { group, teams: existingTeams } = useGroupContent();
  const hasTwoPanes = useContext(ContentWidthContext) >= 2 * SETTINGS_PANE_WIDTH;
  const playerIdsByTeam = preview?.playerIdsByTeam ?? [];
  const { teams } = planTeams({ groupId: group.id, existingTeams, teamCount: playerIdsByTeam.length, teamNameStyle });
  const settings = <View style={styles.settings}>{children}</View>;

  return (
    <Fill style={styles.panes}>
      {hasTwoPanes && (
        <ScrollView style={styles.settingsPane} keyboardShouldPersistTaps="handled">
          {settings}
        </ScrollView>
      )}
      <Fill>
        <GridList
          items={teams}
          minColumnWidth={hasTwoPanes ? MIN_WIDTH_PER_PREVIEW_COLUMN : undefined}
          header={
            <>
              {!hasTwoPanes && settings}
              {(preview || isComputing) && <SectionHeader title={translateMessage('generate.preview')} />}
              {preview && <PreviewSummary {...preview} />}
              {isComputing && <Spinner message={translateMessage('generate.computing')} />}
            </>
          }
          renderItem={(team, index) => (
            <PreviewTeamCard team={team} playerIds={playerIdsByTeam[index]} isLarge={hasTwoPanes} />
          )}
        />
      </Fill>
    </Fill>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  settingsPane: { flexGrow: 0, width: SETTINGS_PANE_WIDTH, marginLeft: spacing.screenMargin },
  settings: { gap: spacing.xs },
});
