import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Sheet, SheetContent } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { translateMessage } from '@/lib/i18n';
import { iconSizes } from '@/lib/theme/tokens';
import { useSyncStore } from '@/store/useSyncStore';

export const syncStateIcons = {
  synced: { name: 'cloud-done-outline', color: 'textSecondary' },
  syncing: { name: 'cloud-upload', color: 'textSecondary' },
  pending: { name: 'cloud-upload-outline', color: 'accentText' },
  offline: { name: 'cloud-offline-outline', color: 'textSecondary' },
  failed: { name: 'thunderstorm-outline', color: 'danger' },
} as const;

export function SyncSheet(): ReactElement {
  const { state, pendingCount } = useSyncStore((store) => store.status);
  const manualSync = useAction(useAccount().syncEngine.syncNow);
  return (
    <Sheet title={translateMessage(`sync.titles.${state}`)}>
      <SheetContent
        buttons={
          <Button
            icon="sync"
            label={translateMessage('sync.syncNow')}
            isBusy={manualSync.isRunning}
            onPress={manualSync.run}
          />
        }
      >
        <Row gap="md">
          <Icon {...syncStateIcons[state]} size={iconSizes.xl} />
          <Fill>
            <Text color="textSecondary">{translateMessage(`sync.messages.${state}`)}</Text>
          </Fill>
        </Row>
        {pendingCount > 0 && (
          <Banner tone="info" message={translateMessage('sync.pendingCount', { count: pendingCount })} />
        )}
      </SheetContent>
    </Sheet>
  );
}
