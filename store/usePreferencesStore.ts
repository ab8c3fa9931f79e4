import { create } from 'zustand';

import { DEFAULT_END_SOUND_ID, type SoundId } from '@/lib/activity/sounds';
import type { GenerationSettings } from '@/lib/teams/generationSettings';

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
