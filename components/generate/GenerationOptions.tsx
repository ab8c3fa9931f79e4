import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import type { TeamNameStyle } from '@/lib/api/types';
import { useGenerationSettings } from '@/lib/hooks/useGenerationSettings';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { spacing } from '@/lib/theme/tokens';

const criterionNames = ['balanceGender', 'respectCompatibility', 'balanceStrength', 'avoidRepeatedPairs'] as const;
const nameStyles: TeamNameStyle[] = ['colours', 'numbers'];

type Props = {
  activePlayerCount: number;
  teamNameStyle: TeamNameStyle;
  onChangeNameStyle: (style: TeamNameStyle) => void;
};

export function GenerationOptions({ activePlayerCount, teamNameStyle, onChangeNameStyle }: Props): ReactElement {
  const { group, players } = useGroupContent();
  const { settings, updateSettings } = useGenerationSettings();
  const { criteria } = settings;
  return (
    <Card>
      <LinkRow
        label={translateMessage('attendance.title')}
        value={translateMessage('attendance.playing', { active: activePlayerCount, total: players.length })}
        onPress={() => router.navigate(getGroupPath(group.id, 'attendance'))}
      />
      {criterionNames.map((name) => (
        <SwitchRow
          key={name}
          label={translateMessage(`generate.criteria.${name}`)}
          isOn={criteria[name]}
          onChange={(isOn) => updateSettings({ criteria: { ...criteria, [name]: isOn } })}
        />
      ))}
      <Row gap="xxs" wraps style={styles.nameStyleRow}>
        <Text>{translateMessage('generate.nameStyle')}</Text>
        <View style={styles.nameStyleControl}>
          <SegmentedControl
            label={translateMessage('generate.nameStyle')}
            options={nameStyles}
            value={teamNameStyle}
            getOptionLabel={(option) => translateMessage(`generate.nameStyles.${option}`)}
            onChange={onChangeNameStyle}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  nameStyleRow: {
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  nameStyleControl: { minWidth: '56%' },
});
