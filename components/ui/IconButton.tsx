import type { ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme/palettes';
import { createThemedStyles } from '@/lib/theme/theme';
import { iconSizes, radii, sizes } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorToken;
  isFilled?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, color, isFilled, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={iconSizes.lg} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  filled: { width: 48, height: 48, borderRadius: radii.pill, backgroundColor: palette.surfaceRaised },
}));
