import type { ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme/palettes';
import { createThemedStyles } from '@/lib/theme/theme';
import { iconSizes, radii, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string; accessibleLabel?: string; icon?: IconName; iconColor?: ColorToken };

export function Tag({ label, accessibleLabel = label, icon, iconColor }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible role="group" aria-label={accessibleLabel} gap="xxs" style={styles.tag}>
      {icon && <Icon name={icon} size={iconSizes.sm} color={iconColor} />}
      <Text variant="captionStrong">{label}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tag: { minHeight: 26, paddingHorizontal: spacing.xs, borderRadius: radii.sm, backgroundColor: palette.surfaceRaised },
}));
