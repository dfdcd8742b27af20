import { listIntegers } from '../../arrays';
import { createStakeRod } from './borderSteps';
import {
  createImpliedMove,
  createMove,
  createRepeatStep,
  createStartStep,
  listPasses,
} from './moves';

const REPEAT_COUNT = 3;

// A spare stands in for a stake to the left of stake 1, so its stake number is zero or negative.
function createPlaitRod(stake) {
  const rod = { ...createStakeRod(stake), label: null };
  return stake > 0 ? rod : { ...rod, origin: 'butt', toneIndex: undefined };
}

function createOutwardMove(rodNumber, stake) {
  return createMove(createPlaitRod(rodNumber), listPasses('behind', stake, 1));
}

function buildInwardStep(stake, { frontCount, pairCount }) {
  const leadNumber = stake - frontCount;
  const passes = listPasses('front', leadNumber + 1, frontCount);
  const moves = [leadNumber, leadNumber - pairCount].map((rodNumber) =>
    createMove(createPlaitRod(rodNumber), passes, 'inside'),
  );
  const route = `over the next group, and to the inside between ${stake} and ${stake + 1}.`;
  if (leadNumber <= pairCount) {
    return { caption: `Take the left-hand outside pair ${route}`, moves };
  }

  return {
    caption: `Leave the right-hand rod of the leftmost three; take the other two ${route}`,
    moves: [
      createImpliedMove(createPlaitRod(leadNumber - 2 * pairCount), [], 'finished'),
      ...moves,
    ],
  };
}

function buildOutwardSteps(stake, { frontCount, pairCount }) {
  const bendMove = createMove(createPlaitRod(stake), []);
  const support = stake > frontCount ? 'the pair that has just gone in' : 'a short peg';
  const bendCaption = `Bend stake ${stake} down to the outside, over ${support}`;
  if (stake <= pairCount) {
    const moves = [bendMove, createOutwardMove(stake - pairCount, stake)];
    return [{ caption: `${bendCaption}, and lay a spare rod on its right.`, moves }];
  }

  return [
    { caption: `${bendCaption}.`, moves: [bendMove] },
    {
      caption: `Bring the left-hand inside pair over the other and out between ${stake} and ${stake + 1}, on the right of stake ${stake}.`,
      moves: [stake - pairCount, stake - 2 * pairCount].map((rodNumber) =>
        createOutwardMove(rodNumber, stake),
      ),
    },
  ];
}

export function buildPlaitSteps({ frontCount, behindCount }) {
  const counts = { frontCount, pairCount: frontCount + behindCount };
  const lastStartStake = counts.pairCount + frontCount;
  return listIntegers(1, lastStartStake + REPEAT_COUNT).flatMap((stake) => {
    const createStep = stake > lastStartStake ? createRepeatStep : createStartStep;
    const inwardSteps = stake > frontCount ? [buildInwardStep(stake, counts)] : [];
    return [...inwardSteps, ...buildOutwardSteps(stake, counts)].map(({ caption, moves }) =>
      createStep(caption, moves),
    );
  });
}
