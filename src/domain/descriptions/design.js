import { BORDERS } from '../../content/borders';
import { findLibraryEntry, getStructure } from '../../content/library';
import { ROD_SIZES } from '../../content/rodSizes';
import { countRodsPerSet, countRoundsPerSet } from '../benchResults';
import { FORMS, HANDLES } from '../design';
import { calculateBaseSize } from '../dimensions';
import { formatLength, formatLengthValue } from '../length';
import { formatCount } from '../text';

const UNKNOWN_NAME = 'Unknown';

function findName(records, recordId) {
  return records.find(({ id }) => id === recordId)?.name ?? UNKNOWN_NAME;
}

function findSizeLabel(materialId, sizeId) {
  const resolvedSizeId = sizeId ?? findLibraryEntry(materialId)?.standardSizeId;
  return ROD_SIZES.find(({ id }) => id === resolvedSizeId)?.label ?? UNKNOWN_NAME;
}

function describeWaleRounds(roundCount) {
  return roundCount === 0 ? 'None' : formatCount(roundCount, 'round');
}

/** For example "300 × 200 mm". */
export function formatLengthByWidth(design, units) {
  const { baseLengthMm, baseWidthMm } = calculateBaseSize(design);
  const length = formatLengthValue(Math.round(baseLengthMm), units);
  return `${length} × ${formatLength(Math.round(baseWidthMm), units)}`;
}

export function describeShapeAndFinish(design, units) {
  const rimDiameter = formatLength(design.diameterMm + design.flareMm, units);
  const sides = design.flareMm === 0 ? 'Straight sides' : `Rim ${rimDiameter}`;
  const finish = `${findName(BORDERS, design.borderId)}, ${findName(HANDLES, design.handleId)}`;
  return `${sides}, ${finish.toLowerCase()}`;
}

export function describeWeave({ structureId, isWovenInSets }) {
  const structure = findLibraryEntry(structureId);
  if (!structure) return `${UNKNOWN_NAME} weave`;
  return isWovenInSets && structure.setWeave ? structure.setWeave.name : structure.name;
}

export function describeMaterial({ materialId, stakeSizeId, weaverSizeId }) {
  const material = findLibraryEntry(materialId);
  if (!material) return `${UNKNOWN_NAME} material`;

  const stakeLabel = findSizeLabel(materialId, stakeSizeId);
  const weaverLabel = findSizeLabel(materialId, weaverSizeId);
  const sizes = stakeLabel === weaverLabel ? stakeLabel : `${stakeLabel} and ${weaverLabel}`;
  return `${material.name}, ${sizes}`;
}

/** What "Weave in sets" means for this design, whether or not it is on. Null if unavailable. */
export function describeSetWeaving(design) {
  const { setWeave } = getStructure(design.structureId);
  if (!setWeave) return null;

  const rounds = formatCount(countRoundsPerSet(design), 'round');
  return `${setWeave.name}: a set of ${countRodsPerSet(design)} rods weaves about ${rounds}`;
}

export function listDesignSettings(design, units) {
  const hasProportions = design.form === 'oval' || design.form === 'square';
  return [
    { label: 'Form', value: findName(FORMS, design.form) },
    { label: 'Material', value: findLibraryEntry(design.materialId)?.name ?? UNKNOWN_NAME },
    { label: 'Base diameter', value: formatLength(design.diameterMm, units) },
    ...(hasProportions
      ? [{ label: 'Length × width', value: formatLengthByWidth(design, units) }]
      : []),
    { label: 'Rim diameter', value: formatLength(design.diameterMm + design.flareMm, units) },
    { label: 'Stakes', value: String(design.stakes) },
    { label: 'Weave', value: describeWeave(design) },
    { label: 'Rounds', value: String(design.rounds) },
    { label: 'Stake length', value: findSizeLabel(design.materialId, design.stakeSizeId) },
    { label: 'Weaver length', value: findSizeLabel(design.materialId, design.weaverSizeId) },
    { label: 'Upsett', value: describeWaleRounds(design.upsettRoundCount) },
    { label: 'Top wale', value: describeWaleRounds(design.topWaleRoundCount) },
    { label: 'Border', value: findName(BORDERS, design.borderId) },
    { label: 'Handle', value: findName(HANDLES, design.handleId) },
  ];
}

/** The diameter of a circular base, and the length by the width of any other. */
export function formatBaseSize(design, units) {
  const { baseLengthMm, baseWidthMm } = calculateBaseSize(design);
  const isCircular = design.form !== 'square' && baseLengthMm === baseWidthMm;
  return isCircular ? formatLength(design.diameterMm, units) : formatLengthByWidth(design, units);
}

export function formatRimSize(design, units) {
  return formatBaseSize({ ...design, diameterMm: design.diameterMm + design.flareMm }, units);
}
