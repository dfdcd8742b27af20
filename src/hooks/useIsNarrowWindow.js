import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True when the window holds less text across than a standard phone at the default text size. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
