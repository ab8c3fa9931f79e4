import type { IconName } from '@/components/ui/Icon';
import type { SoundId } from '@/lib/activity/sounds';

export const soundIcons: Record<SoundId, IconName> = {
  buzzer: 'flash-outline',
  whistle: 'football-outline',
  applause: 'hand-left-outline',
  drumroll: 'pulse-outline',
  airHorn: 'megaphone-outline',
  bell: 'notifications-outline',
  fanfare: 'trophy-outline',
  correct: 'checkmark-circle-outline',
  wrong: 'close-circle-outline',
  gong: 'disc-outline',
  countdown: 'hourglass-outline',
  sadTrombone: 'sad-outline',
};
