import { create } from 'zustand';

type PickerState = {
  /** Players and teams that are left out of picks. Their ids are unique, so one set serves every group. */
  excludedIds: ReadonlySet<string>;
  /** Whether each new result is excluded from the picks after it. */
  excludesResultsByGroupId: Partial<Record<string, boolean>>;
};

export const usePickerStore = create<PickerState>(() => ({ excludedIds: new Set(), excludesResultsByGroupId: {} }));

export function includeCandidates(ids: string[]): void {
  const includedIds = new Set(ids);
  usePickerStore.setState(({ excludedIds }) => ({
    excludedIds: new Set([...excludedIds].filter((id) => !includedIds.has(id))),
  }));
}

export function recordResult(groupId: string, resultId: string): void {
  const { excludedIds, excludesResultsByGroupId } = usePickerStore.getState();
  if (excludesResultsByGroupId[groupId]) usePickerStore.setState({ excludedIds: new Set(excludedIds).add(resultId) });
}

/** Applies to the result on show, and to the results that follow. */
export function setExcludesResults(groupId: string, isOn: boolean, resultId?: string): void {
  usePickerStore.setState((state) => ({
    excludesResultsByGroupId: { ...state.excludesResultsByGroupId, [groupId]: isOn },
  }));
  if (resultId === undefined) return;
  if (isOn) recordResult(groupId, resultId);
  else includeCandidates([resultId]);
}
