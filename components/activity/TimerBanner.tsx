import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Numerals } from '@/components/ui/Numerals';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDuration, getDisplayedSeconds } from '@/lib/activity/timer';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { translateMessage } from '@/lib/i18n';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { resetTimer, useTimerStore } from '@/store/useTimerStore';

const TICK_INTERVAL_MS = 250;

/** The live timer on other screens, leading back to the full one. */
export function TimerBanner({ fontSize = 26 }: { fontSize?: number }): ReactElement | null {
  const styles = useStyles();
  const timer = useTimerStore();
  const { phase, mode } = timer;
  const currentTime = useCurrentTime(useIsFocused() && phase === 'running' ? TICK_INTERVAL_MS : null);
  if (phase === 'idle') return null;

  const time = formatDuration(getDisplayedSeconds(timer, currentTime));
  const status = translateMessage(phase === 'running' ? `timer.modes.${mode}` : `timer.${phase}`);
  return (
    <Row style={styles.banner}>
      <Touchable
        aria-label={`${translateMessage('timer.open', { time })}, ${status}`}
        onPress={() => router.navigate('/timer')}
        style={styles.link}
      >
        <Icon name={phase === 'paused' ? 'pause' : 'timer'} color="accentText" />
        <Numerals text={time} color="accentText" maxWidth={Infinity} maxFontSize={fontSize} />
        <Fill>
          <Text variant="control" color={phase === 'finished' ? 'text' : 'textSecondary'} numberOfLines={1}>
            {status}
          </Text>
        </Fill>
        {phase === 'running' && <Icon name="chevron-forward" color="textSecondary" />}
      </Touchable>
      {phase !== 'running' && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={translateMessage('timer.reset')}
          onPress={() => resetTimer()}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    marginHorizontal: spacing.screenMargin,
    marginTop: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: palette.accentText,
    backgroundColor: palette.surface,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
}));
