import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/lib/theme/theme';
import { iconSizes, radii, sizes, spacing } from '@/lib/theme/tokens';

type Props = { accessibleLabel: string; onPress: () => unknown; icon?: IconName; label?: string; isPrimary?: boolean };

/** A button on a team's colour. */
export function PointButton({ accessibleLabel, onPress, icon, label, isPrimary }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibleLabel} onPress={onPress} style={[styles.button, isPrimary && styles.primary]}>
      {icon && <Icon name={icon} size={iconSizes.lg} color="onFill" />}
      {label !== undefined && (
        <Text variant="button" color={isPrimary ? 'white' : 'onFill'} maxFontSizeMultiplier={1.1} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
    backgroundColor: palette.onFillTint,
  },
  primary: { backgroundColor: palette.onFill },
  label: { paddingVertical: spacing.sm + 2 },
}));
