import { getMaterial } from '../content/library';
import { ROD_SIZES } from '../content/rodSizes';
import { buildCuttingRows, sumRodCounts } from './cuttingRows';
import { calculateDimensions } from './dimensions';
import { roundToTenth } from './numbers';

function calculateWeightRange(rodCount, { rodsPerKgRange }) {
  return { min: rodCount / rodsPerKgRange.max, max: rodCount / rodsPerKgRange.min };
}

function addRanges(first, second) {
  return { min: first.min + second.min, max: first.max + second.max };
}

function calculateTotals(rows, isSoldByWeight) {
  const sizeTotals = ROD_SIZES.map((size) => {
    const rodCount = sumRodCounts(rows.filter(({ sizeId }) => sizeId === size.id));
    const weightKgRange = isSoldByWeight ? calculateWeightRange(rodCount, size) : null;
    return { sizeId: size.id, rodCount, weightKgRange };
  }).filter(({ rodCount }) => rodCount > 0);

  return {
    sizeTotals,
    totalRodCount: sumRodCounts(rows),
    weightKgRange: isSoldByWeight
      ? sizeTotals.map(({ weightKgRange }) => weightKgRange).reduce(addRanges)
      : null,
  };
}

/** A project stores the result as JSON, so it holds names rather than library ids. */
export function buildCuttingList(design) {
  const material = getMaterial(design.materialId);
  const rows = buildCuttingRows(design);
  return {
    rows,
    ...calculateTotals(rows, material.isSoldByWeight),
    materialName: material.nameInSentence,
    finishedHeightMm: roundToTenth(calculateDimensions(design).finishedHeightMm),
  };
}

/** Multiplies rod counts and weights. Layouts, rounds and sets still describe one basket. */
export function scaleCuttingList(cuttingList, basketCount) {
  const rows = cuttingList.rows.map((row) => ({ ...row, rodCount: row.rodCount * basketCount }));
  return { ...cuttingList, rows, ...calculateTotals(rows, cuttingList.weightKgRange !== null) };
}
