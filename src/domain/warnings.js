import { getStructure } from '../content/library';
import { getStakeSize, getWeaverSize, isSetWeavingActive } from './design';
import { calculateSidingHeight } from './dimensions';
import { hasBuckle, hasGap } from './spacing';
import { hasShortStakes } from './stakeLength';

const TRAY_DIAMETER_TO_HEIGHT_RATIO = 3;

// Key order is the order in which warnings are reported.
const WARNING_PREDICATES = {
  buckle: hasBuckle,
  gap: hasGap,
  oddStakeCount: (design) =>
    getStructure(design.structureId).strandsPerStroke === 1 && isContinuousOnEvenStakes(design),
  evenStakeCount: (design) => isEvenCountRequired(design) && design.stakes % 2 === 1,
  chasingRequired: (design) => design.structureId === 'slewing' && isContinuousOnEvenStakes(design),
  shortStakes: hasShortStakes,
  thickWeavers: (design) =>
    getWeaverSize(design).buttDiameterMm > getStakeSize(design).buttDiameterMm,
  deepTray: (design) =>
    design.form === 'tray' && calculateSidingHeight(design) > calculateMaxTrayHeight(design),
};

export const SPACING_WARNINGS = ['buckle', 'gap'];

const WARNING_CODES = Object.keys(WARNING_PREDICATES);

function isContinuousOnEvenStakes(design) {
  return design.stakes % 2 === 0 && !isSetWeavingActive(design);
}

export function isEvenCountRequired({ form }) {
  return form === 'square' || form === 'tray';
}

export function calculateMaxTrayHeight({ diameterMm }) {
  return diameterMm / TRAY_DIAMETER_TO_HEIGHT_RATIO;
}

export function hasWarning(design, warningCode) {
  return WARNING_PREDICATES[warningCode](design);
}

export function listWarnings(design) {
  return WARNING_CODES.filter((warningCode) => hasWarning(design, warningCode));
}
