import { getMaterial, getStructure } from '../../content/library';
import { calculateBenchResults, countRodsPerSet } from '../benchResults';
import { buildCuttingList } from '../cuttingList';
import { getStakeSize, getWeaverSize, isSetWeavingActive } from '../design';
import { calculateDimensions, calculatePerimeters, calculateRoundHeight } from '../dimensions';
import { formatApproximateLength, formatLength } from '../length';
import { calculateSpacingLimits } from '../spacing';
import { calculateNominalStakeLength, isPiecingRequired } from '../stakeLength';
import { formatCount } from '../text';
import { formatBaseSize } from './design';

function explainSpacing(design, results, units) {
  const format = (lengthMm) => formatLength(lengthMm, units);
  const { basePerimeterMm, rimPerimeterMm } = calculatePerimeters(design);
  const { minSpacingMm, maxSpacingMm } = calculateSpacingLimits(design);
  const formatDivision = (perimeterMm, spacingMm) =>
    `${format(perimeterMm)} ÷ ${design.stakes} stakes ≈ ${format(spacingMm)}`;
  const rimLine = `At the rim, ${formatDivision(rimPerimeterMm, results.rimSpacingMm)}.`;

  return [
    `This base is ${formatBaseSize(design, units)} across and ${format(basePerimeterMm)} round its edge.`,
    `${formatDivision(basePerimeterMm, results.spacingMm)}, centre to centre.`,
    ...(design.flareMm === 0 ? [] : [rimLine]),
    `${getStructure(design.structureId).name} on ${getStakeSize(design).label} stakes works from ${format(minSpacingMm)} to ${format(maxSpacingMm)}.`,
  ];
}

function explainHeight(design, results, units) {
  const { name, rowHeightFactor } = getStructure(design.structureId);
  const size = getWeaverSize(design);
  const roundHeight = formatLength(calculateRoundHeight(design), units);
  const { finishedHeightMm } = calculateDimensions(design);

  return [
    `${size.label} weavers are about ${formatLength(size.buttDiameterMm, units)} thick at the butt.`,
    `Each round of ${name.toLowerCase()} adds ${rowHeightFactor} times that thickness: ${roundHeight}.`,
    `${formatCount(design.rounds, 'round')} × ${roundHeight} ≈ ${formatLength(results.heightMm, units)} of siding.`,
    `With its wales and border the basket stands about ${formatApproximateLength(finishedHeightMm, units)}.`,
  ];
}

function explainStakeRods(design, results, units) {
  const format = (lengthMm) => formatLength(lengthMm, units);
  const { stakeAllowanceMm } = getMaterial(design.materialId);
  const size = getStakeSize(design);

  return [
    `Each stake needs ${format(design.diameterMm / 2)} in the base, ${format(results.heightMm)} up the side and ${format(stakeAllowanceMm)} to finish: ${format(calculateNominalStakeLength(design))}.`,
    `Each ${size.label} rod gives about ${format(size.usableLengthMm)}.`,
    isPiecingRequired(design)
      ? `That is too short, so every stake is pieced from two: ${design.stakes} × 2 = ${results.stakeRods} rods.`
      : `That makes one rod for each stake: ${results.stakeRods} rods.`,
  ];
}

function explainWeaverRods(design, results, units) {
  const format = (lengthMm) => formatLength(lengthMm, units);
  const { name, takeUp, strandsPerStroke } = getStructure(design.structureId);
  const { meanPerimeterMm } = calculatePerimeters(design);
  const size = getWeaverSize(design);
  const lengthPerRound = format(meanPerimeterMm * takeUp * strandsPerStroke);
  const takeUpPercent = Math.round((takeUp - 1) * 100);
  const rounding = isSetWeavingActive(design)
    ? `rounded up to whole sets of ${countRodsPerSet(design)}`
    : 'rounded up';

  return [
    `Halfway up, the basket’s girth is ${format(meanPerimeterMm)}.`,
    `${name} uses ${formatCount(strandsPerStroke, 'rod')} at a time, and going in and out of the stakes adds ${takeUpPercent}%: ${lengthPerRound} a round.`,
    `Each ${size.label} rod gives about ${format(size.usableLengthMm)}.`,
    `${formatCount(design.rounds, 'round')} × ${lengthPerRound} ÷ ${format(size.usableLengthMm)}, ${rounding}, is ${formatCount(results.weaverRods, 'rod')}.`,
  ];
}

function explainTotalRods(design, results) {
  return [
    `${results.stakeRods} stake rods + ${formatCount(results.weaverRods, 'weaver rod')} = ${results.totalRods} rods.`,
    'That covers the stakes and the siding only.',
    `The whole basket takes about ${buildCuttingList(design).totalRodCount} rods, spares included. Soak from the cutting list.`,
  ];
}

const RESULT_EXPLAINERS = {
  spacingMm: { title: 'Stake spacing', listLines: explainSpacing },
  heightMm: { title: 'Expected height', listLines: explainHeight },
  stakeRods: { title: 'Stake rods', listLines: explainStakeRods },
  weaverRods: { title: 'Weaver rods', listLines: explainWeaverRods },
  totalRods: { title: 'Total rods', listLines: explainTotalRods },
};

/** resultKey is one of the five Bench results of calculateBenchResults. */
export function explainResult(resultKey, design, units) {
  const { title, listLines } = RESULT_EXPLAINERS[resultKey];
  return { title, lines: listLines(design, calculateBenchResults(design), units) };
}
