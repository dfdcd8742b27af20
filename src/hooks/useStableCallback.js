import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function whose identity never changes, and which calls the latest callback. For events only. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
