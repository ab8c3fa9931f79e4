import { Keyboard } from 'react-native';

/** Lets the last row scroll clear of a toast or a floating button. */
export const LIST_BOTTOM_PADDING = 88;

/** Props for every FlashList. */
export const listDefaults = {
  // Otherwise a row added at the top would appear above the viewport.
  maintainVisibleContentPosition: { disabled: true },
  // Fills the viewport in one or two layout passes instead of five.
  overrideProps: { initialDrawBatchSize: 10 },
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
  tabIndex: 0,
} as const;
