import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { SelectRow, type SelectOption } from '@/components/ui/SelectRow';
import { translateMessage } from '@/lib/i18n';
import { isFilled } from '@/lib/import/cellValues';
import { SAMPLE_ROW_COUNT } from '@/lib/import/limits';
import { suggestColumnMapping, type ColumnMapping } from '@/lib/import/suggestColumnMapping';

const MAX_SAMPLE_LENGTH = 44;

function formatSample(cells: string[]): string {
  return truncate(cells.filter(isFilled).join(', '), { length: MAX_SAMPLE_LENGTH, omission: '…' });
}

function listColumnOptions(rows: string[][], headerRowIndex: number | null): SelectOption<number>[] {
  const headers = headerRowIndex === null ? [] : rows[headerRowIndex];
  const firstDataIndex = (headerRowIndex ?? -1) + 1;
  const sampleRows = rows.slice(firstDataIndex, firstDataIndex + 5);
  return (rows.at(0) ?? []).map((_cell, index) => ({
    value: index,
    name: headers.at(index)?.trim() || translateMessage('import.file.column', { number: index + 1 }),
    description: formatSample(sampleRows.map((row) => row[index])),
  }));
}

function listHeaderRowOptions(rows: string[][]): SelectOption<number | null>[] {
  const rowOptions = rows.slice(0, SAMPLE_ROW_COUNT).map((row, index) => ({
    value: index,
    name: translateMessage('import.row', { number: index + 1 }),
    description: formatSample(row),
  }));
  return [{ value: null, name: translateMessage('import.file.noHeader') }, ...rowOptions];
}

type Props = { rows: string[][]; mapping: ColumnMapping; onChange: (mapping: ColumnMapping) => void };

export function MappingCard({ rows, mapping, onChange }: Props): ReactElement {
  const columns: SelectOption<number | null>[] = [
    { value: null, name: translateMessage('import.file.noColumn') },
    ...listColumnOptions(rows, mapping.headerRowIndex),
  ];
  const [firstNameIndex = null, secondNameIndex = null] = mapping.nameColumnIndexes;

  function setNameColumns(...indexes: (number | null)[]): void {
    onChange({ ...mapping, nameColumnIndexes: [...new Set(indexes)].filter((index) => index !== null) });
  }

  return (
    <Card>
      <SelectRow
        label={translateMessage('players.name')}
        options={columns}
        value={firstNameIndex}
        onChange={(index) => setNameColumns(index, secondNameIndex)}
      />
      <SelectRow
        label={translateMessage('import.file.secondNameColumn')}
        options={columns}
        value={secondNameIndex}
        onChange={(index) => setNameColumns(firstNameIndex, index)}
      />
      <SelectRow
        label={translateMessage('players.gender')}
        options={columns}
        value={mapping.genderColumnIndex}
        onChange={(genderColumnIndex) => onChange({ ...mapping, genderColumnIndex })}
      />
      <SelectRow
        label={translateMessage('players.strength')}
        options={columns}
        value={mapping.strengthColumnIndex}
        onChange={(strengthColumnIndex) => onChange({ ...mapping, strengthColumnIndex })}
      />
      <SelectRow
        label={translateMessage('import.file.headerRow')}
        options={listHeaderRowOptions(rows)}
        value={mapping.headerRowIndex}
        onChange={(index) => onChange(suggestColumnMapping(rows, index))}
      />
    </Card>
  );
}
