import { TextInput } from 'react-native';

import { spacing } from '../../styles/metrics';

/** Scrolls scrollView down to element, if it contains element and that ends below the viewport. */
export function scrollIntoView(scrollView, element, { isAnimated = false } = {}) {
  const content = scrollView?.getInnerViewRef();
  if (!element || !content?.contains(element)) return;

  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  const { top, bottom } = element.getBoundingClientRect();
  // An element that is taller than the viewport keeps its top edge visible.
  const distance = Math.min(bottom + spacing.xl - viewport.bottom, top - viewport.top);
  const offset = viewport.top - content.getBoundingClientRect().top;
  if (distance > 0) scrollView.scrollTo({ y: offset + distance, animated: isAnimated });
}

/** Call on layout: iOS keeps the scroll offset when the keyboard shrinks a ScrollView. */
export function scrollToFocusedInput(scrollView) {
  scrollIntoView(scrollView, TextInput.State.currentlyFocusedInput());
}
