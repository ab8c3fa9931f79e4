import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { translateMessage } from '@/lib/i18n';
import { iconSizes, radii, sizes, spacing } from '@/lib/theme/tokens';

type Props = {
  source: 'file' | 'classroom' | 'contacts' | 'paste';
  icon: IconName;
  colour: string;
  disabledReason?: string;
  onPress: () => unknown;
};

export function SourceCard({ source, icon, colour, disabledReason, onPress }: Props): ReactElement {
  const title = translateMessage(`import.${source}.source`);
  const description = translateMessage(`import.${source}.description`);
  return (
    <Card>
      <Touchable
        aria-label={`${title}, ${description}`}
        disabled={disabledReason !== undefined}
        onPress={onPress}
        style={styles.button}
      >
        <View style={[styles.iconTile, { backgroundColor: colour }]}>
          <Icon name={icon} size={iconSizes.lg} color="onFill" />
        </View>
        <Fill>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Fill>
        <Icon name="chevron-forward" color="textSecondary" />
      </Touchable>
      {disabledReason !== undefined && (
        <Row style={styles.reason}>
          <Icon name="information-circle" color="accentText" />
          <Fill>
            <Text variant="control">{disabledReason}</Text>
          </Fill>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  iconTile: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  reason: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
