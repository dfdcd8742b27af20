import { listIntegers } from '../../arrays';
import { formatList } from '../../text';
import {
  createImpliedMove,
  createMove,
  createRepeatStep,
  createStartStep,
  describePasses,
  listPasses,
  listStrokePasses,
} from './moves';

const ROD_LABELS = 'ABCDEF';
const MIN_TWISTED_STROKE_COUNT = 4;
const LAST_STROKE_STAKE = 7;
const SECOND_ROUND_STAKE = 2;
const OFF_SCREEN_STAKE = 10;
const FRENCH_ROD_COUNT = 4;
// Enough unlabelled rods to reach the right edge in the second round.
const FRENCH_TRAILING_ROD_COUNT = 6;
const ENGLISH_ROD_COUNT = 3;
const CHASING_STROKE_COUNT = 2;

function createWeaver(index, properties) {
  const label = ROD_LABELS[index];
  return { id: label, label, toneIndex: index, origin: 'butt', rowIndex: 0, ...properties };
}

function getStrokeSpan({ frontCount, behindCount }) {
  return frontCount + behindCount;
}

function listButtPasses(stake) {
  return listPasses('behind', stake, 1);
}

function listPassesToEdge(firstStake, technique) {
  const span = getStrokeSpan(technique);
  return listIntegers(0, Math.ceil((OFF_SCREEN_STAKE - firstStake) / span)).flatMap((index) =>
    listStrokePasses(firstStake + index * span, technique),
  );
}

function createStrokeStep(subject, rod, firstStake, technique) {
  const passes = listStrokePasses(firstStake, technique);
  return createRepeatStep(`${subject} ${describePasses(passes)} and out.`, [
    createMove(rod, passes),
  ]);
}

function createLayInMove(rod, buttStake, technique) {
  return createMove(rod, [
    ...listButtPasses(buttStake),
    ...listStrokePasses(buttStake + 1, technique),
  ]);
}

function describeLayIn({ passes: [buttPass, ...strokePasses] }) {
  return `behind stake ${buttPass.stake}, then take it ${describePasses(strokePasses)} and out.`;
}

/** Continues every rod in `steps` to the edge of the diagram. */
function completeRound(steps, technique) {
  const lastMoves = new Map(steps.flatMap(({ moves }) => moves).map((move) => [move.rod.id, move]));
  return [...lastMoves.values()].map(({ rod, passes }) =>
    createImpliedMove(rod, listPassesToEdge(passes.at(-1).stake + 1, technique), 'nextRound'),
  );
}

function buildTwistedRound(technique, rowIndex, earlierSteps) {
  const { rodCount, twists, isOpenwork } = technique;
  const twist = twists[rowIndex];
  const rods = listIntegers(rowIndex * rodCount, rodCount).map((index) =>
    createWeaver(index, { rowIndex, isReversed: twist === 'under' }),
  );
  const labels = rods.map(({ label }) => label);
  const firstOpening = isOpenwork ? 'Leaving bare stakes below, start' : 'Start';
  const opening = rowIndex === 0 ? firstOpening : 'For the reversed round, start';
  const startStep = createStartStep(
    `${opening} rods ${formatList(labels)} behind stakes ${formatList(listIntegers(1, rodCount))}, long ends towards you.`,
    [
      ...completeRound(earlierSteps, technique),
      ...rods.map((rod, index) => createMove(rod, listButtPasses(index + 1))),
    ],
  );

  const strokeSteps = listIntegers(0, Math.max(rodCount, MIN_TWISTED_STROKE_COUNT)).map((index) => {
    const rod = rods[index % rodCount];
    const crossedLabels = listIntegers(index + 1, rodCount - 1).map(
      (next) => labels[next % rodCount],
    );
    const subject = `Take the left-hand rod, ${rod.label}, ${twist} ${formatList(crossedLabels)}:`;
    return createStrokeStep(subject, rod, index + 2, technique);
  });
  return [startStep, ...strokeSteps];
}

export function buildTwistedSteps(technique) {
  return technique.twists.reduce(
    (steps, _, rowIndex) => [...steps, ...buildTwistedRound(technique, rowIndex, steps)],
    [],
  );
}

export function buildContinuousSteps(technique) {
  const span = getStrokeSpan(technique);
  const isSingle = technique.rodCount === 1;
  const subject = isSingle ? 'the rod' : 'the pair';
  const firstRound = createWeaver(0, { label: null, hasTonePerRod: true });
  const secondRound = { ...firstRound, id: 'secondRound', origin: 'previousRound', rowIndex: 1 };
  const listStrokeSteps = (rod, behindStake) =>
    listIntegers(0, Math.floor((LAST_STROKE_STAKE - behindStake) / span)).map((index) =>
      createStrokeStep(`Take ${subject}`, rod, behindStake + 1 + index * span, technique),
    );

  const firstSteps = [
    createStartStep(
      isSingle
        ? 'Rest the butt behind stake 1, long end towards you.'
        : 'Once both rods are in, hold one above the other: here they come from behind stake 1.',
      [createMove(firstRound, listButtPasses(1))],
    ),
    ...listStrokeSteps(firstRound, 1),
  ];
  const stakeCountRule =
    span === 2 ? 'an odd stake count' : `a count that will not divide by ${span}`;
  // Two strokes, the first of them off screen, bring the rod in from the left edge.
  const returnPasses = [2, 1].flatMap((strokeCount) =>
    listStrokePasses(SECOND_ROUND_STAKE + 1 - strokeCount * span, technique),
  );
  const returnStep = createRepeatStep(
    `With ${stakeCountRule}, ${subject} comes round a stake out of step: here ${describePasses(returnPasses.slice(-SECOND_ROUND_STAKE))}.`,
    [...completeRound(firstSteps, technique), createMove(secondRound, returnPasses)],
  );
  return [...firstSteps, returnStep, ...listStrokeSteps(secondRound, SECOND_ROUND_STAKE)];
}

export function buildChasingSteps(technique) {
  const [leader, chaser] = [0, 1].map((index) => createWeaver(index, { rowIndex: index }));
  return [
    createStartStep('Start rod A behind stake 2, and rod B above it behind stake 1.', [
      createMove(leader, listButtPasses(2)),
      createMove(chaser, listButtPasses(1)),
    ]),
    ...listIntegers(0, CHASING_STROKE_COUNT).flatMap((index) => {
      const chaserStake = 2 + index * getStrokeSpan(technique);
      return [
        createStrokeStep('Take the leading rod, A,', leader, chaserStake + 1, technique),
        createStrokeStep(
          'Follow on top with B, never overtaking A:',
          chaser,
          chaserStake,
          technique,
        ),
      ];
    }),
  ];
}

export function buildEnglishSteps(technique) {
  return listIntegers(0, ENGLISH_ROD_COUNT).flatMap((index) => {
    const rod = createWeaver(index, { rowIndex: index });
    const buttStake = index + 1;
    const layInMove = createLayInMove(rod, buttStake, technique);
    const passes = listPassesToEdge(layInMove.passes.at(-1).stake + 1, technique);
    const nextStroke = describePasses(passes.slice(0, getStrokeSpan(technique)));
    const createStep = index === 0 ? createStartStep : createRepeatStep;
    const opening = index === 0 ? 'Start' : 'One stake to the right, start';
    return [
      createStep(`${opening} rod ${rod.label} ${describeLayIn(layInMove)}`, [layInMove]),
      createStep(
        `Weave ${rod.label} ${nextStroke} and on round the basket, stopping short of its own butt at stake ${buttStake}.`,
        [createMove(rod, passes, 'nextRound')],
      ),
    ];
  });
}

function buildFrenchClosingStep(technique, noun) {
  const createOtherMove = (buttStake) => {
    const rod = { id: `butt${buttStake}`, origin: 'butt', rowIndex: FRENCH_ROD_COUNT - buttStake };
    return createLayInMove(rod, buttStake, technique);
  };
  const span = getStrokeSpan(technique);
  const lastStakes = listIntegers(FRENCH_ROD_COUNT + 1, span).reverse();
  const otherStakes = [
    ...listIntegers(1 - span, span),
    ...listIntegers(lastStakes[0] + 1, FRENCH_TRAILING_ROD_COUNT),
  ];
  const liftedLabels = formatList([...ROD_LABELS.slice(0, span)]);
  return createStartStep(
    `Give every stake a ${noun}, lifting ${liftedLabels} to start the last ones beneath them, behind ${formatList(lastStakes)}.`,
    [
      ...otherStakes.map(createOtherMove).map(({ rod, passes }) => createImpliedMove(rod, passes)),
      ...lastStakes.map(createOtherMove),
    ],
  );
}

export function buildFrenchSteps(technique) {
  const noun = technique.rodCount === 1 ? 'rod' : 'pair';
  const secondStroke = technique.secondStroke ?? technique;
  const layInMoves = listIntegers(0, FRENCH_ROD_COUNT).map((index) =>
    createLayInMove(createWeaver(index, { rowIndex: index }), FRENCH_ROD_COUNT - index, technique),
  );
  return [
    ...layInMoves.map((move, index) => {
      const opening = index === 0 ? 'Start' : 'One stake to the left, start';
      return createStartStep(`${opening} ${noun} ${move.rod.label} ${describeLayIn(move)}`, [move]);
    }),
    buildFrenchClosingStep(technique, noun),
    ...layInMoves.map(({ rod, passes }, index) => {
      const opening = index === 0 ? 'For the next round, take' : 'Move left and take';
      return createStrokeStep(
        `${opening} ${noun} ${rod.label}`,
        rod,
        passes.at(-1).stake + 1,
        secondStroke,
      );
    }),
  ];
}
