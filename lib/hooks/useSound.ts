import type { SoundId } from '@/lib/activity/sounds';
import { useSoundStore } from '@/store/useSoundStore';

import { useServices } from './useServices';

type SoundControls = { playSound: (soundId: SoundId) => Promise<void>; stopSound: () => void };

function clearPlayingSound(): void {
  useSoundStore.setState({ playingSoundId: null });
}

/** Plays one sound at a time, and keeps `useSoundStore` in step. */
export function useSound(): SoundControls {
  const { sound } = useServices();
  return {
    playSound: async (soundId) => {
      await sound.playSound(soundId, clearPlayingSound);
      useSoundStore.setState({ playingSoundId: soundId });
    },
    stopSound: () => {
      sound.stopSound();
      clearPlayingSound();
    },
  };
}
