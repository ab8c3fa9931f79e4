import { translateMessage } from '@/lib/i18n';
import { ImportError } from '@/lib/import/ImportError';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '@/lib/import/limits';

export function describeImportError(error: unknown): { title: string; message: string } {
  const code = error instanceof ImportError ? error.code : 'unreadable';
  return {
    title: translateMessage(`import.file.errorTitles.${code}`),
    message: translateMessage(`import.file.errorMessages.${code}`, {
      megabytes: MAX_FILE_BYTES / 2 ** 20,
      rows: MAX_ROW_COUNT,
    }),
  };
}
