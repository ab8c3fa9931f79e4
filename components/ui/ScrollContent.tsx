import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

/** Scrolling content inside the screen margins, for screens that are not lists. */
export function ScrollContent({ children, gap }: { children: ReactNode; gap?: keyof typeof spacing }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, gap && { gap: spacing[gap] }]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.lg },
});
