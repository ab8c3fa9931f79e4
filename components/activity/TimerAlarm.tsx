import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { KeepAwake } from '@/components/ui/KeepAwake';
import { getRemainingMs } from '@/lib/activity/timer';
import { runAction } from '@/lib/hooks/useAction';
import { useIsAppInForeground } from '@/lib/hooks/useIsAppInForeground';
import { useSound } from '@/lib/hooks/useSound';
import { translateMessage } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/theme';
import { usePreferencesStore } from '@/store/usePreferencesStore';
import { finishTimer, useTimerStore } from '@/store/useTimerStore';

/** Two flashes a second, below WCAG's limit of three. */
const FLASH_PERIOD_MS = 500;
const FLASH_COUNT = 6;
const PEAK_OPACITY = 0.7;

/** Ends the countdown, with its sound and a flash, on whichever screen is open. */
export function TimerAlarm(): ReactElement | null {
  const timer = useTimerStore();
  const endSoundId = usePreferencesStore((preferences) => preferences.endSoundId);
  const isInForeground = useIsAppInForeground();
  const { playSound, stopSound } = useSound();
  const [isFlashing, setIsFlashing] = useState(false);

  const raiseAlarm = useEffectEvent(() => {
    finishTimer();
    setIsFlashing(true);
    setTimeout(() => setIsFlashing(false), FLASH_COUNT * FLASH_PERIOD_MS);
    AccessibilityInfo.announceForAccessibility(translateMessage('timer.finished'));
    void runAction(() => playSound(endSoundId));
  });

  useEffect(() => {
    if (timer.mode !== 'countdown' || timer.phase !== 'running' || !isInForeground) return;
    const remainingMs = getRemainingMs(timer, Date.now());
    // It ended in the background, and a late sound would mislead the players.
    if (remainingMs === 0) return finishTimer();
    const timeout = setTimeout(raiseAlarm, remainingMs);
    return () => clearTimeout(timeout);
  }, [timer, isInForeground]);

  useEffect(() => {
    // expo-audio would pause the sound in the background and play the rest on return.
    if (!isInForeground) stopSound();
  }, [isInForeground, stopSound]);

  // A phone that locked itself during the countdown would not sound the alarm.
  if (timer.phase === 'running') return <KeepAwake />;
  return isFlashing && timer.phase === 'finished' ? <Flash /> : null;
}

/** Under reduced motion it is a steady tint. */
function Flash(): ReactElement {
  const { accent } = usePalette();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(isMotionReduced ? PEAK_OPACITY / 2 : 0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(PEAK_OPACITY, { duration: FLASH_PERIOD_MS / 2 }), 2 * FLASH_COUNT, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      testID="timer-flash"
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, { backgroundColor: accent }, animatedStyle]}
    />
  );
}
