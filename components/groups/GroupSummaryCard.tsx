import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';

import { TeamColourStrip } from './TeamColourStrip';

export function GroupSummaryCard(): ReactElement {
  const { group, players, teams } = useGroupContent();
  return (
    <Card isPadded>
      <Text variant="cardTitle" numberOfLines={2}>
        {group.name}
      </Text>
      <Row gap="md">
        <Text variant="caption" color="textSecondary">
          {translateMessage('common.playerCount', { count: players.length })} ·{' '}
          {translateMessage('common.teamCount', { count: teams.length })}
        </Text>
        <TeamColourStrip colours={teams.map((team) => team.colour)} />
      </Row>
    </Card>
  );
}
