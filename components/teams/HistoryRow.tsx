import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { HistoryEntry } from '@/lib/db/pointEntries';
import { formatNumber, translateMessage } from '@/lib/i18n';
import { formatDayAndTime } from '@/lib/i18n/dates';
import { spacing } from '@/lib/theme/tokens';

export function HistoryRow({
  delta,
  reason,
  createdAt,
  runningTotal,
  currentTime,
}: HistoryEntry & { currentTime: number }): ReactElement {
  const signedDelta = `${delta > 0 ? '+' : ''}${formatNumber(delta)}`;
  const time = formatDayAndTime(new Date(createdAt), new Date(currentTime));
  const description = reason ? `${reason}, ${time}` : time;
  return (
    <Row
      accessible
      role="group"
      aria-label={translateMessage('points.entry', { delta: signedDelta, description, total: runningTotal })}
      style={styles.row}
    >
      <Text variant="score" color={delta > 0 ? 'success' : 'danger'} style={styles.delta}>
        {signedDelta}
      </Text>
      <Fill>
        {reason !== null && <Text>{reason}</Text>}
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </Fill>
      <Text variant="score" color="textSecondary">
        {formatNumber(runningTotal)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  delta: { minWidth: spacing.xxl },
});
