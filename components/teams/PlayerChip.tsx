import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { Player } from '@/lib/api/types';
import { translateMessage } from '@/lib/i18n';
import { formatPlayerName } from '@/lib/teams/members';

type Props = { player: Player; onPress: (player: Player) => void; style?: StyleProp<ViewStyle> };

export function PlayerChip({ player, onPress, style }: Props): ReactElement {
  return (
    <Chip
      label={formatPlayerName(player)}
      isMuted={!player.active}
      accessibilityHint={translateMessage('teams.chipHint')}
      onPress={() => onPress(player)}
      style={style}
    />
  );
}
