import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** `sheetKey` changes with every opening, so a sheet never inherits the state of the previous one. */
export const useSheetStore = create<{ sheet: ReactElement | null; sheetKey: number }>(() => ({
  sheet: null,
  sheetKey: 0,
}));

/** Shows `sheet` above the navigator, replacing the open sheet if there is one. */
export function openSheet(sheet: ReactElement): void {
  // Otherwise typing would continue in a field behind the sheet.
  Keyboard.dismiss();
  useSheetStore.setState(({ sheetKey }) => ({ sheet, sheetKey: sheetKey + 1 }));
}

export function closeSheet(): void {
  useSheetStore.setState({ sheet: null });
}

export function useIsSheetOpen(): boolean {
  return useSheetStore((state) => state.sheet !== null);
}
