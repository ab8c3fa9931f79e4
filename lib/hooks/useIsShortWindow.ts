import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 500;

/** True for a phone in landscape, where bars move to the side to leave height for the content. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_WINDOW_HEIGHT && width > height;
}
