import debounce from 'lodash/debounce';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_INTERVAL_MS = 300;

const useIsBlocking = create(() => false);
const scheduleUnblock = debounce(() => useIsBlocking.setState(false), DOUBLE_TAP_INTERVAL_MS);

/** A button often gives way to another in the same position, which the second half of a double tap must not press. */
export function blockSecondTap(): void {
  useIsBlocking.setState(true);
  scheduleUnblock();
}

/** Covers the app for a moment after `blockSecondTap`. */
export function DoubleTapGuard(): ReactElement | null {
  return useIsBlocking() ? <View collapsable={false} pointerEvents="box-only" style={StyleSheet.absoluteFill} /> : null;
}
