import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { translateMessage } from '@/lib/i18n';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';
import { openSheet } from '@/store/useSheetStore';
import { useSyncStore } from '@/store/useSyncStore';

import { SyncSheet, syncStateIcons } from './SyncSheet';

const MAX_BADGE_COUNT = 99;

export function SyncButton(): ReactElement {
  const styles = useStyles();
  const { state, pendingCount } = useSyncStore((store) => store.status);
  const { name, color } = syncStateIcons[state];
  const stateLabel = translateMessage('sync.buttonLabel', { state: translateMessage(`sync.titles.${state}`) });
  const label =
    pendingCount > 0 ? `${stateLabel}, ${translateMessage('sync.pendingCount', { count: pendingCount })}` : stateLabel;

  return (
    <View>
      <IconButton icon={name} color={color} label={label} onPress={() => openSheet(<SyncSheet />)} />
      {pendingCount > 0 && state !== 'syncing' && (
        <View aria-hidden style={styles.badge}>
          <Text variant="toolLabel" color="onFill" isCentered>
            {pendingCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : pendingCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: 0,
    minWidth: spacing.md,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
}));
