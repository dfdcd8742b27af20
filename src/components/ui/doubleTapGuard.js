export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

// Module state, because the two taps reach different components.
let previousTap = null;

function isDoubleTap(firstTap, secondTap) {
  return (
    secondTap.timestamp - firstTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY) <
      DOUBLE_TAP_RADIUS
  );
}

/**
 * Calls onPress, except for the second tap of a double tap that began on a control with another
 * label. A press often replaces its control, as "Start soaking" does with "Mark in progress".
 */
export function dispatchPress(event, label, onPress) {
  // The event's own timestamp is not delayed by the render between the two taps.
  const { pageX, pageY, timestamp = event?.timeStamp } = event?.nativeEvent ?? {};
  // A keyboard or screen reader activation has no position.
  const tap = pageX || pageY ? { label, pageX, pageY, timestamp } : null;
  if (tap && previousTap && label !== previousTap.label && isDoubleTap(previousTap, tap)) return;

  previousTap = tap;
  onPress?.(event);
}
