import type { ReactElement } from 'react';

import { Spinner } from '@/components/ui/Skeleton';
import { translateMessage } from '@/lib/i18n';
import { useSyncStore } from '@/store/useSyncStore';

/** Says that the list below is incomplete while a device's first download is under way. */
export function DownloadProgress(): ReactElement | null {
  const { state, hasCompletedFirstPull, downloadedRowCount } = useSyncStore((store) => store.status);
  if (hasCompletedFirstPull || state !== 'syncing' || downloadedRowCount === 0) return null;
  return <Spinner message={translateMessage('groups.downloading', { count: downloadedRowCount })} />;
}
