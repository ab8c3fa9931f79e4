import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { SoundId } from '@/lib/activity/sounds';

import type { SoundService } from './types';

const soundAssets: Record<SoundId, number> = {
  buzzer: require('@/assets/sounds/buzzer.mp3'),
  whistle: require('@/assets/sounds/whistle.mp3'),
  applause: require('@/assets/sounds/applause.mp3'),
  drumroll: require('@/assets/sounds/drumroll.mp3'),
  airHorn: require('@/assets/sounds/air-horn.mp3'),
  bell: require('@/assets/sounds/bell.mp3'),
  fanfare: require('@/assets/sounds/fanfare.mp3'),
  correct: require('@/assets/sounds/correct.mp3'),
  wrong: require('@/assets/sounds/wrong.mp3'),
  gong: require('@/assets/sounds/gong.mp3'),
  countdown: require('@/assets/sounds/countdown.mp3'),
  sadTrombone: require('@/assets/sounds/sad-trombone.mp3'),
};

export function createSoundService(): SoundService {
  let currentPlayer: AudioPlayer | null = null;

  function stopSound(): void {
    currentPlayer?.removeAllListeners('playbackStatusUpdate');
    currentPlayer?.pause();
    currentPlayer?.remove();
    currentPlayer?.release();
    currentPlayer = null;
  }

  async function playSound(soundId: SoundId, onFinish: () => void): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    stopSound();
    currentPlayer = createAudioPlayer(soundAssets[soundId], { keepAudioSessionActive: true });
    currentPlayer.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish) onFinish();
    });
    currentPlayer.play();
  }

  return { playSound, stopSound };
}
