import attempt from 'lodash/attempt';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerDetails } from '@/components/players/PlayerDetails';
import { Banner } from '@/components/ui/Banner';
import { CardSegment } from '@/components/ui/CardSegment';
import { GridList } from '@/components/ui/GridList';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useImportPlayers } from '@/lib/hooks/useImportPlayers';
import { translateMessage } from '@/lib/i18n';
import { parsePlayerRows } from '@/lib/import/parsePlayerRows';
import { suggestColumnMapping } from '@/lib/import/suggestColumnMapping';
import { spacing } from '@/lib/theme/tokens';

import { describeImportError } from './describeImportError';
import { FileCard, type FileProps } from './FileCard';
import { ImportActionBar } from './ImportActionBar';
import { MappingCard } from './MappingCard';
import { PreviewRow } from './PreviewRow';

const PREVIEW_ROW_COUNT = 10;

/** The column mapping and the players that it yields. */
export function RosterPreview(fileProps: FileProps): ReactElement {
  const { rows } = fileProps.spreadsheet;
  const existingNames = useGroupContent().players.map((player) => player.name);
  const importPlayers = useImportPlayers();
  const [mapping, setMapping] = useState(() => suggestColumnMapping(rows));
  const [excludedRowIndexes, setExcludedRowIndexes] = useState<number[]>([]);
  const [rowLimit, setRowLimit] = useState(PREVIEW_ROW_COUNT);

  const result = attempt(() => parsePlayerRows(rows, mapping, existingNames, new Set(excludedRowIndexes)));
  const selection = result instanceof Error ? null : result;
  const { rowResults = [], unrecognizedGenderCount = 0, unrecognizedStrengthCount = 0 } = selection ?? {};
  const visibleRows = rowResults.slice(0, rowLimit).map((row) => ({ ...row, id: String(row.rowIndex) }));
  const hasHiddenRows = rowResults.length > rowLimit;

  const header = (
    <>
      {!selection && <Banner tone="error" message={describeImportError(result).message} style={styles.error} />}
      <FileCard {...fileProps} dataRowCount={rows.length - 1 - (mapping.headerRowIndex ?? -1)} />
      {rows.length > 0 && <SectionHeader title={translateMessage('import.file.columns')} />}
      <View style={styles.mapping}>
        {rows.length > 0 && <MappingCard rows={rows} mapping={mapping} onChange={setMapping} />}

        {unrecognizedGenderCount > 0 && (
          <Banner
            tone="warning"
            message={translateMessage('import.file.unknownGenders', { count: unrecognizedGenderCount })}
          />
        )}
        {unrecognizedStrengthCount > 0 && (
          <Banner
            tone="warning"
            message={translateMessage('import.file.unknownStrengths', { count: unrecognizedStrengthCount })}
          />
        )}
      </View>
      {selection && (
        <SectionHeader
          title={
            hasHiddenRows
              ? translateMessage('import.file.previewRows', { total: rowLimit })
              : translateMessage('import.file.allRows')
          }
          action={
            hasHiddenRows && { label: translateMessage('import.file.showAll'), onPress: () => setRowLimit(Infinity) }
          }
        />
      )}
    </>
  );

  return (
    <ScreenBody
      isNarrow
      footer={
        selection && (
          <ImportActionBar
            playerCount={selection.players.length}
            emptyHint={translateMessage('import.nothingNew')}
            onImport={() => importPlayers(selection, 'file')}
          />
        )
      }
    >
      <GridList
        items={visibleRows}
        gap={0}
        header={header}
        renderItem={({ rowIndex, player, skipReason }, index) => (
          <CardSegment index={index} itemCount={visibleRows.length}>
            <PreviewRow
              name={player.name}
              skipReason={skipReason}
              details={<PlayerDetails gender={player.gender} strength={player.strength} />}
              onToggle={() => setExcludedRowIndexes((indexes) => xor(indexes, [rowIndex]))}
            />
          </CardSegment>
        )}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ error: { marginBottom: spacing.xs }, mapping: { gap: spacing.xs } });
