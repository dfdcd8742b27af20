import { BORDERS } from '../../content/borders';
import { findLibraryEntry, getStructure } from '../../content/library';
import { ROD_SIZES } from '../../content/rodSizes';
import { countRodsPerSet, countRoundsPerSet } from '../benchResults';
import { FORMS, HANDLES } from '../design';
import { calculateBaseSize } from '../dimensions';
import { formatExpectedLengthValue, formatLength, formatLengthValue } from '../length';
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

function hasCircularBase(design) {
  const { baseLengthMm, baseWidthMm } = calculateBaseSize(design);
  return design.form !== 'square' && baseLengthMm === baseWidthMm;
}

function formatLengthByWidthValue(design, units) {
  const { baseLengthMm, baseWidthMm } = calculateBaseSize(design);
  return [baseLengthMm, baseWidthMm]
    .map((lengthMm) => formatExpectedLengthValue(lengthMm, units))
    .join(' × ');
}

/** For example "300 × 200 mm" or "11¾ × 7¾ in". */
export function formatLengthByWidth(design, units) {
  return `${formatLengthByWidthValue(design, units)} ${units}`;
}

/** What diameterMm means for a form that has no single diameter; otherwise undefined. */
export function describeDiameter({ form }) {
  return form === 'oval' || form === 'square' ? 'on average' : undefined;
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

function listSizeSettings(design, units) {
  const diameters = [
    { label: 'Base diameter', value: formatLength(design.diameterMm, units) },
    { label: 'Rim diameter', value: formatLength(design.diameterMm + design.flareMm, units) },
  ];
  if (hasCircularBase(design)) return diameters;

  return [
    ...diameters.map(({ label, value }) => ({
      label,
      value: `${value} ${describeDiameter(design)}`,
    })),
    { label: 'Base size', value: formatBaseSize(design, units) },
    { label: 'Rim size', value: formatRimSize(design, units) },
  ];
}

export function listDesignSettings(design, units) {
  return [
    { label: 'Form', value: findName(FORMS, design.form) },
    { label: 'Material', value: findLibraryEntry(design.materialId)?.name ?? UNKNOWN_NAME },
    ...listSizeSettings(design, units),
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
export function formatBaseSizeValue(design, units) {
  return hasCircularBase(design)
    ? formatLengthValue(design.diameterMm, units)
    : formatLengthByWidthValue(design, units);
}

export function formatBaseSize(design, units) {
  return `${formatBaseSizeValue(design, units)} ${units}`;
}

export function formatRimSize(design, units) {
  return formatBaseSize({ ...design, diameterMm: design.diameterMm + design.flareMm }, units);
}
