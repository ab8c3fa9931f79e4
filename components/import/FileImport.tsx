import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRosterReading } from '@/lib/hooks/useRosterFile';
import { translateMessage } from '@/lib/i18n';
import type { ReadOptions } from '@/lib/import/readSpreadsheet';

import { describeImportError } from './describeImportError';
import { EncodingChoice } from './EncodingChoice';
import { RosterPreview } from './RosterPreview';

export function FileImport({
  fileName,
  onChangeFile,
}: {
  fileName: string;
  onChangeFile: () => unknown;
}): ReactElement {
  const [options, setOptions] = useState<ReadOptions>({});
  const { data: reading, error } = useRosterReading(options);
  const updateOptions = (changes: ReadOptions): void => setOptions({ ...options, ...changes });

  if (error) {
    return (
      <EmptyState
        isError
        icon="document-outline"
        {...describeImportError(error)}
        action={{ label: translateMessage('import.file.chooseAnother'), onPress: onChangeFile }}
      />
    );
  }
  if (!reading) return <Skeleton message={translateMessage('import.file.reading')} />;
  if ('encodingSamples' in reading) {
    return <EncodingChoice samples={reading.encodingSamples} onSelect={(encoding) => updateOptions({ encoding })} />;
  }
  return (
    <RosterPreview
      key={JSON.stringify(options)}
      fileName={fileName}
      spreadsheet={reading.spreadsheet}
      onChangeFile={onChangeFile}
      onChangeOptions={updateOptions}
    />
  );
}
