import { useDeferredValue } from 'react';

/** Updates children in a later, interruptible render, so that the rest of an update paints first. */
export function Deferred({ children }) {
  return useDeferredValue(children);
}
