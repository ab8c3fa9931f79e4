import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/lib/services/types';

import { usePreferencesStore } from './usePreferencesStore';
import { useTimerStore } from './useTimerStore';

/** By storage key. The timer is among them because the system may end the app while it is in the background. */
const persistedStores = Object.entries<Pick<StoreApi<object>, 'setState' | 'subscribe'>>({
  preferences: usePreferencesStore,
  timer: useTimerStore,
});

export async function restoreStores(storage: KeyValueStorage): Promise<void> {
  for (const [key, store] of persistedStores) store.setState(JSON.parse((await storage.getItem(key)) ?? '{}'));
}

/** Writes every later change to `storage`. Returns the function that stops doing so. */
export function persistStores(storage: KeyValueStorage): () => void {
  const unsubscribers = persistedStores.map(([key, store]) =>
    store.subscribe((state) => void storage.setItem(key, JSON.stringify(state))),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
