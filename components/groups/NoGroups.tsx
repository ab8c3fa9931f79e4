import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ShirtsIllustration } from '@/components/ui/ShirtsIllustration';
import { Skeleton } from '@/components/ui/Skeleton';
import { translate } from '@/lib/i18n';
import { useSyncStore } from '@/store/useSyncStore';

/** An empty list means "no groups" only after the first download has finished. */
export function NoGroups({ onCreate }: { onCreate: () => void }): ReactElement {
  const { state, hasCompletedFirstPull, downloadedRowCount } = useSyncStore((store) => store.status);
  const createAction = { label: translate('groups.create'), icon: 'add', onPress: onCreate } as const;

  if (hasCompletedFirstPull) {
    return (
      <EmptyState
        illustration={<ShirtsIllustration />}
        title={translate('groups.emptyTitle')}
        message={translate('groups.emptyMessage')}
        action={createAction}
      />
    );
  }
  if (state === 'offline' || state === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={translate('groups.downloadStalledTitle')}
        message={translate('groups.downloadStalledMessage')}
        action={createAction}
      />
    );
  }
  return <Skeleton hasTallRows message={translate('groups.downloading', { count: downloadedRowCount })} />;
}
