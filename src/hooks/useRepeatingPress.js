import { useCallback, useEffect, useRef } from 'react';

const HOLD_DELAY_MS = 350;
const INITIAL_INTERVAL_MS = 160;
const MIN_INTERVAL_MS = 50;
const INTERVAL_FACTOR = 0.85;

/**
 * Pressable props that call applyStep once for a tap, and repeatedly at a rising rate while held.
 * Repetition ends when applyStep returns false.
 */
export function useRepeatingPress(applyStep) {
  const timeoutIdRef = useRef(null);
  const stopRepeating = useCallback(() => clearTimeout(timeoutIdRef.current), []);
  useEffect(() => stopRepeating, [stopRepeating]);

  function repeatStep(intervalMs) {
    if (!applyStep()) return;
    const nextIntervalMs = Math.max(MIN_INTERVAL_MS, intervalMs * INTERVAL_FACTOR);
    timeoutIdRef.current = setTimeout(() => repeatStep(nextIntervalMs), intervalMs);
  }

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress: applyStep,
    onLongPress: () => repeatStep(INITIAL_INTERVAL_MS),
    onPressOut: stopRepeating,
  };
}
