import { getStructure } from '../content/library';
import { DESIGN_RANGES, getWeaverSize, isSetWeavingActive } from './design';
import { calculatePerimeters, calculateRoundHeight, calculateSidingHeight } from './dimensions';
import { clampToRange, removeFloatingPointError, roundToTenth, roundUpToMultiple } from './numbers';
import { calculateSpacing } from './spacing';
import { isPiecingRequired } from './stakeLength';
import { listWarnings } from './warnings';

const RODS_PER_PIECED_STAKE = 2;

/** The unrounded number of weavers that structure consumes over distanceMm. */
export function calculateWeaverUsage(design, structure, distanceMm) {
  const rodLengthMm = distanceMm * structure.takeUp * structure.strandsPerStroke;
  return rodLengthMm / getWeaverSize(design).usableLengthMm;
}

function calculateSidingUsage(design, roundCount) {
  const distanceMm = roundCount * calculatePerimeters(design).meanPerimeterMm;
  return calculateWeaverUsage(design, getStructure(design.structureId), distanceMm);
}

export function countRodsPerSet(design) {
  return design.stakes * getStructure(design.structureId).strandsPerStroke;
}

/** The number of complete rounds that one set weaves. */
export function countRoundsPerSet(design) {
  return Math.floor(countRodsPerSet(design) / calculateSidingUsage(design, 1));
}

export function calculateBenchResults(design) {
  const { baseSpacingMm, rimSpacingMm } = calculateSpacing(design);
  const stakeRods = design.stakes * (isPiecingRequired(design) ? RODS_PER_PIECED_STAKE : 1);
  const weaverRods = roundUpToMultiple(
    calculateSidingUsage(design, design.rounds),
    isSetWeavingActive(design) ? countRodsPerSet(design) : 1,
  );

  return {
    spacingMm: roundToTenth(baseSpacingMm),
    rimSpacingMm: roundToTenth(rimSpacingMm),
    stakeRods,
    weaverRods,
    totalRods: stakeRods + weaverRods,
    heightMm: calculateSidingHeight(design),
    warnings: listWarnings(design),
  };
}

/** The round count whose height is nearest to heightMm. A tie gives the lower count. */
export function findRoundsForHeight(design, heightMm) {
  const calculateError = (rounds) =>
    removeFloatingPointError(Math.abs(calculateSidingHeight({ ...design, rounds }) - heightMm));
  const lowerCount = Math.floor(heightMm / calculateRoundHeight(design));
  const isUpperCountNearer = calculateError(lowerCount + 1) < calculateError(lowerCount);
  return clampToRange(isUpperCountNearer ? lowerCount + 1 : lowerCount, DESIGN_RANGES.rounds);
}
