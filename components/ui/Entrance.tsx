import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, spacing } from '@/lib/theme/tokens';

/** Fades in and rises by `offset` points on mount. Reanimated skips the animation under reduced motion. */
export function Entrance({ offset = spacing.xs, style, ...viewProps }: ViewProps & { offset?: number }): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.entrance, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
