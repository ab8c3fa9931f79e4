import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Fill } from '@/components/ui/Row';
import { SwitchIndicator } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Player } from '@/lib/api/types';
import { useTogglePlayerActive } from '@/lib/hooks/useOptimisticEdits';
import { translateMessage } from '@/lib/i18n';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';
import { openSheet } from '@/store/useSheetStore';

import { PlayerDetails, describePlayerDetails } from './PlayerDetails';
import { PlayerSheet } from './PlayerSheet';

function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name.split(' ').map(([firstCharacter]) => firstCharacter);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

export function PlayerRow({ player, showsDetails }: { player: Player; showsDetails: boolean }): ReactElement {
  const styles = useStyles();
  const toggleActive = useTogglePlayerActive();
  const { name, active } = player;
  const editLabel = translateMessage('players.editNamed', { name });

  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={showsDetails ? `${editLabel}, ${describePlayerDetails(player)}` : editLabel}
        onPress={() => openSheet(<PlayerSheet groupId={player.groupId} player={player} />)}
        style={styles.summary}
      >
        <View style={styles.avatar}>
          <Text variant="captionStrong" allowFontScaling={false}>
            {getInitials(name)}
          </Text>
        </View>
        <Fill>
          <Text variant="bodyStrong" color={active ? 'text' : 'textSecondary'} numberOfLines={2}>
            {name}
          </Text>
          {showsDetails && <PlayerDetails gender={player.gender} strength={player.strength} />}
        </Fill>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={translateMessage('players.activeToggle', { name })}
        aria-checked={active}
        onPress={() => toggleActive(player)}
        style={styles.switch}
      >
        {/* Keyed, so that a recycled row does not animate from the previous player's state. */}
        <SwitchIndicator key={player.id} isOn={active} />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexGrow: 1, flexDirection: 'row', minHeight: 58, borderRadius: radii.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.surfaceRaised,
  },
  switch: { justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
