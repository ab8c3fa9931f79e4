import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { ListSheet } from '@/components/ui/ListSheet';
import { soundIds, type SoundId } from '@/lib/activity/sounds';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { useSound } from '@/lib/hooks/useSound';
import { translateMessage } from '@/lib/i18n';
import { updatePreferences, usePreferencesStore } from '@/store/usePreferencesStore';
import { openSheet } from '@/store/useSheetStore';

import { soundIcons } from './soundIcons';

export function EndSoundRow(): ReactElement {
  const endSoundId = usePreferencesStore((preferences) => preferences.endSoundId);
  const { playSound } = useSound();
  const isInSideBar = useIsShortWindow();

  function selectSound({ id }: { id: SoundId }): Promise<void> {
    updatePreferences({ endSoundId: id });
    return playSound(id);
  }

  function openSoundSheet(): void {
    const items = soundIds.map((id) => ({
      id,
      name: translateMessage(`soundboard.sounds.${id}`),
      icon: soundIcons[id],
    }));
    openSheet(
      <ListSheet
        title={translateMessage('timer.endSound')}
        items={items}
        selectedId={endSoundId}
        onSelect={selectSound}
      />,
    );
  }

  return (
    <Card>
      <LinkRow
        icon={isInSideBar ? undefined : 'volume-high-outline'}
        label={translateMessage('timer.endSound')}
        value={translateMessage(`soundboard.sounds.${endSoundId}`)}
        onPress={openSoundSheet}
      />
    </Card>
  );
}
