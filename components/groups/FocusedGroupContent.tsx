import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { GroupContentContext, useGroupContent } from '@/lib/hooks/useGroupContent';

/** Wraps each of a group's screens, so that an edit re-renders the visible one only. The others catch up on focus. */
export function FocusedGroupContent({ children }: { children: ReactNode }): ReactElement {
  const content = useGroupContent();
  const [shownContent, setShownContent] = useState(content);
  if (useIsFocused() && shownContent !== content) setShownContent(content);
  return <GroupContentContext value={shownContent}>{children}</GroupContentContext>;
}
