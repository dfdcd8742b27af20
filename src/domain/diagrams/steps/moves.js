import { groupConsecutive, listIntegers } from '../../arrays';
import { formatList } from '../../text';

/*
 * A technique is a list of steps: { caption, isRepeat, moves }.
 * A move extends one rod: { rod, passes, end, isWorking }.
 * A pass is { stake, side }, where side is 'front' or 'behind' as seen from outside the basket.
 * rod.origin is 'butt', 'stake' or 'previousRound'.
 * end is 'outside' or 'inside' (will move again), 'finished' (will not) or 'nextRound'.
 */

const MAX_LISTED_STAKE_COUNT = 3;

export function listPasses(side, firstStake, count) {
  return listIntegers(firstStake, count).map((stake) => ({ stake, side }));
}

export function listStrokePasses(firstStake, { frontCount, behindCount }) {
  return [
    ...listPasses('front', firstStake, frontCount),
    ...listPasses('behind', firstStake + frontCount, behindCount),
  ];
}

export function createMove(rod, passes, end = 'outside') {
  return { rod, passes, end, isWorking: true };
}

/** Creates a move that happened between two steps: it is drawn but never highlighted. */
export function createImpliedMove(rod, passes, end) {
  return { ...createMove(rod, passes, end), isWorking: false };
}

export function createStartStep(caption, moves) {
  return { caption, moves, isRepeat: false };
}

export function createRepeatStep(caption, moves) {
  return { caption, moves, isRepeat: true };
}

function formatStakes(stakes) {
  return stakes.length > MAX_LISTED_STAKE_COUNT
    ? `${stakes[0]} to ${stakes.at(-1)}`
    : formatList(stakes);
}

/** Formats "in front of 2 and 3, behind 4". */
export function describePasses(passes) {
  return groupConsecutive(passes, ({ side }) => side)
    .map((run) => {
      const preposition = run[0].side === 'front' ? 'in front of' : 'behind';
      return `${preposition} ${formatStakes(run.map(({ stake }) => stake))}`;
    })
    .join(', ');
}

/** Returns each rod's whole path after steps[stepIndex]. Only that step's passes are isWorking. */
export function traceRods(steps, stepIndex) {
  const tracesByRodId = new Map();
  steps.slice(0, stepIndex + 1).forEach((step, index) => {
    for (const move of step.moves) {
      const isWorking = move.isWorking && index === stepIndex;
      const isFirstMove = isWorking && !tracesByRodId.has(move.rod.id);
      const earlierPasses = tracesByRodId.get(move.rod.id)?.passes ?? [];
      const passes = [...earlierPasses, ...move.passes.map((pass) => ({ ...pass, isWorking }))];
      tracesByRodId.set(move.rod.id, { ...move, passes, isWorking, isFirstMove });
    }
  });
  return [...tracesByRodId.values()];
}
