import { listIntegers } from '../../arrays';
import { roundToMultiple } from '../../numbers';
import { buildWovenBackground } from '../backgroundShapes';
import {
  addTangentAngles,
  buildRodPieces,
  buildStraightRod,
  mergePieces,
  movePoint,
} from '../rodShapes';
import { buildFigureScene, toPoint } from './figureScene';

const LAYERS = { behindBow: -1, bow: 0, siding: 1, frontOfBow: 2, border: 4, frontOfBorder: 5 };
const BOW = { centreX: 170, radiusX: 104, radiusY: 132, width: 11, footY: 240 };
const RIM_Y = 180;
const SAMPLE_COUNT = 72;
const WRAP = { rodCount: 4, turnCount: 4, radius: 7.6, width: 3.6, phaseGap: 0.7 };
const STAKE_XS = listIntegers(0, 9).map((index) => 66 + index * 26);

function listArchPoints() {
  const points = listIntegers(0, SAMPLE_COUNT + 1).map((index) => {
    const angle = (Math.PI * index) / SAMPLE_COUNT;
    return {
      x: BOW.centreX - BOW.radiusX * Math.cos(angle),
      y: RIM_Y - 6 - BOW.radiusY * Math.sin(angle),
    };
  });
  return addTangentAngles(points);
}

function buildBow(archPoints) {
  const [leftFoot, rightFoot] = [archPoints[0], archPoints.at(-1)].map(({ x }) => ({
    x,
    y: BOW.footY,
  }));
  const points = [leftFoot, ...archPoints, rightFoot].map((point) => ({
    ...point,
    layer: LAYERS.bow,
  }));
  return buildRodPieces(points, { tone: 'rod1', width: BOW.width });
}

function buildWrappingRod(archPoints, rodIndex) {
  const offsetIndex = rodIndex - (WRAP.rodCount - 1) / 2;
  const points = archPoints.map((point, index) => {
    const phase =
      (2 * Math.PI * WRAP.turnCount * index) / SAMPLE_COUNT + offsetIndex * WRAP.phaseGap;
    // The rods overlap as they turn round the edge of the bow, so the nearer is painted later.
    const depth = Math.cos(phase - (Math.PI * WRAP.turnCount) / SAMPLE_COUNT);
    const layer = (depth > 0 ? LAYERS.frontOfBow : LAYERS.behindBow) + roundToMultiple(depth, 0.5);
    return { ...movePoint(point, 0, WRAP.radius * Math.sin(phase)), layer };
  });
  const butt = { x: points[0].x, y: RIM_Y + 2 };
  const tip = { x: points.at(-1).x + 12, y: RIM_Y + 28, layer: LAYERS.frontOfBorder };
  return buildRodPieces([butt, ...points, tip], { tone: 'rod0', width: WRAP.width });
}

function buildBasketWall() {
  const stakes = STAKE_XS.slice(1, -1).map((x) =>
    buildStraightRod(
      { x, y: 252 },
      { x, y: RIM_Y },
      { layer: LAYERS.bow, tone: 'neutral', width: 5 },
    ),
  );
  const borderStrokes = listIntegers(0, 13).flatMap((index) => {
    const x = 44 + index * 18;
    const points = [
      [x, RIM_Y + 7],
      [x + 18, RIM_Y, LAYERS.border],
      [x + 36, RIM_Y - 6.5, LAYERS.border],
    ];
    return buildRodPieces(points.map(toPoint), { tone: 'stake', width: 5.2 });
  });
  const siding = buildWovenBackground({
    stakeXs: STAKE_XS,
    topY: RIM_Y + 6,
    rowCount: 10,
    rowHeight: 6.5,
  });
  return [...stakes, ...borderStrokes, { layer: LAYERS.siding, shapes: [siding] }];
}

export function buildBowHandleScene() {
  const archPoints = listArchPoints();
  return buildFigureScene({
    height: 296,
    shapes: mergePieces([
      ...buildBasketWall(),
      ...buildBow(archPoints),
      ...listIntegers(0, WRAP.rodCount).flatMap((rodIndex) =>
        buildWrappingRod(archPoints, rodIndex),
      ),
    ]),
    callouts: [
      { text: 'bow', at: [70, 26], target: [121, 58] },
      { text: 'wrapping rods', at: [170, 92], target: [170, 44] },
      { text: 'border', at: [170, 144], target: [176, 176] },
      { text: 'slyped ends, deep in the siding', at: [170, 278], target: [68, 240] },
    ],
  });
}
