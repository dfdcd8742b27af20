import { listIntegers } from '../../arrays';
import {
  createMove,
  createRepeatStep,
  createStartStep,
  describePasses,
  listPasses,
  listStrokePasses,
} from './moves';

const SINGLE_STAKE_STEP_COUNT = 4;
const ROD_BORDER_REPEAT_COUNT = 2;

export function createStakeRod(stake) {
  const label = String(stake);
  return { id: label, label, toneIndex: stake - 1, origin: 'stake', stake, rowIndex: stake };
}

// In a trac or a scallop, one step takes one stake to its end.
function buildSingleStakeSteps(buildStroke) {
  return listIntegers(1, SINGLE_STAKE_STEP_COUNT).map((stake) => {
    const { caption, passes } = buildStroke(stake);
    const createStep = stake === 1 ? createStartStep : createRepeatStep;
    return createStep(caption, [createMove(createStakeRod(stake), passes, 'inside')]);
  });
}

export function buildTracSteps({ frontCount, behindCount }) {
  return buildSingleStakeSteps((stake) => {
    const passes = [
      ...listPasses('behind', stake + 1, behindCount),
      ...listStrokePasses(stake + 1 + behindCount, { frontCount, behindCount: 1 }),
    ];
    const caption = `Bend stake ${stake} down ${describePasses(passes.slice(0, -1))}, and leave its end inside, behind ${passes.at(-1).stake}.`;
    return { caption, passes };
  });
}

export function buildScallopSteps({ frontCount }) {
  return buildSingleStakeSteps((stake) => {
    const passes = listPasses('front', stake + 1, frontCount);
    const caption = `Arch stake ${stake} ${describePasses(passes)}, and push its end into the weaving just before ${passes.at(-1).stake + 1}.`;
    return { caption, passes };
  });
}

function buildFirstBendStep(stake, { behindCount }) {
  const passes = listPasses('behind', stake + 1, behindCount);
  return createStartStep(
    `Bend stake ${stake} down ${describePasses(passes)}, and out to the front.`,
    [createMove(createStakeRod(stake), passes)],
  );
}

// A rod border's stroke has two steps: weave a lying rod, then bend an upright down beside it.
function buildRodStrokeSteps(rodNumber, { rodCount, behindCount }) {
  const rod = createStakeRod(rodNumber);
  const upright = createStakeRod(rodNumber + rodCount);
  const rodPasses = listStrokePasses(rodNumber + behindCount + 1, {
    frontCount: rodCount - 1,
    behindCount: 1,
  });
  const uprightPasses = listPasses('behind', upright.stake + 1, behindCount);

  const isFromPair = rodNumber > rodCount;
  const createStep = isFromPair ? createRepeatStep : createStartStep;
  const subject = isFromPair ? 'the right-hand rod of the leftmost pair' : 'the leftmost';
  return [
    createStep(
      `Take rod ${rodNumber}, ${subject}, over the others: ${describePasses(rodPasses)} and out.`,
      [createMove(rod, rodPasses, 'finished')],
    ),
    createStep(
      `Bend stake ${upright.stake}, the leftmost upright, down ${describePasses(uprightPasses)} to lie on the right of the rod just woven.`,
      [createMove(upright, uprightPasses)],
    ),
  ];
}

export function buildRodBorderSteps(technique) {
  const { rodCount } = technique;
  return [
    ...listIntegers(1, rodCount).map((stake) => buildFirstBendStep(stake, technique)),
    ...listIntegers(1, rodCount + ROD_BORDER_REPEAT_COUNT).flatMap((rodNumber) =>
      buildRodStrokeSteps(rodNumber, technique),
    ),
  ];
}
