import { useWindowDimensions } from 'react-native';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useIsLargeText } from './useIsLargeText';

const MIN_TWO_COLUMN_WIDTH = 720;
const MIN_WINDOW_HEIGHTS = { footer: 560, pinnedPreview: 720, tallLayout: 960 };

/** Decides which parts of the Bench stay pinned while its inputs scroll. */
export function useBenchLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const hasScrollingPreview =
    isLargeText || (!hasTwoColumns && height < MIN_WINDOW_HEIGHTS.pinnedPreview);

  return {
    hasTwoColumns,
    hasScrollingPreview,
    hasPinnedPreview: !hasScrollingPreview && !isKeyboardVisible,
    hasFooter: height / fontScale >= MIN_WINDOW_HEIGHTS.footer && !isKeyboardVisible,
    hasTallColumns: hasTwoColumns && height >= MIN_WINDOW_HEIGHTS.tallLayout,
  };
}
