import { getStructure } from '../content/library';
import { getStakeSize, getWeaverSize } from './design';
import { roundToTenth } from './numbers';

// Approximately 4 / π, so that the perimeter is four times the mean side.
const SQUARE_FORM_FACTOR = 1.273;
const BORDER_HEIGHT_FACTOR = 2.5;

/** The structure of the upsett and the top wale. */
export const WALE_STRUCTURE = getStructure('three-rod-wale');

function calculatePerimeter(form, diameterMm) {
  return Math.PI * diameterMm * (form === 'square' ? SQUARE_FORM_FACTOR : 1);
}

function getAspectRatio(design) {
  if (design.form === 'oval') return design.ovalAspectRatio;
  return design.form === 'square' ? design.squareAspectRatio : 1;
}

/** diameterMm is the mean of the length and the width. */
export function calculateBaseSize(design) {
  const aspectRatio = getAspectRatio(design);
  const baseWidthMm = (2 * design.diameterMm) / (1 + aspectRatio);
  return { baseLengthMm: baseWidthMm * aspectRatio, baseWidthMm };
}

export function calculatePerimeters({ form, diameterMm, flareMm }) {
  const basePerimeterMm = calculatePerimeter(form, diameterMm);
  const rimPerimeterMm = calculatePerimeter(form, diameterMm + flareMm);
  return {
    basePerimeterMm,
    rimPerimeterMm,
    meanPerimeterMm: (basePerimeterMm + rimPerimeterMm) / 2,
  };
}

/** The unrounded height of one round of siding, in mm. */
export function calculateRoundHeight(design) {
  return getWeaverSize(design).buttDiameterMm * getStructure(design.structureId).rowHeightFactor;
}

export function calculateSidingHeight(design) {
  return roundToTenth(design.rounds * calculateRoundHeight(design));
}

export function calculateWaleHeight(design, roundCount) {
  const roundHeightMm = getWeaverSize(design).buttDiameterMm * WALE_STRUCTURE.rowHeightFactor;
  return roundCount * roundHeightMm;
}

/** Only sidingHeightMm is rounded. */
export function calculateDimensions(design) {
  const { basePerimeterMm, rimPerimeterMm } = calculatePerimeters(design);

  const upsettHeightMm = calculateWaleHeight(design, design.upsettRoundCount);
  const sidingHeightMm = calculateSidingHeight(design);
  const topWaleHeightMm = calculateWaleHeight(design, design.topWaleRoundCount);
  const borderHeightMm = BORDER_HEIGHT_FACTOR * getStakeSize(design).buttDiameterMm;

  return {
    ...calculateBaseSize(design),
    basePerimeterMm,
    rimPerimeterMm,
    upsettHeightMm,
    sidingHeightMm,
    topWaleHeightMm,
    borderHeightMm,
    finishedHeightMm: upsettHeightMm + sidingHeightMm + topWaleHeightMm + borderHeightMm,
  };
}
