import { findRoundsForHeight } from '../benchResults';
import { DEFAULT_DESIGN } from '../design';

// Few stakes and no wales leave room for large strokes. Fixed sizes give every swatch one outline.
const SWATCH_DESIGN = {
  ...DEFAULT_DESIGN,
  diameterMm: 150,
  flareMm: 45,
  stakes: 15,
  structureId: 'randing',
  stakeSizeId: '6ft',
  weaverSizeId: '6ft',
  upsettRoundCount: 0,
  topWaleRoundCount: 0,
};
const SIDING_HEIGHT_MM = 135;

export function createSwatchDesign(entry) {
  const field = entry.kind === 'material' ? 'materialId' : 'structureId';
  const design = { ...SWATCH_DESIGN, [field]: entry.id };
  return { ...design, rounds: findRoundsForHeight(design, SIDING_HEIGHT_MM) };
}
