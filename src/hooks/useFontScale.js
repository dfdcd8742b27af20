import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** The scale that text is drawn at. The system's own fontScale reaches 3.57 on iOS. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
