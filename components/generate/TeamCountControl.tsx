import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Fill, Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { calculateTeamCount, calculateTeamSizes, type TeamCountError } from '@/lib/generator/teamCount';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useGenerationSettings } from '@/lib/hooks/useGenerationSettings';
import type { TeamPreview } from '@/lib/hooks/useTeamPreview';
import { translateMessage } from '@/lib/i18n';
import { MAX_TEAM_COUNT } from '@/lib/limits';
import { typography } from '@/lib/theme/tokens';

const modes = ['teamCount', 'playersPerTeam'] as const;

type TeamSizes = ReturnType<typeof calculateTeamSizes>;

/** With `allowUnevenSizes`, only the generated teams tell their sizes. */
function countTeamSizes({ playerIdsByTeam }: TeamPreview): TeamSizes {
  const sizes = Object.entries(countBy(playerIdsByTeam, 'length')).map(([size, teamCount]) => ({
    size: Number(size),
    teamCount,
  }));
  return orderBy(sizes, 'size', 'desc');
}

function describeTeamSizes(sizes: TeamSizes): string {
  return sizes.map(({ size, teamCount }) => translateMessage('generate.sizes', { count: teamCount, size })).join(', ');
}

type Props = { activePlayerCount: number; error: TeamCountError | null; preview: TeamPreview | null };

export function TeamCountControl({ activePlayerCount, error, preview }: Props): ReactElement {
  const { settings, updateSettings } = useGenerationSettings();
  const { mode } = settings;
  // A cleared field is a step in typing a number, so it is not remembered.
  const [isCleared, setIsCleared] = useState(false);
  const value = settings[mode];
  function setValue(nextValue: number): void {
    setIsCleared(Number.isNaN(nextValue));
    if (!Number.isNaN(nextValue)) updateSettings({ [mode]: nextValue });
  }
  const sizes = preview
    ? countTeamSizes(preview)
    : calculateTeamSizes(activePlayerCount, calculateTeamCount(settings, activePlayerCount));
  const outcome = error
    ? translateMessage(`generate.errors.${error}`, { max: MAX_TEAM_COUNT, active: activePlayerCount })
    : describeTeamSizes(sizes);
  useAnnouncement(outcome);

  return (
    <>
      <SegmentedControl
        label={translateMessage('generate.modeLabel')}
        options={modes}
        value={mode}
        getOptionLabel={(option) => translateMessage(`generate.modes.${option}`)}
        onChange={(option) => updateSettings({ mode: option })}
      />
      <Card isPadded>
        <Row gap="xxs">
          <IconButton
            isFilled
            icon="remove"
            label={translateMessage('generate.decrease')}
            disabled={value <= 1}
            onPress={() => setValue(value - 1)}
          />
          <Fill>
            <Input
              aria-label={translateMessage(`generate.modes.${mode}`)}
              value={isCleared ? '' : String(value)}
              onChangeText={(text) => setValue(parseInt(text.replace(/\D/g, ''), 10))}
              onBlur={() => setIsCleared(false)}
              inputMode="numeric"
              returnKeyType="done"
              maxLength={4}
              selectTextOnFocus
              allowFontScaling={false}
              style={styles.input}
            />
            {!error && (
              <Text variant="caption" color="textSecondary" isCentered>
                {outcome}
              </Text>
            )}
          </Fill>
          <IconButton
            isFilled
            icon="add"
            label={translateMessage('generate.increase')}
            onPress={() => setValue(value + 1)}
          />
        </Row>
      </Card>
      {error && <Banner tone="error" message={outcome} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    fontFamily: typography.score.fontFamily,
    fontSize: 46,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
