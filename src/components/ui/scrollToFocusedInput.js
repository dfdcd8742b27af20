import { TextInput } from 'react-native';

import { spacing } from '../../styles/metrics';

/**
 * Scrolls scrollView down to its focused input, if that is below the viewport. Call it on layout:
 * iOS keeps the scroll offset when the keyboard shrinks a ScrollView.
 */
export function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView?.getInnerViewRef();
  if (!input || !content?.contains(input)) return;

  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  const { top, bottom } = input.getBoundingClientRect();
  // An input that is taller than the viewport keeps its first line visible.
  const distance = Math.min(bottom + spacing.xl - viewport.bottom, top - viewport.top);
  const offset = viewport.top - content.getBoundingClientRect().top;
  if (distance > 0) scrollView.scrollTo({ y: offset + distance, animated: false });
}
