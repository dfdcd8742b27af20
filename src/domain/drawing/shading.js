import { joinSubpaths } from './pathData';

// Indexes into a material's tone ramp, darkest first. Rods use the indexes between gap and highlight.
export const TONES = { shadow: 0, gap: 1, shaded: 4, middle: 6, lit: 8, highlight: 10 };

// Radians from the left towards the viewer.
const LIGHT_ANGLE = 1.05;
// A darker outline makes a flat shape read as a round rod.
const OUTLINE_TONE_RATIO = 0.45;

// From 0 for a face turned away from the light to 1 for a face turned towards it.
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

// Joins rods ({ subpath, brightness }) into one path a tone. brightness 0 to 1 spans tones.
export function groupRodsByTone(rods, tones, strokeWidth) {
  const groups = tones.map(() => []);
  for (const { subpath, brightness } of rods) {
    const index = Math.min(Math.floor(brightness * tones.length), tones.length - 1);
    groups[Math.max(index, 0)].push(subpath);
  }
  return groups.map((subpaths, index) => createRodPath(subpaths, tones[index], strokeWidth));
}
