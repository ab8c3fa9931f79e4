import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import type { GroupSummary } from '@/lib/db/groups';
import { formatNumber, translateMessage } from '@/lib/i18n';
import { formatRelativeTime } from '@/lib/i18n/dates';
import { getGroupPath } from '@/lib/routes';
import { iconSizes, sizes, spacing } from '@/lib/theme/tokens';
import { openSheet } from '@/store/useSheetStore';

import { TeamColourStrip } from './TeamColourStrip';
import { useGroupActions } from './useGroupActions';

export function GroupCard({ group, currentTime }: { group: GroupSummary; currentTime: number }): ReactElement {
  const { listMenuItems } = useGroupActions();
  const { id, name, playerCount, teamCount } = group;
  const lastChange = formatRelativeTime(new Date(group.lastChangedAt), new Date(currentTime));
  const summary = [
    name,
    translateMessage('common.playerCount', { count: playerCount }),
    translateMessage('common.teamCount', { count: teamCount }),
    lastChange,
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={summary.join(', ')}
        onPress={() => router.navigate(getGroupPath(id, teamCount > 0 ? 'teams' : 'players'))}
        style={styles.summary}
      >
        <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Row wraps>
          <Count
            icon="people-outline"
            value={playerCount}
            unit={translateMessage('groups.playerUnit', { count: playerCount })}
          />
          <Count
            icon="shirt-outline"
            value={teamCount}
            unit={translateMessage('groups.teamUnit', { count: teamCount })}
          />
          <Text variant="caption" color="textSecondary" style={styles.lastChange}>
            {lastChange}
          </Text>
        </Row>
      </Touchable>
      <Row gap="md" style={styles.footer}>
        <TeamColourStrip colours={group.teamColours} />
        {playerCount > 0 && (
          <TextButton
            icon="shuffle"
            label={translateMessage('groups.makeTeams')}
            accessibleLabel={translateMessage('groups.makeTeamsFor', { name })}
            onPress={() => router.navigate(getGroupPath(id, 'generate'))}
          />
        )}
      </Row>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          color="textSecondary"
          label={translateMessage('common.optionsFor', { name })}
          onPress={() => openSheet(<MenuSheet title={name} items={listMenuItems(group)} />)}
        />
      </View>
    </Card>
  );
}

function Count({ icon, value, unit }: { icon: IconName; value: number; unit: string }): ReactElement {
  return (
    <Row gap="xxs">
      <Icon name={icon} size={iconSizes.sm} color="accentText" />
      <Text color="textSecondary">
        <Text variant="bodyStrong">{formatNumber(value)}</Text> {unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  summary: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  name: { marginRight: spacing.xl },
  lastChange: { marginLeft: 'auto' },
  footer: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xxs },
});
