import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => unknown;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => option !== value && onChange(option)}
          style={styles.segment}
        >
          <View style={[styles.pill, option === value && styles.selectedPill]}>
            <Text
              variant="control"
              color={option === value ? 'accentText' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.5}
            >
              {getOptionLabel(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.xl },
  selectedPill: { backgroundColor: palette.surfaceRaised },
}));
