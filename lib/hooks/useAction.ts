import { useRef, useState } from 'react';

import { translateMessage } from '@/lib/i18n';
import { showToast } from '@/store/useToastStore';

/** Runs a user-triggered action, and reports a failure in a toast instead of leaving a rejection unhandled. */
export async function runAction(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    console.warn(error);
    showToast({ message: translateMessage('common.actionFailed'), tone: 'error' });
  }
}

type Action<Arguments extends unknown[]> = { run: (...args: Arguments) => Promise<void>; isRunning: boolean };

/** Wraps `action` so that calls made while it is running, such as a double tap, are ignored. */
export function useAction<Arguments extends unknown[]>(action: (...args: Arguments) => unknown): Action<Arguments> {
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runOnce(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await runAction(() => action(...args));
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run: runOnce, isRunning };
}
