import { BORDERS } from '../../../src/content/borders';
import { findTechnique } from '../../../src/content/techniques';
import { traceRods } from '../../../src/domain/diagrams/steps/moves';
import { buildStrokeModel, listVisibleStakes } from '../../../src/domain/diagrams/strokeModel';

function buildModel(termId) {
  return buildStrokeModel(findTechnique(termId));
}

// "f3" is in front of stake 3 and "b5" is behind stake 5.
function formatPasses(passes) {
  return passes.map(({ side, stake }) => `${side[0]}${stake}`).join(' ');
}

function traceLastStep({ steps }) {
  const traces = traceRods(steps, steps.length - 1);
  return Object.fromEntries(traces.map(({ rod, passes }) => [rod.id, formatPasses(passes)]));
}

function listCaptions(termId) {
  return buildModel(termId).steps.map(({ caption }) => caption);
}

it.each([
  ['pairing', { A: 'b1 f2 b3 f4 b5', B: 'b2 f3 b4 f5 b6' }],
  ['three-rod-wale', { A: 'b1 f2 f3 b4 f5 f6 b7', B: 'b2 f3 f4 b5', C: 'b3 f4 f5 b6' }],
  ['four-rod-wale', { A: 'b1 f2 f3 f4 b5', D: 'b4 f5 f6 f7 b8' }],
  ['randing', { A: 'b1 f2 b3 f4 b5 f6 b7 f8 b9', secondRound: 'f-1 b0 f1 b2 f3 b4 f5 b6' }],
  ['rib-randing', { A: 'b1 f2 f3 b4 f5 f6 b7 f8 f9 b10' }],
  ['chasing', { A: 'b2 f3 b4 f5 b6', B: 'b1 f2 b3 f4 b5' }],
  ['english-randing', { A: 'b1 f2 b3 f4 b5 f6 b7 f8 b9', B: 'b2 f3 b4 f5 b6 f7 b8 f9 b10' }],
  ['french-randing', { A: 'b4 f5 b6 f7 b8', B: 'b3 f4 b5 f6 b7', butt5: 'b5 f6 b7' }],
  ['mock-wale', { A: 'b4 f5 b6 f7 f8 b9', B: 'b3 f4 b5 f6 f7 b8' }],
  ['herringbone', { A: 'b4 f5 f6 b7 b8 f9 f10 b11 b12', butt8: 'b8 f9 f10 b11 b12' }],
  ['foot-border', { 1: 'f2 b3', 2: 'f3 b4' }],
  ['scallop-border', { 1: 'f2', 2: 'f3' }],
  ['trac-border', { 1: 'b2 f3 b4', 2: 'b3 f4 b5' }],
  ['three-behind-one', { 1: 'b2 f3 f4 b5', 4: 'b5 f6 f7 b8', 7: 'b8' }],
  ['four-behind-one', { 1: 'b2 f3 f4 f5 b6', 5: 'b6 f7 f8 f9 b10', 9: 'b10' }],
  ['five-behind-one', { 1: 'b2 f3 f4 f5 f6 b7', 11: 'b12' }],
  ['four-behind-two', { 1: 'b2 b3 f4 f5 f6 b7', 5: 'b6 b7 f8 f9 f10 b11', 9: 'b10 b11' }],
  ['five-behind-two', { 1: 'b2 b3 f4 f5 f6 f7 b8', 11: 'b12 b13' }],
  ['six-behind-two', { 1: 'b2 b3 f4 f5 f6 f7 f8 b9', 13: 'b14 b15' }],
  ['plait-border', { 1: 'f2 f3 b4 f5 f6 b7', 4: 'f5 f6 b7', '-2': 'b1 f2 f3 b4' }],
])('traces %s', (termId, expectedTraces) => {
  expect(traceLastStep(buildModel(termId))).toMatchObject(expectedTraces);
});

it('derives the trace and the caption from frontCount and behindCount', () => {
  const model = buildStrokeModel({
    ...findTechnique('four-rod-wale'),
    frontCount: 2,
    behindCount: 2,
  });

  expect(traceLastStep(model).A).toBe('b1 f2 f3 b4 b5');
  expect(model.steps[1].caption).toBe(
    'Take the left-hand rod, A, over B, C and D: in front of 2 and 3, behind 4 and 5 and out.',
  );
});

it.each(BORDERS.filter(({ kind }) => kind !== 'plait'))(
  'moves stake 1 of $id by its stakeSpanCount',
  ({ termId, stakeSpanCount }) => {
    expect(traceLastStep(buildModel(termId))[1].split(' ')).toHaveLength(stakeSpanCount);
  },
);

it('reverses the twist in the second round of chain pairing', () => {
  const captions = listCaptions('chain-pairing');

  expect([captions[1], captions[6]]).toEqual([
    'Take the left-hand rod, A, over B: in front of 2, behind 3 and out.',
    'Take the left-hand rod, C, under D: in front of 2, behind 3 and out.',
  ]);
});

it.each([
  ['french-randing', 'lifting A and B to start the last ones beneath them, behind 6 and 5.'],
  ['herringbone', 'A, B, C and D to start the last ones beneath them, behind 8, 7, 6 and 5.'],
])(
  'closes the first round of %s with one rod for each stake of a stroke',
  (termId, expectedText) => {
    expect(listCaptions(termId)[4]).toContain(expectedText);
  },
);

it('starts the repeat of a rod border with the right-hand rod of the first pair', () => {
  const { caption } = buildModel('six-behind-two').steps.find(({ isRepeat }) => isRepeat);

  expect(caption).toBe(
    'Take rod 7, the right-hand rod of the leftmost pair, over the others: in front of 10 to 14, behind 15 and out.',
  );
});

it('finishes the oldest rod of each group of three in a plait', () => {
  const moves = buildModel('plait-border').steps.flatMap((step) => step.moves);

  expect(moves.filter(({ end }) => end === 'finished').map(({ rod }) => rod.id)).toEqual([
    '-2',
    '-1',
    '0',
  ]);
});

it('sets isWorking only on the passes of the current step', () => {
  const passes = traceRods(buildModel('three-rod-wale').steps, 4).flatMap((trace) => trace.passes);

  expect(formatPasses(passes.filter(({ isWorking }) => isWorking))).toBe('f5 f6 b7');
});

it('shifts the visible stakes when a step passes the last of them', () => {
  const model = buildModel('three-behind-one');

  expect(listVisibleStakes(model, 8)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect(listVisibleStakes(model, 9)).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
});
