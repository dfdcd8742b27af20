import { createContext, use, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { scrollIntoView } from './scrollIntoView';

/** Holds the ref of the enclosing ScrollView. */
export const ScrollRefContext = createContext(null);

/** A View that scrolls into view on its first layout after isExpanded changes to true. */
export function ExpandableView({ isExpanded, ...props }) {
  const scrollRef = use(ScrollRefContext);
  const isMotionReduced = useReducedMotion();
  const viewRef = useRef(null);
  const hasExpandedLayoutRef = useRef(isExpanded);

  function scrollAfterExpansion() {
    if (isExpanded && !hasExpandedLayoutRef.current) {
      scrollIntoView(scrollRef?.current, viewRef.current, { isAnimated: !isMotionReduced });
    }
    hasExpandedLayoutRef.current = isExpanded;
  }

  return <View ref={viewRef} onLayout={scrollAfterExpansion} {...props} />;
}
