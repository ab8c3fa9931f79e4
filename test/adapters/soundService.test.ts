import { EventEmitter } from 'node:events';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundService } from '@/lib/services/soundService';

function mockCreatePlayer() {
  return Object.assign(new EventEmitter(), {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  });
}

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(mockCreatePlayer), setAudioModeAsync: jest.fn() }));
jest.mock('@/assets/sounds/air-horn.mp3', () => 'air-horn.mp3');

beforeEach(() => jest.clearAllMocks());

async function startPlayback() {
  const service = createSoundService();
  const onFinish = jest.fn();
  await service.playSound('airHorn', onFinish);
  return { service, onFinish, player: jest.mocked(createAudioPlayer).mock.results[0].value };
}

it('plays with the silent switch on and mixes with other audio', async () => {
  await startPlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
});

it('plays the bundled asset of the sound', async () => {
  const { player } = await startPlayback();

  expect(createAudioPlayer).toHaveBeenCalledWith('air-horn.mp3', { keepAudioSessionActive: true });
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('calls onFinish only at the end of the sound', async () => {
  const { player, onFinish } = await startPlayback();

  player.emit('playbackStatusUpdate', { didJustFinish: false });
  expect(onFinish).not.toHaveBeenCalled();
  player.emit('playbackStatusUpdate', { didJustFinish: true });
  expect(onFinish).toHaveBeenCalledTimes(1);
});

it('stops and releases the previous player when another sound starts', async () => {
  const { service, player } = await startPlayback();
  await service.playSound('bell', jest.fn());

  expect(player.pause).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

it('does not call onFinish for a stopped sound', async () => {
  const { service, player, onFinish } = await startPlayback();
  service.stopSound();
  player.emit('playbackStatusUpdate', { didJustFinish: true });

  expect(onFinish).not.toHaveBeenCalled();
});
