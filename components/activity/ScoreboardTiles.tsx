import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FittedTitle } from '@/components/ui/FittedTitle';
import { Icon } from '@/components/ui/Icon';
import { Numerals } from '@/components/ui/Numerals';
import { Fill } from '@/components/ui/Row';
import { Score } from '@/components/ui/Score';
import { TILE_GAP, calculateScoreboardGrid, type ScoreboardGrid } from '@/lib/activity/scoreboardGrid';
import type { TeamWithPoints } from '@/lib/db/teams';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { translateMessage } from '@/lib/i18n';
import { describeStanding, getStanding, type Standing } from '@/lib/teams/ranking';
import { durations, radii, spacing } from '@/lib/theme/tokens';

export function ScoreboardTiles({ teams }: { teams: TeamWithPoints[] }): ReactElement {
  const { width, height, onLayout } = useMeasuredSize();
  const grid = calculateScoreboardGrid(teams.length, width, height);
  return (
    <ScrollView
      tabIndex={0}
      onLayout={onLayout}
      style={styles.board}
      contentContainerStyle={{ height: grid.contentHeight }}
      alwaysBounceVertical={false}
    >
      {/* Keyed by size too, so that tiles slide when ranks change but not when the board is measured or rotated. */}
      {orderBy(teams, 'points', 'desc').map((team, index) => (
        <ScoreboardTile
          key={`${team.id} ${width}`}
          team={team}
          index={index}
          grid={grid}
          standing={getStanding(team, teams)}
        />
      ))}
    </ScrollView>
  );
}

type TileProps = { team: TeamWithPoints; index: number; grid: ScoreboardGrid; standing: Standing };

function ScoreboardTile({
  team,
  index,
  grid: { columnCount, tileWidth, tileHeight },
  standing,
}: TileProps): ReactElement {
  const x = (index % columnCount) * (tileWidth + TILE_GAP);
  const y = Math.floor(index / columnCount) * (tileHeight + TILE_GAP);
  const animatedStyle = useAnimatedStyle(() => {
    const timing = { duration: 2 * durations.scoreChange, easing: Easing.inOut(Easing.cubic) };
    return { transform: [{ translateX: withTiming(x, timing) }, { translateY: withTiming(y, timing) }] };
  });

  const titleSize = Math.max(15, Math.min(tileWidth / 8, tileHeight / 6));
  const padding = titleSize / 2.4;
  const innerWidth = tileWidth - 2 * padding;
  const rankText = `${standing.isTied ? '=' : ''}${standing.rank}`;
  const label = [
    team.name,
    translateMessage('common.pointCount', { count: team.points }),
    describeStanding(standing),
  ].join(', ');
  const frameStyle = {
    width: tileWidth,
    height: tileHeight,
    paddingHorizontal: padding,
    paddingVertical: padding / 2,
    borderRadius: Math.min(radii.xl, 2 * padding),
    backgroundColor: team.colour,
  };

  return (
    <Animated.View accessible role="group" aria-label={label} style={[styles.tile, frameStyle, animatedStyle]}>
      <View style={[styles.titleRow, { gap: padding / 2 }]}>
        <Fill>
          <FittedTitle
            text={team.name}
            maxWidth={innerWidth - 2 * titleSize}
            maxHeight={titleSize * 2}
            maxFontSize={titleSize}
          />
        </Fill>
        {standing.isLeader && <Icon name="trophy" size={titleSize * 0.8} color="onFill" />}
        <Numerals text={rankText} color="onFill" maxWidth={Infinity} maxFontSize={titleSize * 0.8} />
      </View>
      <Fill style={styles.score}>
        <Score
          value={team.points}
          color="onFill"
          maxWidth={innerWidth}
          maxFontSize={Math.min(tileHeight - 2.4 * titleSize, tileWidth * 0.7)}
        />
      </Fill>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  board: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.md },
  tile: { position: 'absolute', overflow: 'hidden' },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  score: { justifyContent: 'center' },
});
