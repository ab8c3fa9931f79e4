import { create } from 'zustand';

type PickerState = {
  /** Players and teams that are left out of picks. Their ids are unique, so one set serves every group. */
  excludedIds: ReadonlySet<string>;
  /** Whether each new result is excluded from the picks after it. */
  excludesResults: boolean;
};

export const usePickerStore = create<PickerState>(() => ({ excludedIds: new Set(), excludesResults: false }));

export function includeCandidates(ids: string[]): void {
  const includedIds = new Set(ids);
  usePickerStore.setState(({ excludedIds }) => ({
    excludedIds: new Set([...excludedIds].filter((id) => !includedIds.has(id))),
  }));
}

export function recordResult(id: string): void {
  const { excludedIds, excludesResults } = usePickerStore.getState();
  if (excludesResults) usePickerStore.setState({ excludedIds: new Set(excludedIds).add(id) });
}

/** Applies to the result on show, and to the results that follow. */
export function setExcludesResults(excludesResults: boolean, resultId?: string): void {
  usePickerStore.setState({ excludesResults });
  if (resultId === undefined) return;
  if (excludesResults) recordResult(resultId);
  else includeCandidates([resultId]);
}
