import { findRoundsForHeight } from '../benchResults';
import { DEFAULT_DESIGN } from '../design';

// Few stakes and no wales leave room for large strokes. Fixed sizes give every swatch one outline.
const SWATCH_DESIGN = {
  ...DEFAULT_DESIGN,
  diameterMm: 105,
  flareMm: 30,
  stakes: 11,
  structureId: 'randing',
  stakeSizeId: '6ft',
  weaverSizeId: '8ft',
  upsettRoundCount: 0,
  topWaleRoundCount: 0,
};
const SIDING_HEIGHT_MM = 92;

/** A square that lies within the front wall of a swatch, in ratios of the canvas size. */
export const WEAVE_CROP_RATIOS = { left: 0.25, top: 0.38, width: 0.48 };

export function createSwatchDesign(entry) {
  const field = entry.kind === 'material' ? 'materialId' : 'structureId';
  const design = { ...SWATCH_DESIGN, [field]: entry.id };
  return { ...design, rounds: findRoundsForHeight(design, SIDING_HEIGHT_MM) };
}
