import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '@/lib/theme/theme';
import { durations, radii } from '@/lib/theme/tokens';

import { ListRow } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** The picture of a switch. The touchable around it has the role and state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : durations.press,
          },
        ]}
      />
    </View>
  );
}

type SwitchRowProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => unknown };

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      label={label}
      isChecked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: palette.control,
  },
  trackOn: { backgroundColor: palette.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: palette.white },
}));
