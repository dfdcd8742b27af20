import { ROD_SIZES } from '../content/rodSizes';
import { DESIGN_RANGES, getStakeSize, getWeaverSize, isSetWeavingAvailable } from './design';
import { findLargestInteger, findNearestValue } from './rangeSearch';
import { hasValidSpacing } from './spacing';
import { findValidStakeRange } from './stakeRange';
import { hasWarning, isEvenCountRequired, SPACING_WARNINGS } from './warnings';

const PARITY_WARNINGS = ['oddStakeCount', 'evenStakeCount', 'chasingRequired'];

// Best first. A strategy takes (design, isEffective) and returns its smallest change, or null.
const FIX_STRATEGIES = {
  buckle: [findValidCountFix, findThinnerRodsFix, findLessFlareFix, findDiameterFix],
  gap: [findValidCountFix, findLessFlareFix, findThickerStakesFix, findDiameterFix],
  oddStakeCount: [findOddCountFix, buildSetWeavingFix],
  evenStakeCount: [findParityFix],
  chasingRequired: [findOddCountFix, buildSetWeavingFix],
  shortStakes: [findLongerStakesFix, findFewerRoundsFix],
  thickWeavers: [buildMatchingWeaversFix],
  deepTray: [findFewerRoundsFix],
};

function buildStakeCountFix(design, stakes) {
  const shouldEnableSets =
    isEvenCountRequired(design) && isSetWeavingAvailable(design) && !design.isWovenInSets;
  return {
    ...(stakes !== design.stakes && { stakes }),
    ...(shouldEnableSets && { isWovenInSets: true }),
  };
}

function findStakeCountFix(design, range, isAccepted) {
  const stakes = findNearestValue(design.stakes, range, (stakeCount) => {
    const fix = buildStakeCountFix(design, stakeCount);
    const fixedDesign = { ...design, ...fix };
    return !PARITY_WARNINGS.some((code) => hasWarning(fixedDesign, code)) && isAccepted(fix);
  });
  return stakes === null ? null : buildStakeCountFix(design, stakes);
}

function findValidCountFix(design, isAccepted = () => true) {
  const validRange = findValidStakeRange(design);
  return validRange && findStakeCountFix(design, validRange, isAccepted);
}

function findParityFix(design, isEffective) {
  return findStakeCountFix(design, DESIGN_RANGES.stakes, isEffective);
}

function findOddCountFix(design, isEffective) {
  return isEvenCountRequired(design) ? null : findParityFix(design, isEffective);
}

function buildSetWeavingFix() {
  return { isWovenInSets: true };
}

function buildMatchingWeaversFix(design) {
  return { weaverSizeId: getStakeSize(design).id };
}

function findThinnerRodsFix(design, isEffective) {
  const weaverButtMm = getWeaverSize(design).buttDiameterMm;
  const fixes = ROD_SIZES.map(({ id, buttDiameterMm }) => ({
    stakeSizeId: id,
    ...(weaverButtMm > buttDiameterMm && { weaverSizeId: id }),
  }));
  return fixes.reverse().find(isEffective) ?? null;
}

function findThickerStakesFix(design, isEffective) {
  return ROD_SIZES.map(({ id }) => ({ stakeSizeId: id })).find(isEffective) ?? null;
}

function findLongerStakesFix(design, isEffective) {
  // The current size is a candidate: closing a gap also shortens the border allowance.
  for (const { id } of ROD_SIZES.slice(ROD_SIZES.indexOf(getStakeSize(design)))) {
    const countFix = findValidCountFix({ ...design, stakeSizeId: id });
    const fix = { stakeSizeId: id, ...countFix };
    if (countFix && isEffective(fix)) return fix;
  }
  return findCloserStakesFix(design, isEffective);
}

/** The longest size, at a count above the nearest valid one: closer stakes need less for a border. */
function findCloserStakesFix(design, isEffective) {
  const sizeFix = { stakeSizeId: ROD_SIZES.at(-1).id };
  const countFix = findValidCountFix({ ...design, ...sizeFix }, (fix) =>
    isEffective({ ...sizeFix, ...fix }),
  );
  return countFix && { ...sizeFix, ...countFix };
}

function findLessFlareFix(design, isEffective) {
  const range = {
    min: Math.min(design.flareMm, 0),
    max: Math.max(design.flareMm, 0),
    step: DESIGN_RANGES.flareMm.step,
  };
  const flareMm = findNearestValue(design.flareMm, range, (value) =>
    isEffective({ flareMm: value }),
  );
  return flareMm === null ? null : { flareMm };
}

function findDiameterFix(design) {
  const diameterMm = findNearestValue(design.diameterMm, DESIGN_RANGES.diameterMm, (value) =>
    hasValidSpacing({ ...design, diameterMm: value }),
  );
  return diameterMm === null ? null : { diameterMm };
}

function findFewerRoundsFix(design, isEffective) {
  const range = { min: DESIGN_RANGES.rounds.min, max: design.rounds };
  const rounds = findLargestInteger(range, (value) => isEffective({ rounds: value }));
  return rounds === null ? null : { rounds };
}

/**
 * Returns partial designs, best first. Each is within the input limits, removes the warning and
 * introduces no buckle or gap.
 */
export function findWarningFixes(design, warningCode) {
  if (!hasWarning(design, warningCode)) return [];

  const forbiddenCodes = [
    warningCode,
    ...SPACING_WARNINGS.filter((code) => !hasWarning(design, code)),
  ];
  const isEffective = (fix) => {
    const fixedDesign = { ...design, ...fix };
    return !forbiddenCodes.some((code) => hasWarning(fixedDesign, code));
  };
  return FIX_STRATEGIES[warningCode]
    .map((findFix) => findFix(design, isEffective))
    .filter((fix) => fix !== null);
}
