import { useEffect, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet, SheetContent } from '@/components/ui/Sheet';
import { formatNameList, translateMessage } from '@/lib/i18n';
import type { SyncNotice } from '@/lib/sync';
import { closeSheet, openSheet, useIsSheetOpen } from '@/store/useSheetStore';
import { clearSyncNotices, useSyncStore } from '@/store/useSyncStore';

const MAX_LISTED_NAMES = 10;

function describeNotice(notice: SyncNotice): string {
  if (notice.kind === 'groupPurged') return translateMessage('sync.groupPurged', { name: notice.groupName });
  const summary = translateMessage('sync.changesRejected', { count: notice.changeCount });
  if (notice.names.length === 0) return summary;
  return `${summary} ${translateMessage('sync.affectedNames', { names: formatNameList(notice.names, MAX_LISTED_NAMES) })}`;
}

function dismissNotices(): void {
  clearSyncNotices();
  closeSheet();
}

function NoticeSheet(): ReactElement {
  const notices = useSyncStore((store) => store.notices);
  return (
    <Sheet title={translateMessage('sync.noticeTitle')} onDismiss={dismissNotices}>
      <SheetContent buttons={<Button label={translateMessage('common.ok')} onPress={dismissNotices} />}>
        {notices.map((notice, index) => (
          <Banner key={index} tone="warning" message={describeNotice(notice)} />
        ))}
      </SheetContent>
    </Sheet>
  );
}

/** Tells the organiser about discarded edits, as soon as no other sheet is open. */
export function useSyncNotices(): void {
  const notices = useSyncStore((store) => store.notices);
  const isSheetOpen = useIsSheetOpen();

  useEffect(() => {
    if (notices.length > 0 && !isSheetOpen) openSheet(<NoticeSheet />);
  }, [notices, isSheetOpen]);
}
