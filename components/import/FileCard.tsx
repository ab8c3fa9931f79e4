import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SelectRow } from '@/components/ui/SelectRow';
import { TextButton } from '@/components/ui/TextButton';
import { translateMessage } from '@/lib/i18n';
import type { ReadOptions, Spreadsheet } from '@/lib/import/readSpreadsheet';
import { DELIMITERS } from '@/lib/import/suggestDelimiter';

const delimiterNames = { ',': 'comma', ';': 'semicolon', '|': 'bar', '\t': 'tab' } as const;

export type FileProps = {
  fileName: string;
  spreadsheet: Spreadsheet;
  onChangeFile: () => unknown;
  onChangeOptions: (changes: ReadOptions) => void;
};

export function FileCard({
  fileName,
  spreadsheet,
  onChangeFile,
  onChangeOptions,
  dataRowCount,
}: FileProps & { dataRowCount: number }): ReactElement {
  const { sheetNames, sheetName, delimiter } = spreadsheet;
  return (
    <Card>
      <ListRow
        icon="document-text-outline"
        label={fileName}
        description={translateMessage('import.file.rowCount', { count: dataRowCount })}
        accessory={<TextButton label={translateMessage('import.file.change')} onPress={onChangeFile} />}
      />
      {sheetName !== null && sheetNames.length > 1 && (
        <SelectRow
          label={translateMessage('import.file.sheet')}
          options={sheetNames.map((name) => ({ value: name, name }))}
          value={sheetName}
          onChange={(value) => onChangeOptions({ sheetName: value })}
        />
      )}
      {delimiter !== null && (
        <SelectRow
          label={translateMessage('import.file.separator')}
          options={DELIMITERS.map((value) => ({
            value,
            name: translateMessage(`import.file.separators.${delimiterNames[value]}`),
          }))}
          value={delimiter}
          onChange={(value) => onChangeOptions({ delimiter: value })}
        />
      )}
    </Card>
  );
}
