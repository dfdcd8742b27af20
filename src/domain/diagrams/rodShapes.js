import { groupConsecutive } from '../arrays';
import { roundToTenth } from '../numbers';

/*
 * A shape holds the props of one SVG path; its fill and stroke are keys of the diagram palette.
 * A piece is { layer, shapes }. Pieces are painted in ascending layer order. Pieces in one layer
 * share paths, so two rods that cross must be in different layers.
 */

const TONE_COUNT = 7;
const BEZIER_HANDLE_RATIO = 0.35;
const WORKING_OUTLINE_WIDTH = 1.8;
const WORKING_DASHES = [4, 3];
const WORKING_DASH_WIDTH_RATIO = 0.26;
const HIGHLIGHT_RATIOS = { width: 0.3, offset: 0.17 };
// A piece's colour extends beyond its outline, which hides the join with the next piece.
const JOIN_OVERLAP = 0.5;
// Paints the thicker outline of a working piece above the other pieces in its layer.
const WORKING_LAYER_OFFSET = 0.01;
export const OUTLINE_WIDTH = 0.9;

export function getToneKey(toneIndex) {
  if (toneIndex === undefined) return 'neutral';
  return `rod${((toneIndex % TONE_COUNT) + TONE_COUNT) % TONE_COUNT}`;
}

export function formatPoint({ x, y }) {
  return `${roundToTenth(x)} ${roundToTenth(y)}`;
}

/** Moves a point forward along its angle, and sideways to the left of it. */
export function movePoint({ x, y, angle }, forward, left = 0) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x + forward * cosine + left * sine, y: y + forward * sine - left * cosine, angle };
}

/** Adds to each point the angle of a smooth curve through all of them. */
export function addTangentAngles(points) {
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    return { ...point, angle: Math.atan2(next.y - previous.y, next.x - previous.x) };
  });
}

function formatCurve(points, overlap = 0) {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index];
    const handleLength = Math.hypot(end.x - start.x, end.y - start.y) * BEZIER_HANDLE_RATIO;
    const controlPoints = [movePoint(start, handleLength), movePoint(end, -handleLength)];
    const endOverlap = end === points.at(-1) ? overlap : 0;
    return `C${[...controlPoints, movePoint(end, endOverlap)].map(formatPoint).join(' ')}`;
  });
  return `M${formatPoint(movePoint(points[0], -overlap))}${segments.join('')}`;
}

export function formatCircle({ x, y }, radius) {
  const [left, right] = [x - radius, x + radius].map((edgeX) => formatPoint({ x: edgeX, y }));
  // An arc's radii scale up to reach its end point, so 1 gives an exact semicircle.
  return `M${left}A1 1 0 0 0 ${right}A1 1 0 0 0 ${left}Z`;
}

// Stroked with round joins, a tiny triangle is a disc. strokeLinecap would also round each join.
function formatEndCap(point) {
  return `M${formatPoint(point)}h0.1v0.1Z`;
}

function getOutline(tone, isWorking) {
  if (isWorking) return { stroke: 'working', width: WORKING_OUTLINE_WIDTH };
  return { stroke: tone === 'neutral' ? 'neutralOutline' : 'outline', width: OUTLINE_WIDTH };
}

function buildPiece(runs, rodEnds, { tone, width }) {
  const { layer, isWorking } = runs[0].at(-1);
  const outline = getOutline(tone, isWorking);
  const formatRuns = (overlap, leftOffset = 0) =>
    runs
      .map((run) => run.map((point) => movePoint(point, 0, leftOffset)))
      .map((run) => formatCurve(run, overlap))
      .join('');
  const endCaps = rodEnds.map(formatEndCap).join('');
  const surface = isWorking
    ? {
        d: formatRuns(0),
        stroke: 'workingDash',
        strokeWidth: width * WORKING_DASH_WIDTH_RATIO,
        strokeDasharray: WORKING_DASHES,
      }
    : {
        d: formatRuns(JOIN_OVERLAP, width * HIGHLIGHT_RATIOS.offset),
        stroke: 'highlight',
        strokeWidth: width * HIGHLIGHT_RATIOS.width,
      };
  return {
    layer: isWorking ? layer + WORKING_LAYER_OFFSET : layer,
    shapes: [
      {
        d: formatRuns(0) + endCaps,
        stroke: outline.stroke,
        strokeWidth: width + 2 * outline.width,
      },
      { d: formatRuns(JOIN_OVERLAP) + endCaps, stroke: tone, strokeWidth: width },
      surface,
    ],
  };
}

/**
 * Splits a rod into one piece for each layer, so that it can pass over one rod and under the next.
 * A point's layer and isWorking apply to the segment that ends at it.
 */
export function buildRodPieces(points, style) {
  const curvePoints = addTangentAngles(points);
  const getPieceKey = ({ layer, isWorking }) => `${layer} ${Boolean(isWorking)}`;
  const runs = groupConsecutive(curvePoints.slice(1), getPieceKey).map((run) => [
    curvePoints[curvePoints.indexOf(run[0]) - 1],
    ...run,
  ]);
  return [...new Set(curvePoints.slice(1).map(getPieceKey))].map((pieceKey) => {
    const pieceRuns = runs.filter((run) => getPieceKey(run.at(-1)) === pieceKey);
    const rodEnds = [curvePoints[0], curvePoints.at(-1)].filter((end) =>
      pieceRuns.flat().includes(end),
    );
    return buildPiece(pieceRuns, rodEnds, style);
  });
}

export function buildStraightRod(start, end, { layer, ...style }) {
  return buildRodPieces([start, { ...end, layer }], style)[0];
}

/**
 * Returns shapes in paint order. Each path is a native view on a phone, so shapes with the same
 * layer, index in their piece and style are merged into one.
 */
export function mergePieces(pieces) {
  const batches = new Map();
  for (const { layer, shapes } of pieces) {
    shapes.forEach(({ d, ...style }, shapeIndex) => {
      const key = JSON.stringify([layer, shapeIndex, style]);
      if (!batches.has(key)) batches.set(key, { layer, shapeIndex, shape: { ...style, d: '' } });
      batches.get(key).shape.d += d;
    });
  }
  return [...batches.values()]
    .sort((first, second) => first.layer - second.layer || first.shapeIndex - second.shapeIndex)
    .map(({ shape }) => shape);
}
