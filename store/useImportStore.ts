import uniqueId from 'lodash/uniqueId';
import { create } from 'zustand';

import type { SkippedRow } from '@/lib/import/selectNewPlayers';
import type { PickedFile } from '@/lib/services/types';

type ImportState = {
  /** The outcome of the last import, until the organiser dismisses it. */
  report: { groupId: string; addedCount: number; skippedRows: SkippedRow[] } | null;
  /** The text on the Paste names screen, kept so that leaving the screen loses nothing. */
  pastedText: string;
  /** `id` differs for each pick, even of the same file. */
  pickedFile: (PickedFile & { id: string }) | null;
};

export const useImportStore = create<ImportState>(() => ({ report: null, pastedText: '', pickedFile: null }));

export function setPickedFile(file: PickedFile): void {
  useImportStore.setState({ pickedFile: { ...file, id: uniqueId() } });
}

export function setImportReport(report: ImportState['report']): void {
  useImportStore.setState({ report });
}

export function setPastedText(pastedText: string): void {
  useImportStore.setState({ pastedText });
}
