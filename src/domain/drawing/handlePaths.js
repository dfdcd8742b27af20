import { createVertex } from './pathData';
import { buildRopePaths, buildRopeStrands, countRopeSteps, TWIST_PROFILE } from './rope';
import { interpolate, measurePolyline, resamplePolyline } from './sampling';
import { getSurfacePoint } from './surface';

const ROPE_STYLE = { pitchRatio: 2.2, stepCountRange: { min: 10, max: 30 } };
const BRIGHTNESS = { handle: 0.62, binding: 0.48 };
// In rope radii. Each binding rod passes over the border and through the wall below it.
const BINDING = { endOffsets: [-2, -1.1, 1.1, 2], startRatio: 0.3, drop: 3, radius: 0.36 };

function buildArchStrands(centreLine, radius) {
  const stepCount = countRopeSteps(measurePolyline(centreLine), radius, ROPE_STYLE);
  return buildRopeStrands({
    points: resamplePolyline(centreLine, stepCount),
    radius,
    profile: TWIST_PROFILE,
    isClosed: false,
    getBrightness: () => BRIGHTNESS.handle,
  });
}

function buildBindingRods({ wall, shape, scale, ropeRadius, rimPerimeter }, position) {
  const top = getSurfacePoint(wall, position, shape.wallHeightMm);
  const endHeightMm = Math.max(
    shape.wallHeightMm - (BINDING.drop * ropeRadius) / (scale * shape.slantRatio),
    0,
  );
  return BINDING.endOffsets.map((endOffset) => {
    const offset = endOffset * ropeRadius;
    const start = getSurfacePoint(
      wall,
      position + (offset * BINDING.startRatio) / rimPerimeter,
      shape.wallHeightMm,
    );
    const end = getSurfacePoint(wall, position + offset / rimPerimeter, endHeightMm);
    const startY = top.y - ropeRadius;
    const traceEdge = (side) => [
      createVertex(start.x, startY),
      createVertex(
        interpolate(start.x, end.x, 0.5) + side * BINDING.radius * ropeRadius,
        interpolate(startY, end.y, 0.5),
      ),
      createVertex(end.x, end.y),
    ];
    return { upperEdge: traceEdge(-1), lowerEdge: traceEdge(1), brightness: BRIGHTNESS.binding };
  });
}

export function buildHandlePaths(scene) {
  const { arches, ropeRadius, isThumbnail } = scene;
  const rods = arches.flatMap(({ points, positions }) => [
    ...buildArchStrands(points, ropeRadius),
    ...(isThumbnail ? [] : positions.flatMap((position) => buildBindingRods(scene, position))),
  ]);
  return buildRopePaths(rods, ropeRadius, isThumbnail);
}
