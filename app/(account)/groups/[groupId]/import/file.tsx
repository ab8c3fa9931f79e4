import type { ReactElement } from 'react';

import { FileImport } from '@/components/import/FileImport';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useFilePicker } from '@/lib/hooks/useRosterFile';
import { translateMessage } from '@/lib/i18n';
import { useImportStore } from '@/store/useImportStore';

export default function FileImportScreen(): ReactElement {
  const file = useImportStore((state) => state.pickedFile);
  const pickFile = useFilePicker();
  return (
    <Screen>
      <Header title={translateMessage('import.file.title')} />
      {file ? (
        <FileImport key={file.id} fileName={file.name} onChangeFile={pickFile} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title={translateMessage('import.file.emptyTitle')}
          message={translateMessage('import.file.emptyMessage')}
          action={{ label: translateMessage('import.file.choose'), onPress: pickFile }}
        />
      )}
    </Screen>
  );
}
