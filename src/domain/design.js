import { BORDERS } from '../content/borders';
import { getMaterial, getStructure, MATERIALS, STRUCTURES } from '../content/library';
import { getRodSize, ROD_SIZES } from '../content/rodSizes';
import { listIds } from './arrays';
import { clampToRange, snapToStep } from './numbers';

export const FORMS = [
  { id: 'round', name: 'Round' },
  { id: 'oval', name: 'Oval' },
  { id: 'square', name: 'Square' },
  { id: 'tray', name: 'Tray' },
];

export const HANDLES = [
  { id: 'none', name: 'No handle' },
  { id: 'bow', name: 'Bow handle' },
  { id: 'side-pair', name: 'Side handles' },
];

export const DEFAULT_DESIGN = {
  form: 'round',
  materialId: MATERIALS[0].id,
  diameterMm: 250,
  stakes: 24,
  structureId: STRUCTURES[0].id,
  rounds: 40,
  flareMm: 0,
  ovalAspectRatio: 1.5,
  squareAspectRatio: 1,
  stakeSizeId: null,
  weaverSizeId: null,
  isWovenInSets: false,
  borderId: 'three-behind-one',
  handleId: 'none',
  upsettRoundCount: 4,
  topWaleRoundCount: 2,
};

export const DESIGN_RANGES = {
  diameterMm: { min: 80, max: 800, step: 5 },
  stakes: { min: 8, max: 96, step: 1 },
  rounds: { min: 1, max: 400, step: 1 },
  flareMm: { min: -40, max: 400, step: 5 },
  ovalAspectRatio: { min: 1, max: 2, step: 0.1 },
  squareAspectRatio: { min: 1, max: 2, step: 0.1 },
  upsettRoundCount: { min: 0, max: 10, step: 1 },
  topWaleRoundCount: { min: 0, max: 10, step: 1 },
};

const DESIGN_FIELDS = Object.keys(DEFAULT_DESIGN);

// A null size id selects the material's standard size.
const STANDARD_SIZES = { stakeSizeId: null, weaverSizeId: null };

const ALLOWED_VALUES = {
  form: listIds(FORMS),
  materialId: listIds(MATERIALS),
  structureId: listIds(STRUCTURES),
  stakeSizeId: [null, ...listIds(ROD_SIZES)],
  weaverSizeId: [null, ...listIds(ROD_SIZES)],
  isWovenInSets: [false, true],
  borderId: listIds(BORDERS),
  handleId: listIds(HANDLES),
};

function mapDesignFields(getValue) {
  return Object.fromEntries(DESIGN_FIELDS.map((field) => [field, getValue(field)]));
}

function mergeValidFields(design, partialDesign) {
  return mapDesignFields((field) => {
    const value = partialDesign[field];
    const range = DESIGN_RANGES[field];
    if (!range) return ALLOWED_VALUES[field].includes(value) ? value : design[field];
    return Number.isFinite(value) ? clampToRange(snapToStep(value, range), range) : design[field];
  });
}

export function pickDesign(record) {
  return mapDesignFields((field) => record[field]);
}

export function areDesignsEqual(first, second) {
  return DESIGN_FIELDS.every((field) => first[field] === second[field]);
}

/** Whether every id resolves. The calculations throw for any other design. */
export function isKnownDesign(design) {
  return Object.entries(ALLOWED_VALUES).every(([field, values]) => values.includes(design[field]));
}

/** Returns a valid design, with the default in place of each missing or unknown value. */
export function normalizeDesign(record) {
  return mergeValidFields(DEFAULT_DESIGN, record ?? {});
}

/** Snaps and clamps numbers and ignores invalid values. Returns design itself if it is unchanged. */
export function applyDesignChange(design, partialDesign) {
  const { materialId } = mergeValidFields(design, partialDesign);
  const baseDesign = materialId === design.materialId ? design : { ...design, ...STANDARD_SIZES };
  const nextDesign = mergeValidFields(baseDesign, partialDesign);
  return areDesignsEqual(design, nextDesign) ? design : nextDesign;
}

export function getStakeSize(design) {
  return getRodSize(design.stakeSizeId ?? getMaterial(design.materialId).standardSizeId);
}

export function getWeaverSize(design) {
  return getRodSize(design.weaverSizeId ?? getMaterial(design.materialId).standardSizeId);
}

export function isSetWeavingAvailable(design) {
  return getStructure(design.structureId).setWeave !== null;
}

/** isWovenInSets keeps its value when the structure changes, but counts only where it applies. */
export function isSetWeavingActive(design) {
  return design.isWovenInSets && isSetWeavingAvailable(design);
}
