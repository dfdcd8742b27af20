import { getBorder } from '../../content/borders';
import { getStructure } from '../../content/library';
import { getRodSize } from '../../content/rodSizes';
import { isSetWeavingActive } from '../design';
import { calculateSidingHeight, calculateWaleHeight, WALE_STRUCTURE } from '../dimensions';
import { formatExpectedLength } from '../length';
import { formatCount } from '../text';
import { describeCuttingRow } from './cuttingList';

export const STAGE_NAMES = {
  base: 'Base',
  stakes: 'Stakes',
  upsett: 'Upsett',
  siding: 'Siding',
  topWale: 'Top wale',
  border: 'Border',
  handle: 'Handle',
  finish: 'Finish',
};

export const SHORT_STAGE_NAMES = { ...STAGE_NAMES, topWale: 'Wale' };

const ROUND_BASE_TEXT = {
  title: 'Round base',
  instruction: 'Tie the crossed sticks with two rounds, open them out and pair to a shallow dome.',
  termId: 'round-base',
};
const BASE_STAGE_TEXTS = {
  round: ROUND_BASE_TEXT,
  tray: ROUND_BASE_TEXT,
  oval: {
    title: 'Oval base',
    instruction:
      'Thread the long sticks through the short. Balance pairing with reverse pairing, or it will twist.',
    termId: 'oval-base',
  },
  square: {
    title: 'Square base',
    instruction: 'Clamp the sticks in a block and rand to and fro, checking the width as you go.',
    termId: 'square-base',
  },
};

const HANDLE_STAGE_TEXTS = {
  bow: {
    title: 'Bow handle',
    instruction: 'Push the bow well down on both sides, then rope it over from each end in turn.',
    termId: 'bow-handle',
  },
  'side-pair': {
    title: 'Side handles',
    instruction: 'Arch one rod, crank the other and wind it round, threading under the top wale.',
    termId: 'side-handle',
  },
};

const SET_INSTRUCTIONS = {
  randing:
    'Lay a butt in every space. Take each rod in turn in front of one stake, behind one and out.',
  slewing:
    'Lay two butts in every space. Take each pair in turn in front of one stake, behind one and out.',
};

function describeSiding(design) {
  const structure = getStructure(design.structureId);
  if (isSetWeavingActive(design)) {
    const { nameInSentence, termId } = structure.setWeave;
    return {
      title: `Siding: ${nameInSentence}`,
      instruction: SET_INSTRUCTIONS[structure.id],
      termId,
    };
  }
  const { nameInSentence, instruction, id } = structure;
  return { title: `Siding: ${nameInSentence}`, instruction, termId: id };
}

function describeBorderStroke({ kind, rodCount, behindCount }) {
  if (kind === 'trac') {
    return 'Bend each stake down in turn and weave it away past its neighbours. Thread the last through the first.';
  }
  if (kind === 'plait') {
    return 'Lay the stakes down in pairs, crossing them in and out over the rim so that they lie flat.';
  }
  return `Lay ${rodCount} stakes down, each behind ${behindCount}. Take the left rod in front of ${rodCount - 1} and behind 1, and lay the next stake beside it.`;
}

const STAGE_DESCRIBERS = {
  base: ({ form }) => BASE_STAGE_TEXTS[form],
  stakes: ({ form, stakes }) => ({
    title: 'Staking up',
    instruction:
      form === 'square'
        ? `Slype ${stakes} stakes. Push them in at the ends and through the outer sticks, then prick them up.`
        : `Slype ${stakes} stakes, push them well in beside the sticks, prick them up and hold them in a hoop.`,
    termId: 'staking-up',
  }),
  upsett: () => ({ title: 'Upsett', instruction: WALE_STRUCTURE.instruction, termId: 'upsett' }),
  siding: describeSiding,
  topWale: ({ handleId }) => ({
    title: 'Top wale',
    instruction: `${handleId === 'bow' ? 'Put the handle liners in first. ' : ''}${WALE_STRUCTURE.instruction}`,
    termId: 'top-wale',
  }),
  border: ({ borderId }) => {
    const border = getBorder(borderId);
    const title = `Border: ${border.name.toLowerCase()}`;
    return { title, instruction: describeBorderStroke(border), termId: border.termId };
  },
  handle: ({ handleId }) => HANDLE_STAGE_TEXTS[handleId],
  finish: () => ({
    title: 'Picking off',
    instruction:
      'Trim each end on a slant, just past the stake it rests on. Dry the basket slowly.',
    termId: 'picking-off',
  }),
};

const ROD_NOUNS = { baseSticks: 'base stick', baseWeavers: 'base weaver' };

function listStageRods({ cuttingList }, stageId, units) {
  if (stageId === 'border') {
    return [{ quantity: 'No new rods', detail: 'The stakes make the border' }];
  }

  const rowStages = stageId === 'base' ? ['baseSticks', 'baseWeavers'] : [stageId];
  return cuttingList.rows
    .filter(({ stage }) => rowStages.includes(stage))
    .map((row) => ({
      quantity: `${formatCount(row.rodCount, ROD_NOUNS[row.stage] ?? 'rod')}, ${getRodSize(row.sizeId).label}`,
      detail: describeCuttingRow(row, units).detail,
    }));
}

/** Returns { title, instruction, termId, rods: [{ quantity, detail }] }. */
export function describeStage(project, stageId, units) {
  return { ...STAGE_DESCRIBERS[stageId](project), rods: listStageRods(project, stageId, units) };
}

/** For example "Siding, round 18 of 32" or "Border, stage 6 of 7". */
export function describeStagePosition(stages, index) {
  const { id, roundCount, plannedRoundCount } = stages[index];
  if (plannedRoundCount === null) {
    return `${STAGE_NAMES[id]}, stage ${index + 1} of ${stages.length}`;
  }
  return roundCount === 0
    ? `${STAGE_NAMES[id]}, ${formatCount(plannedRoundCount, 'round')} to weave`
    : `${STAGE_NAMES[id]}, round ${roundCount} of ${plannedRoundCount}`;
}

export function describeFollowingStage(stages, index) {
  const followingStage = stages[index + 1];
  return followingStage
    ? `Next: the ${STAGE_NAMES[followingStage.id].toLowerCase()}.`
    : 'Only the ends are left to trim.';
}

export function describeWovenHeight(design, { id, roundCount }, units) {
  if (roundCount === 0) return 'Mark the stake where each round starts';

  const heightMm =
    id === 'siding'
      ? calculateSidingHeight({ ...design, rounds: roundCount })
      : calculateWaleHeight(design, roundCount);
  const height = formatExpectedLength(heightMm, units);
  return `The ${STAGE_NAMES[id].toLowerCase()} should measure about ${height}`;
}

export function describeCounterState({ roundCount, plannedRoundCount }) {
  if (roundCount < plannedRoundCount) return 'Rounds woven';
  return roundCount === plannedRoundCount
    ? 'All rounds woven'
    : `${formatCount(roundCount - plannedRoundCount, 'round')} past the plan`;
}
