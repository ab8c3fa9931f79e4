import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/lib/hooks/useAndroidBackButton';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { translateMessage } from '@/lib/i18n';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { closeSheet } from '@/store/useSheetStore';

import { Banner } from './Banner';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { ToastOutlet } from './ToastOutlet';

type Props = {
  title: string;
  children: ReactNode;
  /** Makes dismissal ask before discarding what was typed. */
  hasUnsavedInput?: boolean;
  onDismiss?: () => void;
};

/** The frame of every bottom sheet. Pass it, or a component that renders it, to `openSheet`. */
export function Sheet({ title, children, hasUnsavedInput, onDismiss = closeSheet }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestDismissal(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onDismiss();
  }

  useAndroidBackButton(requestDismissal);
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={requestDismissal}
      style={StyleSheet.absoluteFill}
    >
      <Entrance offset={0} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} onPress={requestDismissal} style={styles.backdrop} />
      </Entrance>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.xs }]}
      >
        <ToastOutlet />
        <Entrance offset={spacing.xxl} style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
          <Row style={styles.header}>
            <Fill>
              <Text role="heading" variant="cardTitle" numberOfLines={2}>
                {title}
              </Text>
            </Fill>
            <IconButton
              icon="close"
              color="textSecondary"
              label={translateMessage('common.close')}
              onPress={requestDismissal}
            />
          </Row>
          {isConfirmingDiscard && (
            <Banner tone="warning" message={translateMessage('common.discardQuestion')} style={styles.discardBanner}>
              <TextButton label={translateMessage('common.discard')} onPress={onDismiss} />
              <TextButton
                label={translateMessage('common.keepEditing')}
                onPress={() => setIsConfirmingDiscard(false)}
              />
            </Banner>
          )}
          {children}
        </Entrance>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A sheet's fields or text, then its buttons. They scroll together when the keyboard leaves little room. */
export function SheetContent({ children, buttons }: { children: ReactNode; buttons: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      {children}
      <Row gap="sm" wraps style={styles.buttons}>
        {buttons}
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: palette.surface,
  },
  header: { paddingLeft: spacing.screenMargin, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  discardBanner: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.sm, borderColor: palette.accentText },
  content: { gap: spacing.md, paddingHorizontal: spacing.screenMargin },
  buttons: { paddingVertical: spacing.xxs },
}));
