import { getStructure } from '../content/library';
import { getStakeSize } from './design';
import { calculatePerimeters } from './dimensions';

/** The unrounded distance between stake centres. */
export function calculateSpacing(design) {
  const { basePerimeterMm, rimPerimeterMm } = calculatePerimeters(design);
  return {
    baseSpacingMm: basePerimeterMm / design.stakes,
    rimSpacingMm: rimPerimeterMm / design.stakes,
  };
}

export function calculateSpacingLimits(design) {
  const { buttDiameterMm } = getStakeSize(design);
  const { minSpacingFactor, maxSpacingFactor } = getStructure(design.structureId);
  return {
    minSpacingMm: buttDiameterMm * minSpacingFactor,
    maxSpacingMm: buttDiameterMm * maxSpacingFactor,
  };
}

export function hasBuckle(design) {
  const { baseSpacingMm, rimSpacingMm } = calculateSpacing(design);
  return Math.min(baseSpacingMm, rimSpacingMm) < calculateSpacingLimits(design).minSpacingMm;
}

export function hasGap(design) {
  const { baseSpacingMm, rimSpacingMm } = calculateSpacing(design);
  return Math.max(baseSpacingMm, rimSpacingMm) > calculateSpacingLimits(design).maxSpacingMm;
}

export function hasValidSpacing(design) {
  return !hasBuckle(design) && !hasGap(design);
}
