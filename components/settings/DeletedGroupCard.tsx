import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Fill, Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { purgeGroup, restoreGroup, type GroupSummary } from '@/lib/db/groups';
import { useDatabase } from '@/lib/hooks/useAccount';
import { translateMessage } from '@/lib/i18n';
import { formatDate } from '@/lib/i18n/dates';
import { countDaysUntilPurge } from '@/lib/recycleBin';
import { openSheet } from '@/store/useSheetStore';
import { showToast } from '@/store/useToastStore';

export function DeletedGroupCard({ group, currentTime }: { group: GroupSummary; currentTime: number }): ReactElement {
  const database = useDatabase();
  const { id, name } = group;
  const details = [
    translateMessage('recycleBin.deletedOn', {
      date: formatDate(new Date(group.deletedAt ?? currentTime), 'dayAndMonth'),
    }),
    translateMessage('common.playerCount', { count: group.playerCount }),
    translateMessage('common.teamCount', { count: group.teamCount }),
  ];

  async function handleRestore(): Promise<void> {
    await restoreGroup(database, id);
    showToast({ message: translateMessage('recycleBin.restored', { name }) });
  }

  function confirmPurge(): void {
    openSheet(
      <ConfirmSheet
        title={translateMessage('recycleBin.purgeTitle')}
        message={translateMessage('recycleBin.purgeMessage', { name })}
        confirmLabel={translateMessage('recycleBin.purge')}
        onConfirm={() => purgeGroup(database, id)}
      />,
    );
  }

  return (
    <Card isPadded role="group" aria-label={name} style={styles.stretched}>
      <Text variant="cardTitle" numberOfLines={2} style={styles.stretched}>
        {name}
      </Text>
      <Row>
        <Fill>
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </Fill>
        <Tag
          icon="hourglass-outline"
          iconColor="accentText"
          label={translateMessage('recycleBin.daysLeft', { count: countDaysUntilPurge(group.purgeAt, currentTime) })}
        />
      </Row>
      <Row gap="sm" wraps>
        <Button variant="danger" label={translateMessage('recycleBin.purge')} onPress={confirmPurge} />
        <Button
          variant="secondary"

          label={translateMessage('recycleBin.restore')}
          onPress={handleRestore}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
