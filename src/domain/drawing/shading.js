import { createStrip, createStripTangent, joinSubpaths } from './pathData';

// Indexes into a material's tone ramp, darkest first. Rods use the indexes between gap and highlight.
export const TONES = { shadow: 0, gap: 1, highlight: 10 };

// Radians from the left towards the viewer.
const LIGHT_ANGLE = 1.05;
// A darker outline makes a flat shape read as a round rod.
const OUTLINE_TONE_RATIO = 0.43;

const HIGHLIGHT = { minBrightness: 0.5, edgeRatio: 0.4, lengthRatio: 0.4, opacity: 0.55 };

/** From 0 for a face turned away from the light to 1 for a face turned towards it. */
export function getIllumination(normalAngle) {
  return ((1 + Math.cos(normalAngle - LIGHT_ANGLE)) / 2) ** 2;
}

export function createPath(subpaths, paint) {
  return { d: joinSubpaths(subpaths), ...paint };
}

export function createRodPath(subpaths, fillTone, strokeWidth) {
  const strokeTone = Math.floor(fillTone * OUTLINE_TONE_RATIO);
  return createPath(subpaths, { fillTone, strokeTone, strokeWidth });
}

function createHighlight({ upperEdge, lowerEdge }) {
  return createStripTangent(upperEdge, lowerEdge, HIGHLIGHT);
}

function groupRodsByTone(rods, tones, strokeWidth) {
  const groups = tones.map(() => []);
  rods.forEach(({ upperEdge, lowerEdge, brightness }) => {
    const index = brightness > 0 ? Math.floor(brightness * tones.length) : 0;
    (groups[index] ?? groups.at(-1)).push(createStrip(upperEdge, lowerEdge));
  });
  return groups.map((subpaths, index) => createRodPath(subpaths, tones[index], strokeWidth));
}

/**
 * Joins rods ({ upperEdge, lowerEdge, brightness }) into one path for each tone, plus one for the
 * highlights. A brightness from 0 to 1 selects from tones.full or tones.thumbnail.
 */
export function buildRodPaths(rods, tones, strokeWidth, isThumbnail) {
  if (isThumbnail) return groupRodsByTone(rods, tones.thumbnail, strokeWidth);
  const litRods = rods.filter((rod) => rod.brightness > HIGHLIGHT.minBrightness);
  const paint = { strokeTone: TONES.highlight, strokeWidth, opacity: HIGHLIGHT.opacity };
  return [
    ...groupRodsByTone(rods, tones.full, strokeWidth),
    createPath(litRods.map(createHighlight), paint),
  ];
}
