import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { createThemedStyles } from '@/lib/theme/theme';
import { sizes, spacing } from '@/lib/theme/tokens';

import { Text } from './Text';

const scrollProps = { keyboardShouldPersistTaps: 'always', alwaysBounceVertical: false } as const;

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
  const contentStyle = [styles.content, isSideBar && styles.sideContent];
  return (
    <View style={[styles.bar, isSideBar && styles.sideBar, { paddingBottom: insets.bottom + spacing.xxs }]}>
      {above && (
        <ScrollView style={styles.above} contentContainerStyle={contentStyle} {...scrollProps}>
          {above}
        </ScrollView>
      )}
      <ScrollView style={styles.main} contentContainerStyle={contentStyle} {...scrollProps}>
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
  bar: {
    justifyContent: 'flex-end',
    maxHeight: '60%',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  sideBar: {
    width: sizes.sideBarWidth,
    maxHeight: '100%',
    paddingTop: 0,
    borderTopWidth: 0,
    backgroundColor: palette.background,
  },
  // When height is short, the controls above give way first, so that the buttons stay in view.
  above: { flexGrow: 0, flexShrink: 1000 },
  main: { flexGrow: 0, flexShrink: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    gap: spacing.xs,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.xs,
  },
  sideContent: { paddingLeft: 0 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttonColumn: { gap: spacing.xs },
}));
