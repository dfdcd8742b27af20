import { listIntegers } from '../../arrays';
import { buildRodPieces, buildStraightRod, mergePieces } from '../rodShapes';
import { buildFigureScene } from './figureScene';

const CENTRE = { x: 170, y: 135 };
const STICK = { width: 13, pitch: 14, halfLength: 120 };
const LAYERS = { under: -2, threaded: 0, split: 1, over: 2 };
const ARM_COUNT = 4;
const ROUND_COUNT = 2;
const WEAVER_WIDTH = 6;
const TWIST_RADIUS = 3.4;
const FIRST_RADIUS = 30;
const RADIUS_PER_ROUND = 13;
const ARM_HALF_WIDTH = 22;
const LONG_ENDS = [
  { x: 116, y: 58 },
  { x: 96, y: 62 },
];

function rotateAboutCentre({ x, y }, quarterTurnCount) {
  const angle = (quarterTurnCount * Math.PI) / 2;
  return {
    x: CENTRE.x + x * Math.cos(angle) - y * Math.sin(angle),
    y: CENTRE.y + x * Math.sin(angle) + y * Math.cos(angle),
  };
}

function buildSticks(quarterTurnCount, style) {
  return [-1, 0, 1].map((offset) => {
    const [start, end] = [-STICK.halfLength, STICK.halfLength].map((x) =>
      rotateAboutCentre({ x, y: offset * STICK.pitch }, quarterTurnCount),
    );
    return buildStraightRod(start, end, { ...style, width: STICK.width });
  });
}

// A weaver moves outwards across the face of an arm, then passes outside its partner to the back.
function buildWeaver(weaverIndex, tone) {
  const points = listIntegers(0, ARM_COUNT * ROUND_COUNT).flatMap((armIndex) => {
    const isOver = (armIndex + weaverIndex) % 2 === 0;
    const twistOffset = isOver ? TWIST_RADIUS : -TWIST_RADIUS;
    const radius = FIRST_RADIUS + (armIndex / ARM_COUNT) * RADIUS_PER_ROUND;
    const corner = ARM_HALF_WIDTH + (radius + twistOffset + 2 - ARM_HALF_WIDTH) * Math.SQRT1_2;
    return [
      { x: -ARM_HALF_WIDTH, y: -radius + twistOffset },
      { x: ARM_HALF_WIDTH, y: -radius - twistOffset },
      { x: corner, y: -corner },
    ].map((point) => ({
      ...rotateAboutCentre(point, armIndex),
      layer: isOver ? LAYERS.over : LAYERS.under,
    }));
  });
  const insertedTip = { x: CENTRE.x - ARM_HALF_WIDTH - 6, y: CENTRE.y - STICK.pitch };
  const longEnd = { ...LONG_ENDS[weaverIndex], layer: points.at(-1).layer };
  const [first, ...others] = points.slice(0, -1);
  return buildRodPieces([insertedTip, { ...first, layer: LAYERS.under }, ...others, longEnd], {
    tone,
    width: WEAVER_WIDTH,
  });
}

export function buildSlathScene() {
  return buildFigureScene({
    height: 270,
    shapes: mergePieces([
      ...buildSticks(0, { tone: 'stake', layer: LAYERS.threaded }),
      ...buildSticks(-1, { tone: 'rod0', layer: LAYERS.split }),
      ...buildWeaver(0, 'rod1'),
      ...buildWeaver(1, 'rod2'),
    ]),
    callouts: [
      { text: 'two weavers', at: [62, 26], target: [98, 68] },
      { text: 'three sticks, split', at: [268, 30], target: [185, 64] },
      { text: 'three threaded', at: [274, 198], target: [258, 149] },
      { text: 'through them', at: [274, 217] },
      { text: 'two rounds', at: [70, 217], target: [130, 172] },
      { text: 'of pairing', at: [70, 236] },
    ],
  });
}
