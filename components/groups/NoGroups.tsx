import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ShirtsIllustration } from '@/components/ui/ShirtsIllustration';
import { Skeleton } from '@/components/ui/Skeleton';
import { translateMessage } from '@/lib/i18n';
import { useSyncStore } from '@/store/useSyncStore';

/** An empty list means "no groups" only after the first download has finished. */
export function NoGroups({ onCreate }: { onCreate: () => void }): ReactElement {
  const { state, hasCompletedFirstPull, downloadedRowCount } = useSyncStore((store) => store.status);
  const createAction = { label: translateMessage('groups.create'), icon: 'add', onPress: onCreate } as const;

  if (hasCompletedFirstPull) {
    return (
      <EmptyState
        illustration={<ShirtsIllustration />}
        title={translateMessage('groups.emptyTitle')}
        message={translateMessage('groups.emptyMessage')}
        action={createAction}
      />
    );
  }
  if (state === 'offline' || state === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={translateMessage('groups.downloadStalledTitle')}
        message={translateMessage('groups.downloadStalledMessage')}
        action={createAction}
      />
    );
  }
  return <Skeleton hasTallRows message={translateMessage('groups.downloading', { count: downloadedRowCount })} />;
}
