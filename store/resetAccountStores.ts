import type { StoreApi } from 'zustand';

import { useImportStore } from './useImportStore';
import { usePickerStore } from './usePickerStore';
import { useSheetStore } from './useSheetStore';
import { useSyncStore } from './useSyncStore';
import { useTimerStore } from './useTimerStore';
import { useToastStore } from './useToastStore';

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Clears the in-memory state of an account, so that the next one sees none of it. */
export function resetAccountStores(): void {
  resetStore(useImportStore);
  resetStore(usePickerStore);
  resetStore(useSheetStore);
  resetStore(useSyncStore);
  resetStore(useTimerStore);
  resetStore(useToastStore);
}
