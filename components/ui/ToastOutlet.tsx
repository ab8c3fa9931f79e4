import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { translateMessage } from '@/lib/i18n';
import { createThemedStyles } from '@/lib/theme/theme';
import { floatingShadow, sizes, spacing } from '@/lib/theme/tokens';
import { hideToast, useToastStore } from '@/store/useToastStore';

import { Banner } from './Banner';
import { Entrance } from './Entrance';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 8000;

/** Announces each toast and hides it in time. Called once, at the root, so that navigation does not restart the timeout. */
export function useToastTimeout(): void {
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    return useToastStore.subscribe(({ toast }) => {
      clearTimeout(timeout);
      if (!toast) return;
      AccessibilityInfo.announceForAccessibility(toast.message);
      timeout = setTimeout(hideToast, toast.undo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS);
    });
  }, []);
}

async function undoToastAction(): Promise<void> {
  const { toast } = useToastStore.getState();
  hideToast();
  await toast?.undo?.();
}

/** Draws the current toast. The focused screen or the open sheet places it clear of its own buttons. */
export function ToastOutlet(): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  return (
    <Entrance key={toast.message} style={styles.container}>
      <Banner tone={toast.tone ?? 'success'} message={toast.message} onDismiss={hideToast} style={styles.toast}>
        {toast.undo && <TextButton label={translateMessage('common.undo')} onPress={undoToastAction} />}
      </Banner>
    </Entrance>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  toast: { borderColor: palette.control, backgroundColor: palette.surfaceRaised, boxShadow: floatingShadow },
}));
