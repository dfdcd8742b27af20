import { FULL_RANGE } from './outline';
import { createCurve, createVertex } from './pathData';
import { buildRopeStrands } from './rope';
import { measurePolyline, resamplePolyline, sampleRange } from './sampling';
import { createPath, getIllumination, groupRodsByTone, TONES } from './shading';
import { getRuling, getRulingPoint, getSurfacePoint } from './surface';
import { clampToRange } from '../numbers';

const TWIST = { upper: [0.85, 1, 0.5, -0.35, -0.85], lower: [0.85, 0.35, -0.5, -1, -0.85] };
const PLAIT = [
  { upper: [0.8, 1, 0.85, 0.4, -0.15], lower: [0.8, 0.6, 0.15, -0.2, -0.15], stride: 2 },
  { upper: [-0.8, -0.6, -0.15, 0.2, 0.15], lower: [-0.8, -1, -0.85, -0.4, 0.15], stride: 2 },
];
const TRAC = {
  upper: [-0.2, 1.1, 0.75, -0.1, -1],
  lower: [-0.9, 0.35, -0.05, -0.9, -1],
  stride: 2,
};
// pitchRatio is the distance between rope points, in rope radii.
const BORDER_STYLES = {
  trac: { profiles: [TRAC], pitchRatio: 1.5, maxStepCount: 72 },
  rod: { profiles: [TWIST], pitchRatio: 2.5, maxStepCount: 48 },
  plait: { profiles: PLAIT, pitchRatio: 1.3, maxStepCount: 64 },
};
const MIN_STEP_COUNT = 20;
const BORDER_RADIUS = { baseRatio: 0.8, ratioPerStakeSpan: 0.06 };
const BORDER_BRIGHTNESS = { ambient: 0.25, direct: 0.5, innerRatio: 0.7 };
const HANDLE = { radiusRatio: 0.95, pitchRatio: 2, maxStepCount: 32, brightness: 0.55 };
const BINDING = { radiusRatio: 0.5, spreadRatio: 1.8, dropRatio: 3.2 };
const ROPE_TONES = [6, 7, 8, 9];
const MIN_HIGHLIGHT_BRIGHTNESS = 0.5;

function countSteps(length, pitch, range) {
  return 2 * Math.round(clampToRange(length / pitch, range) / 2);
}

function buildRopePaths(scene, ropes) {
  if (ropes.length === 0) return [];
  const strands = ropes.flatMap(buildRopeStrands);
  const { radius } = ropes[0];
  if (scene.isThumbnail) {
    const subpaths = strands.map(({ subpath }) => subpath);
    return [
      createPath(subpaths, {
        fillTone: TONES.lit,
        strokeTone: TONES.shaded,
        strokeWidth: radius / 3,
      }),
    ];
  }
  const highlights = strands
    .filter(({ brightness }) => brightness > MIN_HIGHLIGHT_BRIGHTNESS)
    .map(({ highlight }) => highlight);
  return [
    ...groupRodsByTone(strands, ROPE_TONES, radius / 5),
    createPath(highlights, { strokeTone: TONES.highlight, strokeWidth: radius / 6, opacity: 0.6 }),
  ];
}

export function buildBorderPaths(scene) {
  const { shape, wall, scale, rimRadius } = scene;
  if (!shape.border) return [];
  const { profiles, pitchRatio, maxStepCount } = BORDER_STYLES[shape.border.kind];
  const { baseRatio, ratioPerStakeSpan } = BORDER_RADIUS;
  const radius = rimRadius * (baseRatio + ratioPerStakeSpan * shape.border.stakeSpanCount);
  const perimeter = shape.perimeterMm * (1 + shape.wideningPerMm * shape.wallHeightMm) * scale;
  const stepCount = countSteps(perimeter, radius * pitchRatio, {
    min: MIN_STEP_COUNT,
    max: maxStepCount,
  });
  const rulings = sampleRange(FULL_RANGE, stepCount, (position) => getRuling(wall, position));
  const points = rulings.map((ruling) => getRulingPoint(ruling, shape.wallHeightMm));

  function getBrightness(index) {
    const { normalAngle } = rulings[index];
    const illumination = Math.max(
      getIllumination(normalAngle),
      getIllumination(normalAngle + Math.PI) * BORDER_BRIGHTNESS.innerRatio,
    );
    return BORDER_BRIGHTNESS.ambient + BORDER_BRIGHTNESS.direct * illumination;
  }

  const ropes = profiles.map((profile) => ({
    points,
    radius,
    profile,
    isClosed: true,
    getBrightness,
  }));
  return buildRopePaths(scene, ropes);
}

function createOpenRope(centreLine, radius) {
  const stepCount = countSteps(measurePolyline(centreLine), radius * HANDLE.pitchRatio, {
    min: 2,
    max: HANDLE.maxStepCount,
  });
  const points = resamplePolyline(centreLine, stepCount);
  return {
    points,
    radius,
    profile: TWIST,
    isClosed: false,
    getBrightness: () => HANDLE.brightness,
  };
}

// The wrapping rods pass over the border and through the wall on both sides of a handle's end.
function listBindings({ wall, shape, scale, rimRadius }, position) {
  const spread =
    (BINDING.spreadRatio * rimRadius) /
    (shape.perimeterMm * (1 + shape.wideningPerMm * shape.wallHeightMm) * scale);
  const ruling = getRuling(wall, position);
  const dropMm = (BINDING.dropRatio * rimRadius) / Math.hypot(ruling.dx, ruling.dy);
  const { x, y } = getRulingPoint(ruling, shape.wallHeightMm);
  return [-spread, spread].map((offset) => {
    const end = getSurfacePoint(wall, position + offset, Math.max(shape.wallHeightMm - dropMm, 0));
    return createOpenRope([{ x, y: y - rimRadius }, end], rimRadius * BINDING.radiusRatio);
  });
}

export function buildHandlePaths(scene) {
  const ropes = scene.arches.flatMap(({ points, positions }) => [
    createOpenRope(points, scene.rimRadius * HANDLE.radiusRatio),
    ...(scene.isThumbnail ? [] : positions.flatMap((position) => listBindings(scene, position))),
  ]);
  return buildRopePaths(scene, ropes);
}
