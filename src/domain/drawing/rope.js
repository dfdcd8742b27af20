// Borders and handles are ropes: strands that cross a centre line diagonally and tile its width.
import { listIntegers } from '../arrays';
import { clampToRange, roundToMultiple } from '../numbers';
import { createVertex } from './pathData';
import { getNoise } from './sampling';
import { buildRodPaths } from './shading';

export const TWIST_PROFILE = {
  upper: [0.85, 1, 0.5, -0.35, -0.85],
  lower: [0.85, 0.35, -0.5, -1, -0.85],
};

const ROPE_TONES = { full: [6, 7, 8, 9], thumbnail: [9] };
const OUTLINE_RATIO = 0.2;
const BRIGHTNESS_NOISE = 0.22;

function addNormals(points, isClosed) {
  const lastIndex = points.length - 1;
  return points.map(({ x, y }, index) => {
    const previous = points[index - 1] ?? points[isClosed ? lastIndex - 1 : 0];
    const next = points[index + 1] ?? points[isClosed ? 1 : lastIndex];
    const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
    return { x, y, normalX: Math.sin(angle), normalY: -Math.cos(angle) };
  });
}

/** Even, so that a profile with a stride of 2 closes. pitchRatio is the step length in radii. */
export function countRopeSteps(length, radius, { pitchRatio, stepCountRange }) {
  return roundToMultiple(clampToRange(length / (radius * pitchRatio), stepCountRange), 2);
}

/**
 * One strand starts at every step of points. A profile gives the offsets of its two edges from the
 * centre line, in radii, at an odd number of consecutive points. A closed rope repeats its first
 * point.
 */
export function buildRopeStrands({ points, radius, profile, isClosed, getBrightness }) {
  const frames = addNormals(points, isClosed);
  const stepCount = points.length - 1;
  const { upper, lower, stride = 1 } = profile;
  const middleOffset = (upper.length - 1) / 2;

  function getVertex(index, offset) {
    const frame = isClosed
      ? frames[(index + stepCount) % stepCount]
      : frames[Math.min(Math.max(index, 0), stepCount)];
    const distance = offset * radius;
    return createVertex(frame.x + frame.normalX * distance, frame.y + frame.normalY * distance);
  }

  return listIntegers(0, stepCount / stride + (isClosed ? 0 : 1)).map((strandIndex) => {
    const middleIndex = strandIndex * stride;
    const traceEdge = (offsets) =>
      offsets.map((offset, index) => getVertex(middleIndex - middleOffset + index, offset));
    return {
      upperEdge: traceEdge(upper),
      lowerEdge: traceEdge(lower),
      brightness: getBrightness(middleIndex) + BRIGHTNESS_NOISE * getNoise(strandIndex, upper[0]),
    };
  });
}

export function buildRopePaths(strands, radius, isThumbnail) {
  return buildRodPaths(strands, ROPE_TONES, radius * OUTLINE_RATIO, isThumbnail);
}
