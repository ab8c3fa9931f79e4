import keyBy from 'lodash/keyBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GridList } from '@/components/ui/GridList';
import { Fill } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Player, Team } from '@/lib/api/types';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { formatPlayerName } from '@/lib/teams/members';
import { usePalette } from '@/lib/theme/theme';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

const MAX_SHORT_NAME_LENGTH = 10;

type Props = {
  /** Omitted on the scoreboard, where the list is read-only and set larger. */
  onPressPlayer?: (player: Player) => void;
};

/** Every player, alphabetically, with their team. */
export function PlayerTeamList({ onPressPlayer }: Props): ReactElement {
  const { players, teams } = useGroupContent();
  const teamsById = keyBy(teams, 'id');
  if (players.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={translateMessage('players.emptyTitle')}
        message={translateMessage('players.emptyMessage')}
      />
    );
  }
  return (
    <GridList
      items={players}
      minColumnWidth={270}
      renderItem={(player) => (
        <PlayerTeamRow
          player={player}
          team={player.teamId ? teamsById[player.teamId] : undefined}
          onPressPlayer={onPressPlayer}
        />
      )}
    />
  );
}

function PlayerTeamRow({ player, team, onPressPlayer }: Props & { player: Player; team?: Team }): ReactElement {
  const palette = usePalette();
  const playerName = formatPlayerName(player);
  const teamName = team?.name ?? translateMessage('teams.unassigned');
  const containerProps = { 'aria-label': `${playerName}, ${teamName}`, style: styles.container };

  const card = (
    <Card style={styles.card}>
      <Fill>
        <Text
          variant={onPressPlayer ? 'bodyStrong' : 'cardTitle'}
          color={player.active ? 'text' : 'textSecondary'}
          numberOfLines={2}
        >
          {playerName}
        </Text>
      </Fill>
      <View style={[styles.team, { backgroundColor: team?.colour ?? palette.surfaceRaised }]}>
        <Text
          variant={teamName.length > MAX_SHORT_NAME_LENGTH ? 'captionStrong' : 'button'}
          color={team ? 'onFill' : 'textSecondary'}
          isCentered
          numberOfLines={2}
        >
          {teamName}
        </Text>
      </View>
    </Card>
  );

  if (!onPressPlayer)
    return (
      <View accessible role="group" {...containerProps}>
        {card}
      </View>
    );
  return (
    <Touchable onPress={() => onPressPlayer(player)} {...containerProps}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
  },
  team: {
    minWidth: 84,
    maxWidth: '45%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
  },
});
