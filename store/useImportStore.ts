import uniqueId from 'lodash/uniqueId';
import { create } from 'zustand';

import type { UndoAction } from '@/lib/db/database';
import type { SkippedRow } from '@/lib/import/selectNewPlayers';
import type { PickedFile } from '@/lib/services/types';

type ImportState = {
  /** The outcome of the last import, until the organiser dismisses it. */
  report: { groupId: string; addedCount: number; skippedRows: SkippedRow[]; undo: UndoAction } | null;
  /** The text on the Paste names screen, kept so that leaving the screen loses nothing. */
  pastedTextByGroupId: Partial<Record<string, string>>;
  /** `id` differs for each pick, even of the same file. */
  pickedFile: (PickedFile & { id: string }) | null;
};

export const useImportStore = create<ImportState>(() => ({ report: null, pastedTextByGroupId: {}, pickedFile: null }));

export function setPickedFile(file: PickedFile): void {
  useImportStore.setState({ pickedFile: { ...file, id: uniqueId() } });
}

export function setImportReport(report: ImportState['report']): void {
  useImportStore.setState({ report });
}

export function setPastedText(groupId: string, text: string): void {
  useImportStore.setState((state) => ({ pastedTextByGroupId: { ...state.pastedTextByGroupId, [groupId]: text } }));
}
