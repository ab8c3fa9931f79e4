import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { runAction } from '@/lib/hooks/useAction';
import { durations } from '@/lib/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  /** May be async; a rejection is shown as a toast. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: press feedback, the disabled look and failure reporting. */
export function Touchable({ onPress, style, disabled, role = 'button', ...pressableProps }: Props): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={() => void runAction(onPress)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        isPressed && styles.pressed,
        disabled && styles.disabled,
        {
          transform: [{ scale: isPressed && !isMotionReduced ? 0.97 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: durations.press,
          transitionTimingFunction: 'ease-out',
        },
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.4 },
});
