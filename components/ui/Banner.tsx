import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { translateMessage } from '@/lib/i18n';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';
import { Text } from './Text';

const toneIcons = {
  info: { name: 'information-circle', color: 'accentText' },
  success: { name: 'checkmark-circle', color: 'success' },
  warning: { name: 'warning', color: 'accentText' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

type Props = {
  tone: keyof typeof toneIcons;
  message: string;
  /** Text buttons. They move under the message when the line is too short for both. */
  children?: ReactNode;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Banner({ tone, message, children, onDismiss, style }: Props): ReactElement {
  return (
    <Card role={tone === 'error' ? 'alert' : 'status'} style={[styles.banner, onDismiss && styles.dismissible, style]}>
      <View style={styles.content}>
        <Row style={styles.message}>
          <Icon {...toneIcons[tone]} />
          <Fill>
            <Text variant="control">{message}</Text>
          </Fill>
        </Row>
        {children && <View style={styles.buttons}>{children}</View>}
      </View>
      {onDismiss && (
        <IconButton icon="close" color="textSecondary" label={translateMessage('common.dismiss')} onPress={onDismiss} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  dismissible: { paddingRight: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  // With `flexShrink` as well, Yoga would ignore the basis and never wrap the buttons.
  message: { flexGrow: 1, flexBasis: 150, paddingVertical: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: spacing.md },
});
