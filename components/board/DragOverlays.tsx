import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { ChipHit } from '@/lib/teams/boardHitTest';
import type { SectionFrame } from '@/lib/teams/boardLayout';
import { createThemedStyles, usePalette } from '@/lib/theme/theme';
import { floatingShadow, radii, spacing } from '@/lib/theme/tokens';

import type { ChipDrag } from './useChipDrag';

type LiftedChipProps = Pick<ChipDrag, 'chipPosition'> & { chip: ChipHit; name: string };

export function LiftedChip({ chip: { width, height }, name, chipPosition }: LiftedChipProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: chipPosition.get().x },
      { translateY: chipPosition.get().y },
      { rotate: '-4deg' },
      { scale: 1.06 },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="lifted-chip"
      style={[styles.overlay, styles.chip, { width, height }, animatedStyle]}
    >
      <Text variant="control" color="onFill" numberOfLines={2}>
        {name}
      </Text>
    </Animated.View>
  );
}

type TargetHighlightProps = Pick<ChipDrag, 'targetFrameIndex' | 'scrollOffset'> & { frames: SectionFrame[] };

export function TargetHighlight({ frames, targetFrameIndex, scrollOffset }: TargetHighlightProps): ReactElement {
  const styles = useStyles();
  const { accentText } = usePalette();
  const animatedStyle = useAnimatedStyle(() => {
    const frame = frames[targetFrameIndex.get()];
    if (!frame) return { opacity: 0 };
    return {
      opacity: 1,
      width: frame.width,
      height: frame.height,
      borderColor: frame.colour ?? accentText,
      transform: [{ translateX: frame.x }, { translateY: frame.y - scrollOffset.get() }],
    };
  });
  return <Animated.View style={[styles.overlay, styles.highlight, animatedStyle]} />;
}

const useStyles = createThemedStyles((palette) => ({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: palette.accent,
    boxShadow: floatingShadow,
  },
  highlight: { borderWidth: 3, borderRadius: radii.lg },
}));
