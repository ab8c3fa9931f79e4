import { create } from 'zustand';

import { getElapsedMs, type Timer } from '@/lib/activity/timer';
import { translateMessage } from '@/lib/i18n';

import { showToast } from './useToastStore';

export const useTimerStore = create<Timer>(() => ({
  mode: 'countdown',
  durationSeconds: 300,
  phase: 'idle',
  resumedAt: 0,
  accumulatedMs: 0,
}));

/** Resumes a paused timer, and otherwise starts from the beginning. */
export function startTimer(): void {
  useTimerStore.setState(({ phase, accumulatedMs }) => ({
    phase: 'running',
    resumedAt: Date.now(),
    accumulatedMs: phase === 'finished' ? 0 : accumulatedMs,
  }));
}

export function pauseTimer(): void {
  useTimerStore.setState((timer) => ({ phase: 'paused', accumulatedMs: getElapsedMs(timer, Date.now()) }));
}

export function finishTimer(): void {
  useTimerStore.setState(({ durationSeconds }) => ({ phase: 'finished', accumulatedMs: durationSeconds * 1000 }));
}

/** Returns to the start, with new `settings` if given. Interrupting a timer in progress can be undone. */
export function resetTimer(settings?: Partial<Pick<Timer, 'mode' | 'durationSeconds'>>): void {
  const previousTimer = useTimerStore.getState();
  useTimerStore.setState({ ...settings, phase: 'idle', accumulatedMs: 0 });
  if (previousTimer.phase === 'running' || previousTimer.phase === 'paused') {
    showToast({ message: translateMessage('timer.resetDone'), undo: () => useTimerStore.setState(previousTimer) });
  }
}
