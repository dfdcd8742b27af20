import { buildSolidBackground, buildWovenBackground } from './backgroundShapes';
import { SIDE_LAYERS, STAKE_FOOT_HEIGHT } from './geometry/rodNodes';
import {
  addTangentAngles,
  buildRodPieces,
  buildStraightRod,
  formatCircle,
  formatPoint,
  getToneKey,
  mergePieces,
  movePoint,
  OUTLINE_WIDTH,
} from './rodShapes';
import { createStakeRod } from './steps/borderSteps';
import { SCENE_WIDTH } from './strokeLayout';
import { listVisibleStakes, locateRods } from './strokeModel';

const BACKGROUND_ROW_COUNT = 4;
const BACKGROUND_ROW_RATIO = 0.75;
const TOPMOST_LAYER = 100;
const ARROW = { gap: 2.5, length: 9, maxHalfWidth: 5.5 };
const ROD_TAG_RADIUS = 9;
const STAKE_TAG_RADIUS = 11;
// Ratios of rodWidth.
const RADIUS_RATIOS = { tip: 0.6, crossSection: 0.62, pith: 0.16 };
const TEXT_INSETS = { x: 12, y: 14 };
// Distances below layout.topHeadingY.
const TOP_VIEW_OFFSETS = { heading: 6, guides: 20 };

function buildArrow(tip, tipRadius) {
  const halfWidth = Math.min(tipRadius, ARROW.maxHalfWidth);
  const base = movePoint(tip, tipRadius + ARROW.gap);
  const corners = [
    movePoint(base, 0, halfWidth),
    movePoint(base, ARROW.length),
    movePoint(base, 0, -halfWidth),
  ];
  return { d: `M${corners.map(formatPoint).join('L')}Z`, fill: 'working' };
}

// A border tags only its working rod: a row of rod numbers would be read as stake numbers.
function shouldTagRod({ rod, end, isWorking }) {
  const isEndOutside = end === 'outside' || end === 'finished';
  return Boolean(rod.label) && isEndOutside && (isWorking || rod.origin !== 'stake');
}

function drawRod({ rod, end, isWorking }, points, rodWidth) {
  const tone = getToneKey(rod.toneIndex);
  const tip = addTangentAngles(points).at(-1);
  const hasTag = shouldTagRod({ rod, end, isWorking });
  const markers = [];
  if (isWorking) {
    markers.push(buildArrow(tip, hasTag ? ROD_TAG_RADIUS : rodWidth * RADIUS_RATIOS.tip));
  }
  if (hasTag) {
    const colors = isWorking
      ? { fill: 'working', stroke: 'working' }
      : { fill: 'tag', stroke: tone };
    markers.push({ d: formatCircle(tip, ROD_TAG_RADIUS), strokeWidth: 1.5, ...colors });
  }
  const label = { text: rod.label, x: tip.x, y: tip.y, variant: isWorking ? 'workingTag' : 'tag' };
  return {
    pieces: [
      ...buildRodPieces(points, { tone, width: rodWidth }),
      { layer: TOPMOST_LAYER, shapes: markers },
    ],
    labels: hasTag ? [label] : [],
  };
}

function drawView(backgroundPieces, drawnRods) {
  return {
    shapes: mergePieces([...backgroundPieces, ...drawnRods.flatMap(({ pieces }) => pieces)]),
    labels: drawnRods.flatMap(({ labels }) => labels),
  };
}

function drawSideView({ rods, uprights, stakes, getX, rodWidth, layout }, { hasSolidBase }) {
  const getY = (height) => layout.sideOriginY - height * layout.rodPitch;
  const uprightPieces = uprights.map(({ x, tone }) =>
    buildStraightRod(
      { x, y: getY(STAKE_FOOT_HEIGHT) },
      { x, y: getY(layout.stakeHeight) },
      { layer: SIDE_LAYERS.stake, tone, width: rodWidth },
    ),
  );
  const buildBackground = hasSolidBase ? buildSolidBackground : buildWovenBackground;
  const background = buildBackground({
    stakeXs: [stakes[0] - 1, ...stakes, stakes.at(-1) + 1].map(getX),
    topY: getY(0),
    rowCount: BACKGROUND_ROW_COUNT,
    rowHeight: layout.rodPitch * BACKGROUND_ROW_RATIO,
    phase: stakes[0],
  });
  const projectNode = (node) => ({
    ...node,
    x: getX(node.position),
    y: getY(node.height),
    layer: node.sideLayer,
  });
  return drawView(
    [...uprightPieces, { layer: SIDE_LAYERS.background, shapes: [background] }],
    rods.map((trace) => drawRod(trace, trace.nodes.map(projectNode), rodWidth)),
  );
}

function drawTopView({ rods, uprights, getX, rodWidth, layout }) {
  const getY = (depth) => layout.topOriginY + depth * layout.rodPitch;
  const crossSections = uprights.map(({ x, tone }) => ({
    layer: TOPMOST_LAYER,
    shapes: [
      {
        d: formatCircle({ x, y: getY(0) }, rodWidth * RADIUS_RATIOS.crossSection),
        fill: tone,
        stroke: 'outline',
        strokeWidth: OUTLINE_WIDTH,
      },
      { d: formatCircle({ x, y: getY(0) }, rodWidth * RADIUS_RATIOS.pith), fill: 'outline' },
    ],
  }));
  const projectNodes = (nodes) =>
    nodes
      .filter(({ topLayer }) => topLayer !== undefined)
      .map((node) => ({
        ...node,
        x: getX(node.position),
        y: getY(node.depth),
        layer: node.topLayer,
      }));
  return drawView(
    crossSections,
    rods.flatMap((trace) => {
      const points = projectNodes(trace.nodes);
      // A tip that this view omits gets no arrow.
      const isWorking = trace.isWorking && trace.nodes.at(-1).topLayer !== undefined;
      return points.length > 0 ? drawRod({ ...trace, isWorking }, points, rodWidth) : [];
    }),
  );
}

function listWorkingStakes({ rod, passes, isFirstMove }) {
  const passedStakes = passes.filter(({ isWorking }) => isWorking).map(({ stake }) => stake);
  const isBeingBent = rod.origin === 'stake' && isFirstMove;
  return isBeingBent ? [rod.stake, ...passedStakes] : passedStakes;
}

// One row of numbers serves both views. The stakes that the step bends or passes are ringed.
function drawAnnotations({ rods, stakes, getX, layout }) {
  const { numberY, topHeadingY, topOriginY, height } = layout;
  const workingStakes = rods.filter(({ isWorking }) => isWorking).flatMap(listWorkingStakes);
  const rings = stakes
    .filter((stake) => workingStakes.includes(stake))
    .map((stake) => formatCircle({ x: getX(stake), y: numberY }, STAKE_TAG_RADIUS));
  const guides = stakes.map(
    (stake) =>
      `M${formatPoint({ x: getX(stake), y: topHeadingY + TOP_VIEW_OFFSETS.guides })}V${Math.round(topOriginY)}`,
  );
  const [left, right] = [
    { x: TEXT_INSETS.x, anchor: 'start', variant: 'note' },
    { x: SCENE_WIDTH - TEXT_INSETS.x, anchor: 'end', variant: 'note' },
  ];
  return {
    shapes: [
      { d: guides.join(''), stroke: 'backgroundOutline', strokeWidth: 1, strokeDasharray: [2, 3] },
      { d: rings.join(''), fill: 'ring', stroke: 'ringOutline', strokeWidth: 1.2 },
    ],
    labels: [
      ...stakes.map((stake) => ({
        text: String(stake),
        x: getX(stake),
        y: numberY,
        variant: 'number',
      })),
      { ...left, text: 'from the side', y: TEXT_INSETS.y },
      { ...left, text: 'from above', y: topHeadingY + TOP_VIEW_OFFSETS.heading },
      { ...right, text: 'inside', y: topHeadingY + TOP_VIEW_OFFSETS.heading },
      { ...right, text: 'outside, nearest you', y: height - TEXT_INSETS.y },
    ],
  };
}

/** Returns { width, height, shapes, labels } for one step of a stroke model. */
export function buildStrokeScene(model, layout, stepIndex) {
  const stakes = listVisibleStakes(model, stepIndex);
  const rods = locateRods(model, stepIndex);
  const getX = (position) => layout.firstStakeX + (position - stakes[0]) * layout.stakeSpacing;
  const uprights = stakes
    .filter((stake) => !rods.some(({ rod }) => rod.stake === stake))
    .map((stake) => ({
      x: getX(stake),
      tone: model.isBorder ? getToneKey(createStakeRod(stake).toneIndex) : 'stake',
    }));

  const frame = { rods, uprights, stakes, getX, layout, rodWidth: layout.rodPitch - OUTLINE_WIDTH };
  const parts = [drawAnnotations(frame), drawSideView(frame, model.technique), drawTopView(frame)];
  return {
    width: SCENE_WIDTH,
    height: layout.height,
    shapes: parts.flatMap(({ shapes }) => shapes),
    labels: parts.flatMap(({ labels }) => labels),
  };
}
