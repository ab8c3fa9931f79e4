import { useEffect, useState } from 'react';

import { useIsAppInForeground } from './useIsAppInForeground';

/** Returns `Date.now()`, refreshed every `intervalMs` and on return to the foreground. `null` stops the refresh. */
export function useCurrentTime(intervalMs: number | null): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const isInForeground = useIsAppInForeground();

  useEffect(() => {
    if (intervalMs === null || !isInForeground) return;
    const updateTime = (): void => setCurrentTime(Date.now());
    updateTime();
    const interval = setInterval(updateTime, intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs, isInForeground]);

  return currentTime;
}
