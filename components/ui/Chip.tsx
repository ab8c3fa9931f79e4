import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { iconSizes, radii, sizes, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isMuted?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  icon,
  role,
  isChecked,
  isMuted,
  accessibilityHint,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const isHighlighted = role === 'radio' && isChecked;
  const restingColor = isMuted ? 'textSecondary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={[styles.chip, isMuted && styles.muted, isHighlighted && styles.highlighted, style]}
    >
      {icon && <Icon name={icon} size={iconSizes.sm} color={isChecked ? 'success' : 'textSecondary'} />}
      <Text
        variant="control"
        color={isHighlighted ? 'accentText' : restingColor}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: palette.surfaceRaised,
    backgroundColor: palette.surfaceRaised,
  },
  muted: { borderColor: palette.border, backgroundColor: 'transparent' },
  highlighted: { borderColor: palette.accentText },
  label: { flexShrink: 1 },
}));
