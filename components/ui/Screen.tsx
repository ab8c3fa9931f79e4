import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/theme';

/** Content that every screen shows above its header, such as the running timer. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The frame of a route: keeps a `Header` and a `ScreenBody` clear of the notch and the keyboard. */
export function Screen({ children, hidesBanner }: { children: ReactNode; hidesBanner?: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // ScreenBody already pads by the bottom inset, which the keyboard covers.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {!hidesBanner && banner}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({ screen: { flex: 1, backgroundColor: palette.background } }));
