import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { createThemedStyles } from '@/lib/theme/theme';
import { sizes, spacing } from '@/lib/theme/tokens';

import { Text } from './Text';

type Props = {
  /** Buttons, the main one last. */
  children: ReactNode;
  /** Why a button is disabled. */
  hint?: string | false | null;
  above?: ReactNode;
  below?: ReactNode;
  /** Covers the whole bar. */
  overlay?: ReactNode;
};

/** A screen's actions: along the bottom, or down the right side of a phone in landscape. */
export function ActionBar({ children, hint, above, below, overlay }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSideBar = useIsShortWindow();
  return (
    <View style={[styles.bar, isSideBar && styles.sideBar, { paddingBottom: insets.bottom }]}>
      <ScrollView
        contentContainerStyle={[styles.content, isSideBar && styles.sideContent]}
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
      >
        {above}
        {hint ? (
          <Text variant="caption" color="textSecondary" isCentered>
            {hint}
          </Text>
        ) : null}
        <View style={isSideBar ? styles.buttonColumn : styles.buttonRow}>{children}</View>
        {below}
      </ScrollView>
      {overlay}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { maxHeight: '60%', borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  sideBar: { width: sizes.sideBarWidth, maxHeight: '100%', borderTopWidth: 0, backgroundColor: palette.background },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    gap: spacing.xs,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.sm,
  },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttonColumn: { gap: spacing.xs },
  sideContent: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 0, paddingLeft: 0 },
}));
