import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useGoBack } from '@/lib/hooks/useGoBack';
import { translateMessage } from '@/lib/i18n';
import { sizes, spacing } from '@/lib/theme/tokens';

import { IconButton } from './IconButton';
import { Fill, Row } from './Row';
import { Text } from './Text';

/** The average width of a letter in the large title style. */
const TITLE_CHARACTER_WIDTH = 13.5;

const SWITCHER_WIDTH = 320;

type Props = {
  title: string;
  backIcon?: 'chevron-back' | 'chevron-down' | 'close';
  onBack?: () => void;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Icon buttons at the end of the title row. */
  actions?: ReactNode;
  /** Tabs or a segmented control: under the title on a phone, beside it in a wide window. */
  switcher?: ReactNode;
};

export function Header({ title, backIcon = 'chevron-back', onBack, leading, actions, switcher }: Props): ReactElement {
  const goBack = useGoBack();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width > sizes.maxFormWidth;
  const titleWidth = width - 2 * spacing.md - (actions ? 3 : 1) * sizes.touchTarget;
  const isLongTitle =
    title.length * TITLE_CHARACTER_WIDTH * fontScale > titleWidth - (isWide && switcher ? SWITCHER_WIDTH : 0);
  const backLabel = translateMessage(backIcon === 'chevron-back' ? 'common.back' : 'common.close');
  return (
    <View>
      <Row gap="xxs" style={styles.titleRow}>
        {leading ?? <IconButton icon={backIcon} label={backLabel} onPress={onBack ?? goBack} />}
        <Fill>
          <Text role="heading" variant={isLongTitle ? 'cardTitle' : 'screenTitle'} numberOfLines={2}>
            {title}
          </Text>
        </Fill>
        {switcher && isWide && <View style={styles.inlineSwitcher}>{switcher}</View>}
        <View style={styles.actions}>{actions}</View>
      </Row>
      {switcher && !isWide && <View style={styles.stackedSwitcher}>{switcher}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.header, paddingHorizontal: spacing.screenMargin / 2 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  inlineSwitcher: { width: SWITCHER_WIDTH, marginHorizontal: spacing.xs },
  stackedSwitcher: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
});
