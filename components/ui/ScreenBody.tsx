import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { sizes, spacing } from '@/lib/theme/tokens';
import { useIsSheetOpen } from '@/store/useSheetStore';

import { Row } from './Row';
import { ToastOutlet } from './ToastOutlet';

/** The width available to a screen's content, so that lists can choose their columns before the first layout. */
export const ContentWidthContext = createContext(0);

type Props = {
  children: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Centres the content in a column of form width on tablets. */
  isNarrow?: boolean;
};

export function ScreenBody({ children, footer, floatingButton, isNarrow }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const hasSideBar = useIsShortWindow() && Boolean(footer);
  const availableWidth = width - insets.left - insets.right - (hasSideBar ? sizes.sideBarWidth : 0);
  const contentWidth = isNarrow ? Math.min(availableWidth, sizes.maxFormWidth) : availableWidth;

  return (
    <View style={[styles.body, hasSideBar && styles.bodyWithSideBar]}>
      <View style={[styles.main, (!footer || hasSideBar) && { marginBottom: insets.bottom }]}>
        <View style={[styles.content, { width: contentWidth }]}>
          <ContentWidthContext value={contentWidth}>{children}</ContentWidthContext>
        </View>
        <View style={styles.overlay}>
          <FocusedToastOutlet />
          {floatingButton && <Row style={styles.floatingButton}>{floatingButton}</Row>}
        </View>
      </View>
      {footer}
    </View>
  );
}

function FocusedToastOutlet(): ReactElement | null {
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  return isFocused && !isSheetOpen ? <ToastOutlet /> : null;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bodyWithSideBar: { flexDirection: 'row' },
  // Above the footer, so that something dragged out of the content stays visible.
  main: { flex: 1, zIndex: 1 },
  content: { flex: 1, alignSelf: 'center' },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  floatingButton: { alignSelf: 'flex-end', marginRight: spacing.screenMargin, marginBottom: spacing.screenMargin },
});
