/** In soundboard order. Timer presets store these ids. */
export const soundIds = [
  'buzzer',
  'whistle',
  'applause',
  'drumroll',
  'airHorn',
  'bell',
  'fanfare',
  'correct',
  'wrong',
  'gong',
  'countdown',
  'sadTrombone',
] as const;

export type SoundId = (typeof soundIds)[number];

export const DEFAULT_END_SOUND_ID: SoundId = 'whistle';

/** A preset synced from another version of the app may name a sound that this one lacks. */
export function parseSoundId(value: string): SoundId {
  return soundIds.find((soundId) => soundId === value) ?? DEFAULT_END_SOUND_ID;
}
