import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { PlannedTeam } from '@/lib/db/teams';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { formatNameList } from '@/lib/i18n';
import { radii, spacing } from '@/lib/theme/tokens';

const MAX_LISTED_NAMES = 30;

type Props = { team: PlannedTeam; playerIds: string[]; isLarge: boolean };

export function PreviewTeamCard({ team, playerIds, isLarge }: Props): ReactElement {
  const { players } = useGroupContent();
  const memberIds = new Set(playerIds);
  // In the alphabetical order of `players`, because the order of `playerIds` can reveal the ranking.
  const names = players.filter((player) => memberIds.has(player.id)).map((player) => player.name);
  return (
    <Card role="group" aria-label={team.name} style={styles.card}>
      <Icon name="shirt" size={isLarge ? 48 : 28} fill={team.colour} />
      <Fill>
        <Text variant="cardTitle" numberOfLines={2}>
          {team.name}
        </Text>
        <Text variant={isLarge ? 'body' : 'caption'} color="textSecondary">
          {formatNameList(names, MAX_LISTED_NAMES)}
        </Text>
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
