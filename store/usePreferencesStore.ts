import { create } from 'zustand';

import { DEFAULT_END_SOUND_ID, type SoundId } from '@/lib/activity/sounds';
import type { KeyValueStorage } from '@/lib/services/types';
import type { GenerationSettings } from '@/lib/teams/generationSettings';

const STORAGE_KEY = 'preferences';

export const appearances = ['dark', 'light', 'system'] as const;

/** Choices that belong to this device and are not synced. */
type Preferences = {
  appearance: (typeof appearances)[number];
  hidesPlayerDetails: boolean;
  endSoundId: SoundId;
  generationSettingsByGroupId: Partial<Record<string, GenerationSettings>>;
};

export const usePreferencesStore = create<Preferences>(() => ({
  appearance: 'dark',
  hidesPlayerDetails: false,
  endSoundId: DEFAULT_END_SOUND_ID,
  generationSettingsByGroupId: {},
}));

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

export async function restorePreferences(storage: KeyValueStorage): Promise<void> {
  updatePreferences(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
}

/** Writes every later change to `storage`. Returns the function that stops doing so. */
export function persistPreferences(storage: KeyValueStorage): () => void {
  return usePreferencesStore.subscribe((preferences) => void storage.setItem(STORAGE_KEY, JSON.stringify(preferences)));
}
