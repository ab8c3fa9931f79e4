import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { iconSizes, radii, spacing } from '@/lib/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  isError?: boolean;
  action?: ButtonProps;
};

export function EmptyState({ title, message, icon, illustration, isError, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={iconSizes.xl} color={isError ? 'danger' : 'accentText'} />
        </View>
      )}
      <View role={isError ? 'alert' : undefined} style={styles.texts}>
        <Text role="heading" variant="screenTitle" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && (
        <Row style={styles.action}>
          <Button {...action} />
        </Row>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.screenMargin,
  },
  iconCircle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.surfaceRaised,
  },
  texts: { width: '100%', maxWidth: 320, gap: spacing.xs },
  action: { width: '100%', maxWidth: 240, marginTop: spacing.xxs },
}));
