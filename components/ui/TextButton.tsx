import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { iconSizes, sizes, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type TextButtonProps = { label: string; onPress: () => unknown; icon?: IconName; accessibleLabel?: string };

export function TextButton({ label, onPress, icon, accessibleLabel = label }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibleLabel} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={iconSizes.sm} color="accentText" />}
      <Text variant="control" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
