import { OUTLINE_POSITIONS } from './outline';
import { interpolate, sampleRange } from './sampling';
import { getSurfacePoint } from './surface';

const ARCH_STEP_COUNT = 24;
// Below 1, so that an arch has straighter legs than a semi-ellipse.
const ARCH_EXPONENT = 0.8;
const BOW_RISE_RATIO = 0.6;
const SIDE_HANDLE = { spanMm: 115, maxPerimeterRatio: 0.13, riseRatio: 0.55 };

function traceArch(wall, shape, positions, riseMm) {
  const [start, end] = positions.map((position) =>
    getSurfacePoint(wall, position, shape.wallHeightMm),
  );
  const points = sampleRange({ start: 0, end: Math.PI }, ARCH_STEP_COUNT, (angle) => {
    const ratio = (1 - Math.cos(angle)) / 2;
    return {
      x: interpolate(start.x, end.x, ratio),
      y: interpolate(start.y, end.y, ratio) - riseMm * Math.abs(Math.sin(angle)) ** ARCH_EXPONENT,
    };
  });
  return { positions, points };
}

/** The centre line of each handle, on the unscaled wall. */
export function traceHandleArches(wall, shape) {
  const { leftEnd, front, rightEnd, back } = OUTLINE_POSITIONS;
  const rimRatio = 1 + shape.wideningPerMm * shape.wallHeightMm;
  if (shape.handleId === 'bow') {
    const rimDiameterMm = (rimRatio * (shape.lengthMm + shape.widthMm)) / 2;
    return [traceArch(wall, shape, [front, back], rimDiameterMm * BOW_RISE_RATIO)];
  }
  if (shape.handleId === 'side-pair') {
    const rimPerimeterMm = shape.perimeterMm * rimRatio;
    const span = Math.min(SIDE_HANDLE.spanMm / rimPerimeterMm, SIDE_HANDLE.maxPerimeterRatio);
    const riseMm = span * rimPerimeterMm * SIDE_HANDLE.riseRatio + shape.borderHeightMm / 2;
    return [leftEnd, rightEnd].map((position) =>
      traceArch(wall, shape, [position - span / 2, position + span / 2], riseMm),
    );
  }
  return [];
}
