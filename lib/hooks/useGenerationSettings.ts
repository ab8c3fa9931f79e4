import { createDefaultSettings, type GenerationSettings } from '@/lib/teams/generationSettings';
import { updatePreferences, usePreferencesStore } from '@/store/usePreferencesStore';

import { useGroupContent } from './useGroupContent';

type SettingsControl = {
  settings: GenerationSettings;
  updateSettings: (changes: Partial<GenerationSettings>) => void;
};

/** The open group's settings, remembered on this device. */
export function useGenerationSettings(): SettingsControl {
  const { group, players, teams } = useGroupContent();
  const settingsByGroupId = usePreferencesStore((preferences) => preferences.generationSettingsByGroupId);
  const settings = settingsByGroupId[group.id] ?? createDefaultSettings(players.length, teams.length);
  return {
    settings,
    updateSettings: (changes) =>
      updatePreferences({
        generationSettingsByGroupId: { ...settingsByGroupId, [group.id]: { ...settings, ...changes } },
      }),
  };
}
