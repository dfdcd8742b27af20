// Borders and handles are ropes: strands that cross a centre line diagonally and tile its width.
import { createCurve, createStrip, createVertex } from './pathData';
import { getNoise, interpolate, mapIndexes } from './sampling';

const BRIGHTNESS_NOISE = 0.22;
const HIGHLIGHT_RATIO = 0.42;

function addNormals(points, isClosed) {
  const lastIndex = points.length - 1;
  return points.map(({ x, y }, index) => {
    const previous = points[index - 1] ?? points[isClosed ? lastIndex - 1 : 0];
    const next = points[index + 1] ?? points[isClosed ? 1 : lastIndex];
    const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
    return { x, y, normalX: Math.sin(angle), normalY: -Math.cos(angle) };
  });
}

// One strand starts at every step of points. A profile gives the offsets of its two edges from the
// centre line, in radii, at an odd number of consecutive points. A closed rope repeats its first point.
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

  return mapIndexes(stepCount / stride + (isClosed ? 0 : 1), (strandIndex) => {
    const middleIndex = strandIndex * stride;
    const traceEdge = (offsets) =>
      offsets.map((offset, index) => getVertex(middleIndex - middleOffset + index, offset));
    const crest = [-1, 0, 1].map((step) =>
      getVertex(
        middleIndex + step,
        interpolate(upper[middleOffset + step], lower[middleOffset + step], HIGHLIGHT_RATIO),
      ),
    );
    return {
      subpath: createStrip(traceEdge(upper), traceEdge(lower).reverse()),
      highlight: createCurve(crest),
      brightness: getBrightness(middleIndex) + BRIGHTNESS_NOISE * getNoise(strandIndex, upper[0]),
    };
  });
}
