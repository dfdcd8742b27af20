import { FULL_RANGE } from './outline';
import { createCurve } from './pathData';
import { mapIndexes } from './sampling';
import { createStraightRod } from './stakes';
import { getRulingVertex, getSurfacePoint, sampleRulings } from './surface';
import { WEAVE_PATTERNS } from './weavePatterns';

const BRIGHTNESS = { open: 0.8, occlusion: 0.65 };
// A rectangular base stops short of the outline, whose corners are rounded.
const RECTANGLE_RATIO = 0.93;
const SLATH_STICK_OFFSETS = [-1, 0, 1];
const SLATH_RADIUS_RATIO = 0.1;

function getBasePoint({ origin, lengthAxis, widthAxis }, alongMm, acrossMm) {
  return {
    x: origin.x + lengthAxis.x * alongMm + widthAxis.x * acrossMm,
    y: origin.y + lengthAxis.y * alongMm + widthAxis.y * acrossMm,
  };
}

// Randing across parallel sticks that run lengthways.
function createRectangularWeave(scene) {
  const lengthMm = scene.shape.lengthMm * RECTANGLE_RATIO;
  const widthMm = scene.shape.widthMm * RECTANGLE_RATIO;
  const { x: dx, y: dy } = scene.lengthAxis;
  return {
    surface: [-widthMm / 2, widthMm / 2].map((acrossMm) => ({
      ...getBasePoint(scene, -lengthMm / 2, acrossMm),
      dx,
      dy,
      normalAngle: 0,
    })),
    pattern: WEAVE_PATTERNS.randing,
    startMm: 0,
    endMm: lengthMm,
    columnRatio: 0.25,
  };
}

// Pairing around sticks that radiate from the slath.
function createRadialWeave({ wall, origin, shape }) {
  const radiusMm = shape.widthMm / 2;
  return {
    surface: wall.map(({ x, y, normalAngle }) => ({
      x: origin.x,
      y: origin.y,
      dx: (x - origin.x) / radiusMm,
      dy: (y - origin.y) / radiusMm,
      normalAngle,
    })),
    pattern: WEAVE_PATTERNS.pairing,
    startMm: shape.widthMm * SLATH_RADIUS_RATIO * 0.7,
    endMm: radiusMm,
    columnRatio: 0.5,
  };
}

// occlusionRatio runs from 0 for a bare base to 1 for one that the wall just hides.
export function createBasePanel(scene, occlusionRatio) {
  const { shape, lengthAxis, widthAxis, scale } = scene;
  const weave = shape.isRectangular ? createRectangularWeave(scene) : createRadialWeave(scene);
  const foreshortenedScale = Math.hypot(lengthAxis.y, widthAxis.y);
  return {
    ...weave,
    range: FULL_RANGE,
    visibleStartMm: 0,
    roundCount: Math.ceil((weave.endMm - weave.startMm) / shape.weaverDiameterMm),
    pointsPerMm: (scale + foreshortenedScale) / 2,
    getBrightness: () => BRIGHTNESS.open - BRIGHTNESS.occlusion * occlusionRatio,
  };
}

export function createBaseOutline(wall) {
  return createCurve(sampleRulings(wall, FULL_RANGE).map((ruling) => getRulingVertex(ruling, 0)));
}

export function buildBaseSticks(scene, { surface, columnCount, startMm, endMm }, width) {
  return mapIndexes(columnCount + (scene.shape.isRectangular ? 1 : 0), (index) => {
    const position = index / columnCount;
    const start = getSurfacePoint(surface, position, startMm);
    return createStraightRod(start, getSurfacePoint(surface, position, endMm), width, width);
  });
}

// The sticks that cross at the centre. Those that are threaded through show on either side.
export function buildSlathSticks(scene) {
  const { shape, scale } = scene;
  if (shape.isRectangular) return [];
  const halfLengthMm = shape.lengthMm * SLATH_RADIUS_RATIO;
  const halfWidthMm = shape.widthMm * SLATH_RADIUS_RATIO;
  const stickCount = SLATH_STICK_OFFSETS.length;
  const width = (halfWidthMm / stickCount) * scale;
  const createStick = (start, end, stickWidth) =>
    createStraightRod(
      getBasePoint(scene, ...start),
      getBasePoint(scene, ...end),
      stickWidth,
      stickWidth,
    );
  return SLATH_STICK_OFFSETS.flatMap((offset) => {
    const alongMm = (offset * halfLengthMm) / stickCount;
    const acrossMm = (offset * halfWidthMm) / stickCount;
    return [
      createStick([alongMm, -halfWidthMm], [alongMm, halfWidthMm], width),
      createStick([-halfLengthMm, acrossMm], [-halfLengthMm / 2, acrossMm], width / 2),
      createStick([halfLengthMm / 2, acrossMm], [halfLengthMm, acrossMm], width / 2),
    ];
  });
}
