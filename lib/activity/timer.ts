import type { TimerPreset } from '@/lib/api/types';

export type TimerMode = TimerPreset['mode'];

/** Time is derived from timestamps, so it stays right while the app's own timers are suspended. */
export type Timer = {
  mode: TimerMode;
  durationSeconds: number;
  phase: 'idle' | 'running' | 'paused' | 'finished';
  /** When the timer was last started or resumed, in epoch milliseconds. */
  resumedAt: number;
  /** The time that had elapsed before `resumedAt`. */
  accumulatedMs: number;
};

export function getElapsedMs({ phase, resumedAt, accumulatedMs }: Timer, currentTime: number): number {
  return accumulatedMs + (phase === 'running' ? Math.max(0, currentTime - resumedAt) : 0);
}

export function getRemainingMs(timer: Timer, currentTime: number): number {
  return Math.max(0, timer.durationSeconds * 1000 - getElapsedMs(timer, currentTime));
}

/** A countdown rounds up, so that it reads 00:00 only at the end. */
export function getDisplayedSeconds(timer: Timer, currentTime: number): number {
  if (timer.mode === 'stopwatch') return Math.floor(getElapsedMs(timer, currentTime) / 1000);
  return Math.ceil(getRemainingMs(timer, currentTime) / 1000);
}

/** The filled share of the dial, from 0 to 1: what is left of a countdown, or a stopwatch's current minute. */
export function getDialFraction(timer: Timer, currentTime: number): number {
  if (timer.mode === 'stopwatch') return (getElapsedMs(timer, currentTime) / 60_000) % 1;
  return getRemainingMs(timer, currentTime) / (timer.durationSeconds * 1000);
}

/** Returns "05:00", or "5:00" with a `minuteDigitCount` of 1. */
export function formatDuration(totalSeconds: number, minuteDigitCount = 2): string {
  const minutes = String(Math.floor(totalSeconds / 60)).padStart(minuteDigitCount, '0');
  return `${minutes}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
