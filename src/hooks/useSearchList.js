import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useElementSize } from './useElementSize';

// In list heights. A keystroke can change every mounted row, so typing mounts only the visible ones.
const WINDOW_SIZES = { browsing: 3, typing: 1 };
const INITIAL_ROW_COUNT = 6;

/**
 * For a FlatList whose header holds a summary panel and a SearchField. Focusing the field scrolls
 * the panel away, so that rows clear the keyboard.
 */
export function useSearchList() {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [listSize, measureList] = useElementSize();
  const [summarySize, measureSummary] = useElementSize();
  const summaryHeight = summarySize?.height ?? 0;

  function scrollToOffset(offset) {
    listRef.current.scrollToOffset({ offset, animated: false });
  }

  function startSearch() {
    scrollToOffset(summaryHeight);
    setIsSearchFocused(true);
  }

  function endSearch() {
    Keyboard.dismiss();
    setIsSearchFocused(false);
  }

  return {
    listProps: {
      ref: listRef,
      // Without strictMode, FlatList wraps renderItem anew and re-renders every cell.
      strictMode: true,
      initialNumToRender: INITIAL_ROW_COUNT,
      windowSize: isSearchFocused ? WINDOW_SIZES.typing : WINDOW_SIZES.browsing,
      // Android's default detaches off-screen views, which would blur the search field.
      removeClippedSubviews: false,
      keyboardShouldPersistTaps: 'handled',
      onScrollBeginDrag: endSearch,
      onLayout: measureList,
    },
    fieldProps: { onFocus: startSearch, onBlur: () => setIsSearchFocused(false) },
    // Keeps the scroll offset valid for any row count, so that the search field does not move.
    minContentHeight: (listSize?.height ?? 0) + summaryHeight,
    measureSummary,
    scrollToOffset,
  };
}
