import { DESIGN_RANGES } from './design';
import { calculatePerimeters } from './dimensions';
import { calculateSpacingLimits } from './spacing';

/** The stake counts within the input limits that have neither buckle nor gap, or null. */
export function findValidStakeRange(design) {
  const { basePerimeterMm, rimPerimeterMm } = calculatePerimeters(design);
  const { minSpacingMm, maxSpacingMm } = calculateSpacingLimits(design);
  const minCountWithoutGap = Math.ceil(Math.max(basePerimeterMm, rimPerimeterMm) / maxSpacingMm);
  const maxCountWithoutBuckle = Math.floor(
    Math.min(basePerimeterMm, rimPerimeterMm) / minSpacingMm,
  );

  const min = Math.max(DESIGN_RANGES.stakes.min, minCountWithoutGap);
  const max = Math.min(DESIGN_RANGES.stakes.max, maxCountWithoutBuckle);
  return min <= max ? { min, max } : null;
}
