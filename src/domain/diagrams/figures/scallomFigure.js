import { buildRodPieces, buildStraightRod, mergePieces, OUTLINE_WIDTH } from '../rodShapes';
import { buildFigureScene, toPoint } from './figureScene';

const LAYERS = { behindHoop: -1, hoop: 0, trappedTail: 1, stake: 2, shoulder: 3, acrossStake: 4 };
const STAKE_XS = [76, 152, 228];
const HOOP_Y = 150;

// The tail goes down the face of the hoop, up behind it, across its own stake and on to the right.
function buildScallom(stakeX, index) {
  const tone = `rod${index}`;
  const tailPoints = [
    [0, 112],
    [0, 140, LAYERS.stake],
    [-1, 157, LAYERS.stake],
    [-8, 165, LAYERS.stake],
    [-15, 156, LAYERS.behindHoop],
    [-18, 134, LAYERS.behindHoop],
    [-12, 123, LAYERS.behindHoop],
    [8, 125, LAYERS.acrossStake],
    [36, 135, LAYERS.acrossStake],
    [66, 137, LAYERS.trappedTail],
    [94, 137, LAYERS.trappedTail],
  ].map(([offsetX, y, layer]) => toPoint([stakeX + offsetX, y, layer]));
  const stakeShapes = [
    {
      d: `M${stakeX - 3.4} 116q0-12-4-22V-2h14.8V94q-4 10-4 22`,
      fill: tone,
      stroke: 'outline',
      strokeWidth: OUTLINE_WIDTH,
    },
    { d: `M${stakeX - 4.5} 0V92l4 14V0Z`, fill: 'highlight' },
  ];
  return [
    ...buildRodPieces(tailPoints, { tone, width: 6 }),
    { layer: LAYERS.shoulder, shapes: stakeShapes },
  ];
}

export function buildScallomScene() {
  const hoop = buildStraightRod(
    { x: -10, y: HOOP_Y },
    { x: 350, y: HOOP_Y },
    { layer: LAYERS.hoop, tone: 'stake', width: 18 },
  );
  return buildFigureScene({
    height: 222,
    shapes: mergePieces([hoop, ...STAKE_XS.flatMap(buildScallom)]),
    callouts: [
      { text: 'stake', at: [32, 36], target: [72, 66] },
      { text: 'thinned tail', at: [288, 88], target: [280, 136] },
      { text: 'hoop', at: [34, 198], target: [28, 153] },
      { text: 'the next scallom traps it', at: [204, 198], target: [143, 137] },
    ],
  });
}
