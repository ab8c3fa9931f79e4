import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';
import { createThemedStyles, usePalette } from '@/lib/theme/theme';
import { floatingShadow, radii, sizes, spacing } from '@/lib/theme/tokens';

import { blockSecondTap } from './DoubleTapGuard';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const labelColors = {
  primary: 'onFill',
  floating: 'onFill',
  secondary: 'text',
  danger: 'danger',
} satisfies Record<string, ColorToken>;

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
};

export function Button({ label, onPress, variant = 'primary', icon, disabled, isBusy }: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = labelColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        blockSecondTap();
        return onPress();
      }}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={palette[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
  primary: { flexGrow: 3, backgroundColor: palette.accent },
  floating: {
    flexGrow: 0,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
    boxShadow: floatingShadow,
  },
  secondary: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  danger: { borderWidth: 1, borderColor: palette.danger },
  label: { flexShrink: 1 },
}));
