import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SoundId } from '@/lib/activity/sounds';
import { useSound } from '@/lib/hooks/useSound';
import { translateMessage } from '@/lib/i18n';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';
import { useSoundStore } from '@/store/useSoundStore';

import { soundIcons } from './soundIcons';

export function SoundTile({ soundId }: { soundId: SoundId }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { playSound, stopSound } = useSound();
  const isPlaying = useSoundStore((state) => state.playingSoundId === soundId);
  const name = translateMessage(`soundboard.sounds.${soundId}`);
  return (
    <Touchable
      aria-label={isPlaying ? translateMessage('soundboard.playing', { name }) : name}
      onPress={() => (isPlaying ? stopSound() : playSound(soundId))}
      style={[styles.tile, isPlaying && styles.playingTile]}
    >
      <Icon
        name={soundIcons[soundId]}
        size={Math.min(width, height) / 10}
        color={isPlaying ? 'onFill' : 'accentText'}
      />
      <Text variant="control" color={isPlaying ? 'onFill' : 'text'} isCentered maxFontSizeMultiplier={1.5}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 108,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  playingTile: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
