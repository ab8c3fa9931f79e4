import range from 'lodash/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Player } from '@/lib/api/types';
import { translateMessage } from '@/lib/i18n';
import { MAX_STRENGTH, MIN_STRENGTH } from '@/lib/limits';
import { createThemedStyles } from '@/lib/theme/theme';

export const strengthLevels = range(MIN_STRENGTH, MAX_STRENGTH + 1);

type Props = Pick<Player, 'gender' | 'strength'>;

export function describePlayerDetails({ gender, strength }: Props): string {
  const strengthLabel = translateMessage('players.strengthValue', { strength });
  return gender === 'unset' ? strengthLabel : `${translateMessage(`genders.${gender}`)}, ${strengthLabel}`;
}

export function PlayerDetails({ gender, strength }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      {gender !== 'unset' && (
        <Text variant="caption" color="textSecondary">
          {translateMessage(`genders.${gender}`)}
        </Text>
      )}
      <View style={styles.bars}>
        {strengthLevels.map((level) => (
          <View key={level} style={[styles.bar, level <= strength && styles.filledBar, { height: 4 + 2 * level }]} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" style={styles.strength}>
        {strength}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1, backgroundColor: palette.control },
  filledBar: { backgroundColor: palette.accentText },
  strength: { fontVariant: ['tabular-nums'] },
}));
