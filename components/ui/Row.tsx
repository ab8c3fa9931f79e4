import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

type Props = ViewProps & { gap?: keyof typeof spacing; wraps?: boolean };

/** Lays its children out side by side, centred vertically. */
export function Row({ gap = 'xs', wraps, style, ...viewProps }: Props): ReactElement {
  return <View style={[styles.row, wraps && styles.wrapping, { gap: spacing[gap] }, style]} {...viewProps} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
