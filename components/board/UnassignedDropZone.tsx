import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { translateMessage } from '@/lib/i18n';
import { createThemedStyles, usePalette } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { DropZoneState } from './useChipDrag';

/** Covers the action bar during a drag, so that Unassigned is in reach wherever the list is scrolled. */
export function UnassignedDropZone({ state }: { state: SharedValue<DropZoneState> }): ReactElement {
  const styles = useStyles();
  const { accentText, control } = usePalette();
  const insets = useSafeAreaInsets();
  const coverStyle = useAnimatedStyle(() => ({ opacity: state.get() === 'hidden' ? 0 : 1 }));
  const outlineStyle = useAnimatedStyle(() => ({ borderColor: state.get() === 'targeted' ? accentText : control }));
  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, styles.cover, { paddingBottom: insets.bottom + spacing.sm }, coverStyle]}
    >
      <Animated.View style={[styles.outline, outlineStyle]}>
        <Icon name="person-remove-outline" color="textSecondary" />
        <Text variant="bodyStrong" color="textSecondary">
          {translateMessage('teams.unassigned')}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cover: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.sm, backgroundColor: palette.surface },
  outline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
}));
