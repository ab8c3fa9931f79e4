import type { ReactElement } from 'react';

import { FileImport } from '@/components/import/FileImport';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useFilePicker } from '@/lib/hooks/useRosterFile';
import { translate } from '@/lib/i18n';
import { useImportStore } from '@/store/useImportStore';

export default function FileImportScreen(): ReactElement {
  const file = useImportStore((state) => state.pickedFile);
  const pickFile = useFilePicker();
  return (
    <Screen>
      <Header title={translate('import.file.title')} />
      {file ? (
        <FileImport key={file.id} fileName={file.name} onChangeFile={pickFile} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title={translate('import.file.emptyTitle')}
          message={translate('import.file.emptyMessage')}
          action={{ label: translate('import.file.choose'), onPress: pickFile }}
        />
      )}
    </Screen>
  );
}
