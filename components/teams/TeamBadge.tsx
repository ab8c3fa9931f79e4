import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { FittedTitle } from '@/components/ui/FittedTitle';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Score } from '@/components/ui/Score';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TeamWithPoints } from '@/lib/db/teams';
import { useAddPoints } from '@/lib/hooks/useOptimisticEdits';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { radii, spacing, typography } from '@/lib/theme/tokens';

import { PointButton } from './PointButton';

const WIDE_BADGE_WIDTH = 250;

type Props = { team: TeamWithPoints; memberCount: number; memberNames: string; isLeader: boolean; width: number };

export function TeamBadge({ team, memberCount, memberNames, isLeader, width }: Props): ReactElement {
  const addPoints = useAddPoints();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isWide = width / fontScale > WIDE_BADGE_WIDTH;
  const titleSize = typography[isWide || fontScale > 1 ? 'screenTitle' : 'cardTitle'].fontSize;
  const playerCountLabel = translateMessage('common.playerCount', { count: memberCount });
  const summary = [
    team.name,
    translateMessage('common.pointCount', { count: team.points }),
    isLeader && translateMessage('teams.leader'),
    playerCountLabel,
    memberNames,
  ];

  return (
    <View style={[styles.badge, { backgroundColor: team.colour }]}>
      <Touchable
        aria-label={summary.filter(Boolean).join(', ')}
        onPress={() => router.navigate(getGroupPath(team.groupId, `team/${team.id}`))}
        style={styles.summary}
      >
        <Row gap="xxs">
          <Fill>
            <FittedTitle
              text={team.name}
              maxWidth={width - spacing.xxl}
              maxHeight={titleSize * 2}
              maxFontSize={titleSize}
            />
          </Fill>
          {isLeader && <Icon name="trophy" color="onFill" />}
        </Row>
        <Text variant="captionStrong" color="onFill">
          {playerCountLabel}
        </Text>
        <Score
          key={team.id}
          value={team.points}
          color="onFill"
          maxWidth={width - 2 * spacing.sm}
          maxFontSize={Math.min(width * 0.46, windowHeight / 7)}
        />
        <Text
          variant={isWide ? 'body' : 'footnote'}
          color="onFill"
          numberOfLines={windowHeight < 600 ? 3 : 5}
          isCentered={isWide}
        >
          {memberNames}
        </Text>
      </Touchable>
      <Row>
        <PointButton
          icon="remove"
          accessibleLabel={translateMessage('points.removeOne', { team: team.name })}
          onPress={() => addPoints(team, -1)}
        />
        <PointButton
          icon="add"
          accessibleLabel={translateMessage('points.addOne', { team: team.name })}
          onPress={() => addPoints(team, 1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xs, borderRadius: radii.xl },
  summary: { flexGrow: 1 },
});
