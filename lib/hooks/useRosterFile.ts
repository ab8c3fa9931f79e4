import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ImportError } from '@/lib/import/ImportError';
import { MAX_FILE_BYTES } from '@/lib/import/limits';
import { listEncodingSamples, type EncodingSample } from '@/lib/import/listEncodingSamples';
import { readSpreadsheet, type ReadOptions, type Spreadsheet } from '@/lib/import/readSpreadsheet';
import type { PickedFile } from '@/lib/services/types';
import { waitForNextPaint } from '@/lib/waitForNextPaint';
import { setPickedFile, useImportStore } from '@/store/useImportStore';

import { useAction } from './useAction';
import { useServices } from './useServices';

/** A legacy text file needs the organiser to choose among `encodingSamples` before it can be read. */
type RosterReading = { spreadsheet: Spreadsheet } | { encodingSamples: EncodingSample[] };

async function readRoster(file: PickedFile, options: ReadOptions): Promise<RosterReading> {
  if (file.size > MAX_FILE_BYTES) {
    throw new ImportError('fileTooLarge', `file.size must be at most ${MAX_FILE_BYTES}, received ${file.size}`);
  }
  const bytes = await file.readBytes();
  await waitForNextPaint();
  try {
    return { spreadsheet: readSpreadsheet(bytes, options) };
  } catch (error) {
    const isAmbiguous = error instanceof ImportError && error.code === 'unknownEncoding';
    const encodingSamples = isAmbiguous ? listEncodingSamples(bytes) : [];
    if (encodingSamples.length === 0) throw error;
    return { encodingSamples };
  }
}

/** Returns a handler that opens the system's file picker and stores the choice in `useImportStore`. */
export function useFilePicker(onPicked?: () => void): () => Promise<void> {
  const { pickFile } = useServices();
  return useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    setPickedFile(file);
    onPicked?.();
  }).run;
}

export function useRosterReading(options: ReadOptions): UseQueryResult<RosterReading> {
  const file = useImportStore((state) => state.pickedFile);
  return useQuery({
    queryKey: ['rosterFile', file?.id, options],
    queryFn: file ? () => readRoster(file, options) : skipToken,
    gcTime: 0,
  });
}
