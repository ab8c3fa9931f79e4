import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/lib/theme/tokens';

import { Fill, Row } from './Row';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export function SectionHeader({ title, action }: { title: string; action?: TextButtonProps | false }): ReactElement {
  return (
    <Row style={styles.header}>
      <Fill>
        <Text role="heading" variant="sectionLabel" color="textSecondary">
          {title}
        </Text>
      </Fill>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: sizes.touchTarget } });
