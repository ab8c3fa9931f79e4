import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { GroupContentContext, useGroupContent } from '@/lib/hooks/useGroupContent';

/** Wraps each of a group's screens, so that an edit reaches the visible screen before the covered ones. */
export function FocusedGroupContent({ children }: { children: ReactNode }): ReactElement {
  const content = useGroupContent();
  const deferredContent = useDeferredValue(content);
  return <GroupContentContext value={useIsFocused() ? content : deferredContent}>{children}</GroupContentContext>;
}
