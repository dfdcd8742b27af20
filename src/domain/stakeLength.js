import { getBorder } from '../content/borders';
import { getMaterial } from '../content/library';
import { calculateStickLength } from './baseLayout';
import { getStakeSize } from './design';
import { calculateDimensions, calculateSidingHeight } from './dimensions';
import { roundUpToInteger } from './numbers';
import { calculateSpacing } from './spacing';

const BORDER_TAKE_UP = 1.15;
const BORDER_END_ALLOWANCE_MM = 100;

/** The stake length that the piecing rule compares with a rod's usable length. */
export function calculateNominalStakeLength(design) {
  const { stakeAllowanceMm } = getMaterial(design.materialId);
  return design.diameterMm / 2 + calculateSidingHeight(design) + stakeAllowanceMm;
}

export function isPiecingRequired(design) {
  return getStakeSize(design).usableLengthMm < calculateNominalStakeLength(design);
}

function calculateBorderAllowance(design) {
  const { stakeSpanCount } = getBorder(design.borderId);
  const { rimSpacingMm } = calculateSpacing(design);
  return stakeSpanCount * rimSpacingMm * BORDER_TAKE_UP + BORDER_END_ALLOWANCE_MM;
}

/** The lengths that rods of the stake size must reach, rounded up to whole mm. */
export function calculateRequiredLengths(design) {
  const { baseLengthMm, finishedHeightMm } = calculateDimensions(design);
  const slantHeightMm = Math.hypot(finishedHeightMm, design.flareMm / 2);
  const wovenLengthMm = design.diameterMm / 2 + slantHeightMm + calculateBorderAllowance(design);
  return {
    stakeLengthMm: roundUpToInteger(Math.max(calculateNominalStakeLength(design), wovenLengthMm)),
    stickLengthMm: calculateStickLength(baseLengthMm),
  };
}

export function hasShortStakes(design) {
  const { stakeLengthMm, stickLengthMm } = calculateRequiredLengths(design);
  return getStakeSize(design).usableLengthMm < Math.max(stakeLengthMm, stickLengthMm);
}
