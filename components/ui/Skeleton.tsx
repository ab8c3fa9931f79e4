import range from 'lodash/range';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { translateMessage } from '@/lib/i18n';
import { createThemedStyles, usePalette } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { Row } from './Row';
import { Text } from './Text';

const ROW_COUNT = 4;

/** Placeholder rows for a list that is loading. `message` adds a spinner, for waits long enough to explain. */
export function Skeleton({ hasTallRows, message }: { hasTallRows?: boolean; message?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? translateMessage('common.loading')}
      style={styles.container}
    >
      {message !== undefined && <Spinner message={message} />}
      {range(ROW_COUNT).map((index) => (
        <View key={index} style={[styles.row, hasTallRows && styles.tallRow, { opacity: 1 - index / ROW_COUNT }]} />
      ))}
    </View>
  );
}

export function Spinner({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row gap="sm" style={styles.spinner}>
      <ActivityIndicator aria-hidden color={palette.accentText} />
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xxs,
  },
  row: { height: 60, borderRadius: radii.lg, backgroundColor: palette.surfaceRaised },
  tallRow: { height: 118 },
  spinner: { justifyContent: 'center', paddingVertical: spacing.md },
  message: { flexShrink: 1 },
}));
