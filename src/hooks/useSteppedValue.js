import { useLayoutEffect, useRef } from 'react';

import { clampToRange, snapToStep } from '../domain/numbers';
import { useHaptics } from './useHaptics';
import { useStableCallback } from './useStableCallback';

/** Moves value within range, with a light tick for each step and a firm tick at a limit. */
export function useSteppedValue({ value, range, onChange }) {
  const haptics = useHaptics();
  // Steps can arrive faster than renders, so each one starts from the last value emitted.
  const latestValueRef = useRef(value);
  useLayoutEffect(() => {
    latestValueRef.current = value;
  }, [value]);

  const constrainValue = (target) => clampToRange(snapToStep(target, range), range);

  /** Returns false at a limit. */
  function emitValue(nextValue) {
    const isAtLimit = nextValue === range.min || nextValue === range.max;
    if (isAtLimit) haptics.playFirmTick();
    else haptics.playTick();
    latestValueRef.current = nextValue;
    onChange(nextValue);
    return !isAtLimit;
  }

  function stepValue(direction) {
    return emitValue(constrainValue(latestValueRef.current + direction * range.step));
  }

  function slideValue(target) {
    const nextValue = constrainValue(target);
    if (nextValue !== latestValueRef.current) emitValue(nextValue);
  }

  return { stepValue: useStableCallback(stepValue), slideValue };
}
