import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 560;

/** True for a phone in landscape, and false for a tablet in either orientation. */
export function useIsShortLandscape() {
  const { width, height } = useWindowDimensions();
  return width > height && height < MIN_REGULAR_HEIGHT;
}
