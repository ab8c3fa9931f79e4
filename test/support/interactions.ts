import { act, fireEvent, screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { DeviceEventEmitter, Platform, StyleSheet, type AppStateStatus } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { PullResponse } from '@/lib/api/types';

import { EMAIL, backend, system, waitUntilIdle } from './app';

export const POLL_INTERVAL_MS = 5000;
const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab)$/;

type Name = string | RegExp;

export async function dispatchEvent(emitEvent: () => unknown) {
  await act(async () => void (await emitEvent()));
  await waitUntilIdle();
}

export function getControl(name: Name) {
  return screen.getByRole(CONTROL_ROLES, { name });
}

/** FlashList positions its cells absolutely, so after a reorder their order in the tree is not the one on screen. */
function getTopOffset(element: ReactTestInstance | null): number {
  if (!element) return 0;
  const hostStyle = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : undefined;
  return (hostStyle?.top ?? 0) + getTopOffset(element.parent);
}

/** Lists the accessible labels that match `pattern`, in reading order. */
export function listLabels(pattern: RegExp): string[] {
  const elements = sortBy(screen.queryAllByLabelText(pattern), getTopOffset);
  return elements.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Presses each named control in turn. */
export async function pressControls(...names: Name[]) {
  for (const name of names) await pressRepeatedly(name, 1);
}

/** All the presses arrive before the app can render the result of the first. */
export async function pressRepeatedly(name: Name, pressCount: number) {
  const control = getControl(name);
  await dispatchEvent(() => {
    for (let index = 0; index < pressCount; index++) fireEvent.press(control);
  });
}

export async function enterText(label: string, text: string) {
  await dispatchEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function advanceTime(durationMs: number) {
  await dispatchEvent(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(state: AppStateStatus) {
  await dispatchEvent(() => system.setAppState(state));
}

export async function setOnline(isOnline: boolean) {
  backend.isReachable = isOnline;
  await dispatchEvent(() => system.setConnected(isOnline));
}

/** Delivers another device's changes with the next poll. */
export async function receivePage(page: Partial<PullResponse>) {
  backend.pendingPages.push(page);
  await advanceTime(POLL_INTERVAL_MS);
}

export async function requestCode(email = EMAIL) {
  await enterText('E-mail address', email);
  await pressControls('Send code');
}

export async function completeSignIn(email = EMAIL) {
  await requestCode(email);
  await enterText('6-digit code', backend.mailer.lastCode);
}

export async function pressBackButton() {
  await dispatchEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Defines tests of the hardware back button, which exists only under the Android preset. */
export function describeBackButton(defineTests: () => void) {
  if (Platform.OS === 'android') describe('Android back button', defineTests);
}
