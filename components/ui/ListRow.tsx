import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowProps = {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  iconFill?: string;
  /** Drawn at the end of the row: a chevron, a switch or a tick. */
  accessory?: ReactNode;
  onPress?: () => unknown;
  role?: 'button' | 'switch' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
};

export function ListRow(props: ListRowProps): ReactElement {
  const { label, description, value, icon, iconFill, accessory, onPress, role, isChecked, isDestructive, disabled } =
    props;
  const content = (
    <>
      {icon && <Icon name={icon} fill={iconFill} color={isDestructive ? 'danger' : 'accentText'} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A row that leads to another screen or a sheet. */
export function LinkRow(props: ListRowProps): ReactElement {
  return <ListRow {...props} accessory={<Icon name="chevron-forward" size={iconSizes.sm} color="textSecondary" />} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '50%', marginLeft: -spacing.xxs, textAlign: 'right' },
});
