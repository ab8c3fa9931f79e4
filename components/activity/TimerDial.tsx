import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Numerals } from '@/components/ui/Numerals';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDuration, getDialFraction, getDisplayedSeconds, type Timer } from '@/lib/activity/timer';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { translateMessage } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';
import { openSheet } from '@/store/useSheetStore';
import { useTimerStore } from '@/store/useTimerStore';

import { DurationSheet } from './DurationSheet';

const TICK_INTERVAL_MS = 50;
/** In the ring's 100 × 100 view box. */
const RING_RADIUS = 47;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: 4.2 };

function describeTimer({ mode, phase, durationSeconds }: Timer): string {
  if (phase === 'paused' || phase === 'finished') return translateMessage(`timer.${phase}`);
  if (mode === 'stopwatch') return translateMessage('timer.modes.stopwatch');
  return phase === 'idle'
    ? translateMessage('timer.tapToChange')
    : translateMessage('timer.ofDuration', { duration: formatDuration(durationSeconds) });
}

export function TimerDial(): ReactElement {
  const palette = usePalette();
  const timer = useTimerStore();
  const currentTime = useCurrentTime(timer.phase === 'running' ? TICK_INTERVAL_MS : null);
  const { width, height, onLayout } = useMeasuredSize();
  const diameter = Math.min(width, height);
  const isFinished = timer.phase === 'finished';
  const fraction = getDialFraction(timer, currentTime);
  const time = formatDuration(getDisplayedSeconds(timer, currentTime));

  const readout = (
    <View role="timer">
      <Numerals
        text={time}
        color={isFinished ? 'danger' : 'text'}
        maxWidth={diameter * 0.8}
        maxFontSize={diameter / 3}
      />
      <Text
        variant={isFinished ? 'cardTitle' : 'body'}
        color={isFinished ? 'text' : 'textSecondary'}
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {describeTimer(timer)}
      </Text>
    </View>
  );

  return (
    <View onLayout={onLayout} style={styles.dial}>
      <View aria-hidden style={styles.ring}>
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
          <Circle {...RING_PROPS} stroke={isFinished ? palette.danger : palette.surfaceRaised} />
          {fraction > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={palette.accent}
              strokeLinecap="round"
              strokeDasharray={[fraction * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
              transform="rotate(-90 50 50)"
            />
          )}
        </Svg>
      </View>
      {timer.mode === 'countdown' ? (
        <Touchable
          aria-label={translateMessage('timer.setTimeFrom', { time })}
          onPress={() => openSheet(<DurationSheet />)}
        >
          {readout}
        </Touchable>
      ) : (
        readout
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  ring: { position: 'absolute' },
});
