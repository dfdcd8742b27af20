import { roundToTenth } from '../numbers';
import { groupConsecutive } from './sequences';

/*
 * A shape holds the props of one SVG path; its fill and stroke are keys of the diagram palette.
 * A piece is { layer, shapes }. Pieces are painted in ascending layer order.
 */

const TONE_COUNT = 7;
const BEZIER_HANDLE_RATIO = 0.35;
const WORKING_OUTLINE_WIDTH = 1.8;
const WORKING_DASHES = [4, 3];
// Each coat of a piece overlaps its neighbour by more than the coat below, which hides the join.
const JOIN_OVERLAP = 0.5;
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

function getOutline(tone, isWorking) {
  if (isWorking) return { stroke: 'working', width: WORKING_OUTLINE_WIDTH };
  return { stroke: tone === 'neutral' ? 'neutralOutline' : 'outline', width: OUTLINE_WIDTH };
}

function buildPieceShapes(runs, rodEnds, { tone, width }) {
  const { isWorking } = runs[0].at(-1);
  const outline = getOutline(tone, isWorking);
  const formatRuns = (overlap, leftOffset = 0) =>
    runs
      .map((run) =>
        formatCurve(
          run.map((point) => movePoint(point, 0, leftOffset)),
          overlap,
        ),
      )
      .join('');
  const endCaps = rodEnds.map((point) => formatCircle(point, (width + outline.width) / 2));
  const surface = isWorking
    ? {
        d: formatRuns(0),
        stroke: 'workingDash',
        strokeWidth: width * 0.26,
        strokeDasharray: WORKING_DASHES,
      }
    : {
        d: formatRuns(2 * JOIN_OVERLAP, width * 0.17),
        stroke: `${tone}Highlight`,
        strokeWidth: width * 0.3,
      };
  return [
    { d: endCaps.join(''), fill: tone, stroke: outline.stroke, strokeWidth: outline.width },
    { d: formatRuns(0), stroke: outline.stroke, strokeWidth: width + 2 * outline.width },
    { d: formatRuns(JOIN_OVERLAP), stroke: tone, strokeWidth: width },
    surface,
  ].filter(({ d }) => d);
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
    return {
      layer: pieceRuns[0].at(-1).layer,
      shapes: buildPieceShapes(pieceRuns, rodEnds, style),
    };
  });
}

export function buildStraightRod(start, end, { layer, ...style }) {
  return buildRodPieces([start, { ...end, layer }], style)[0];
}

export function flattenPieces(pieces) {
  // Array.prototype.sort is not stable on every Hermes version, so the index breaks ties.
  return pieces
    .map((piece, index) => ({ ...piece, index }))
    .sort((first, second) => first.layer - second.layer || first.index - second.index)
    .flatMap(({ shapes }) => shapes);
}
