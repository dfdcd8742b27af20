import { calculateDimensions } from './dimensions';
import { roundUpToInteger } from './numbers';
import { calculateSpacing } from './spacing';

const STAKES_PER_STICK = 4;
const MIN_STICK_COUNT = 3;
const MIN_OVAL_LENGTHWAYS_COUNT = 2;
const OVAL_STICKS_PER_LENGTHWAYS_STICK = 3;
const STICK_OVERSIZE_MM = 75;

export function calculateStickLength(spanMm) {
  return roundUpToInteger(spanMm + STICK_OVERSIZE_MM);
}

function countSticks(design, baseWidthMm) {
  const stickCount =
    design.form === 'square'
      ? Math.round(baseWidthMm / calculateSpacing(design).baseSpacingMm) + 1
      : Math.ceil(design.stakes / STAKES_PER_STICK);
  return Math.max(MIN_STICK_COUNT, stickCount);
}

function countLengthwaysSticks(form, stickCount) {
  if (form === 'square') return stickCount;
  if (form === 'oval') {
    const lengthwaysCount = Math.round(stickCount / OVAL_STICKS_PER_LENGTHWAYS_STICK);
    return Math.max(MIN_OVAL_LENGTHWAYS_COUNT, lengthwaysCount);
  }
  return Math.floor(stickCount / 2);
}

/** The lengthways sticks pass through the crossways sticks, of which a square base has none. */
export function calculateBaseLayout(design) {
  const { baseLengthMm, baseWidthMm } = calculateDimensions(design);
  const stickCount = countSticks(design, baseWidthMm);
  const lengthwaysCount = countLengthwaysSticks(design.form, stickCount);
  return {
    lengthwaysCount,
    lengthwaysLengthMm: calculateStickLength(baseLengthMm),
    crosswaysCount: stickCount - lengthwaysCount,
    crosswaysLengthMm: calculateStickLength(baseWidthMm),
  };
}
