import { useEffect, useRef, type ReactElement } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { formatNumber } from '@/lib/i18n';
import { durations } from '@/lib/theme/tokens';

import { Numerals, type NumeralsProps } from './Numerals';

/** A number that pulses when it changes. In a recycled cell, give it a `key` so that reuse is not taken for a change. */
export function Score({ value, ...numeralsProps }: NumeralsProps & { value: number }): ReactElement {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    scale.set(
      withSequence(
        withTiming(1.18, { duration: 0 }),
        withTiming(1, { duration: durations.scoreChange, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [value, scale]);

  return (
    <Animated.View style={animatedStyle}>
      <Numerals text={formatNumber(value)} {...numeralsProps} />
    </Animated.View>
  );
}
