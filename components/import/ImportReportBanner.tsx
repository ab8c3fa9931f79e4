import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListSheet } from '@/components/ui/ListSheet';
import { TextButton } from '@/components/ui/TextButton';
import { translateMessage } from '@/lib/i18n';
import type { SkippedRow } from '@/lib/import/selectNewPlayers';
import { spacing } from '@/lib/theme/tokens';
import { setImportReport, useImportStore } from '@/store/useImportStore';
import { openSheet } from '@/store/useSheetStore';

import { describeSkipReason } from './PreviewRow';

function showSkippedRows(skippedRows: SkippedRow[]): void {
  const items = skippedRows.map(({ rowNumber, name, reason }) => ({
    id: String(rowNumber),
    name: name || translateMessage('import.emptyRow'),
    description: describeSkipReason(reason),
    value: translateMessage('import.row', { number: rowNumber }),
  }));
  openSheet(<ListSheet title={translateMessage('import.skipped')} items={items} />);
}

export function ImportReportBanner({ groupId }: { groupId: string }): ReactElement | null {
  const report = useImportStore((state) => state.report);
  if (report?.groupId !== groupId) return null;

  const { addedCount, skippedRows, undo } = report;

  function undoImport(): Promise<void> {
    setImportReport(null);
    return undo();
  }
  const message = `${translateMessage('import.addedCount', { count: addedCount })}, ${translateMessage('import.skippedCount', { count: skippedRows.length })}`;
  return (
    <Banner tone="success" message={message} onDismiss={() => setImportReport(null)} style={styles.banner}>
      {skippedRows.length > 0 && (
        <TextButton label={translateMessage('import.seeSkipped')} onPress={() => showSkippedRows(skippedRows)} />
      )}
      <TextButton label={translateMessage('common.undo')} onPress={undoImport} />
    </Banner>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.sm } });
