import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Score } from '@/components/ui/Score';
import { ContentWidthContext } from '@/components/ui/ScreenBody';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { TeamWithPoints } from '@/lib/db/teams';
import { validateOptionalText } from '@/lib/forms';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useAddPoints } from '@/lib/hooks/useOptimisticEdits';
import { translateMessage } from '@/lib/i18n';
import { MAX_REASON_LENGTH } from '@/lib/limits';
import { describeStanding, getStanding } from '@/lib/teams/ranking';
import { radii, spacing } from '@/lib/theme/tokens';
import { openSheet } from '@/store/useSheetStore';

import { CustomPointsSheet } from './CustomPointsSheet';
import { PointButton } from './PointButton';

export function TeamScoreCard({ team }: { team: TeamWithPoints }): ReactElement {
  const { teams } = useGroupContent();
  const addPoints = useAddPoints();
  const contentWidth = useContext(ContentWidthContext);
  const { height: windowHeight } = useWindowDimensions();
  const [reason, setReason] = useState('');
  const reasonError = validateOptionalText(reason, MAX_REASON_LENGTH);

  const standing = describeStanding(getStanding(team, teams));
  const scoreLabel = `${translateMessage('common.pointCount', { count: team.points })}, ${standing}`;
  useAnnouncement(scoreLabel);

  async function submitPoints(delta: number, entryReason: string): Promise<void> {
    if (validateOptionalText(entryReason, MAX_REASON_LENGTH)) return;
    await addPoints(team, delta, entryReason);
    setReason('');
  }

  return (
    <>
      <View style={[styles.card, { backgroundColor: team.colour }]}>
        <View accessible role="status" aria-label={scoreLabel}>
          <Score
            value={team.points}
            color="onFill"
            maxWidth={contentWidth - 2 * (spacing.screenMargin + spacing.md)}
            maxFontSize={Math.min(124, windowHeight / 5)}
          />
          <Text variant="bodyStrong" color="onFill" isCentered>
            {translateMessage('points.unit', { count: team.points })} · {standing}
          </Text>
        </View>
        <Row>
          <PointButton
            label="−1"
            accessibleLabel={translateMessage('points.removeOne', { team: team.name })}
            onPress={() => submitPoints(-1, reason)}
          />
          <PointButton
            label={translateMessage('points.custom')}
            accessibleLabel={translateMessage('points.customTitle')}
            onPress={() => openSheet(<CustomPointsSheet initialReason={reason} onSubmit={submitPoints} />)}
          />
          <PointButton
            isPrimary
            label="+1"
            accessibleLabel={translateMessage('points.addOne', { team: team.name })}
            onPress={() => submitPoints(1, reason)}
          />
        </Row>
      </View>
      <TextField
        label={translateMessage('points.nextReason')}
        placeholder={translateMessage('points.reasonPlaceholder')}
        value={reason}
        onChangeText={setReason}
        error={reasonError}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md, borderRadius: radii.xl },
});
