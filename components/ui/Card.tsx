import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

/** Without `isPadded`, a card holds rows that bring their own padding. */
export function Card({ isPadded, style, ...viewProps }: ViewProps & { isPadded?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: { borderRadius: radii.lg, borderWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  padded: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, gap: spacing.xs },
}));
