import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import {
  NEIGHBOUR_COUNT,
  SPIN_DURATION_MS,
  WINNER_INDEX,
  buildReel,
  type Candidate,
  type Spin,
} from '@/lib/activity/spin';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { translateMessage } from '@/lib/i18n';
import { createThemedStyles } from '@/lib/theme/theme';
import { iconSizes, radii, spacing } from '@/lib/theme/tokens';

import { PickerResult } from './PickerResult';

const MIN_CARD_HEIGHT = 124;
const MAX_CARD_WIDTH = 860;
/** A name's appearance by its distance from the centre, in reel positions. */
const DISTANCES = [0, 1, 2, 3];
/** In card heights. */
const OFFSETS = [0, 0.72, 1, 1.24];
const SCALES = [1, 0.68, 0.56, 0.46];
const OPACITIES = [1, 0.7, 0.5, 0];

type Props = { candidates: Candidate[]; spin: Spin | null; isSpinning: boolean };

export function PickerReel({ candidates, spin, isSpinning }: Props): ReactElement {
  const styles = useStyles();
  const { width, height, onLayout } = useMeasuredSize();
  const cardSize = {
    width: Math.min(width, MAX_CARD_WIDTH),
    height: Math.max(MIN_CARD_HEIGHT, Math.min(width, height) * 0.45),
  };
  const position = useSharedValue(NEIGHBOUR_COUNT);
  const reel = spin?.reel ?? (candidates.length > 0 ? buildReel(candidates, NEIGHBOUR_COUNT) : []);
  const hasSeveralNames = reel.some((candidate) => candidate !== reel[0]);

  useLayoutEffect(() => {
    if (!isSpinning) return position.set(spin ? WINNER_INDEX : NEIGHBOUR_COUNT);
    position.set(
      withSequence(
        withTiming(NEIGHBOUR_COUNT, { duration: 0 }),
        withTiming(WINNER_INDEX, { duration: SPIN_DURATION_MS, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [spin, isSpinning, position]);

  return (
    <View onLayout={onLayout} style={styles.reel}>
      <View style={[styles.window, cardSize]} />
      {hasSeveralNames &&
        reel.map(({ name }, index) => (
          <ReelName
            key={index}
            name={name}
            index={index}
            position={position}
            cardHeight={cardSize.height}
            reelHeight={height}
          />
        ))}
      {!spin && (
        <View style={[styles.window, cardSize]}>
          <Icon name="dice-outline" size={iconSizes.xl} color="accentText" />
          <Text variant="screenTitle" isCentered>
            {translateMessage('picker.prompt')}
          </Text>
        </View>
      )}
      {spin && !isSpinning && <PickerResult winner={spin.winner} {...cardSize} />}
    </View>
  );
}

type ReelNameProps = {
  name: string;
  index: number;
  position: SharedValue<number>;
  cardHeight: number;
  reelHeight: number;
};

function ReelName({ name, index, position, cardHeight, reelHeight }: ReelNameProps): ReactElement {
  const styles = useStyles();
  const fontSize = cardHeight * 0.29;
  const offsets = OFFSETS.map((offset) => offset * cardHeight);
  // A name that the edge of the reel would cut is hidden instead.
  const opacities = OPACITIES.map((opacity, distance) =>
    offsets[distance] + fontSize / 4 > reelHeight / 2 ? 0 : opacity,
  );
  const animatedStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    const distance = Math.abs(offset);

    const translateY = Math.sign(offset) * interpolate(distance, DISTANCES, offsets, 'clamp');
    return {
      opacity: interpolate(distance, DISTANCES, opacities, 'clamp'),
      transform: [{ translateY }, { scale: interpolate(distance, DISTANCES, SCALES, 'clamp') }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.name, animatedStyle]}>
      <Text variant="display" isCentered numberOfLines={1} style={{ fontSize, lineHeight: fontSize * 1.2 }}>
        {name}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  reel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginHorizontal: spacing.screenMargin,
  },
  window: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.xl,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.surface,
  },
  name: { position: 'absolute', left: spacing.xs, right: spacing.xs },
}));
