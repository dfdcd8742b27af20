import { STAGE_IDS } from '../../../src/domain/weavingProgress';
import { buildWeavingProgress } from '../../helpers/buildProject';
import { buildProjectRecords, DISK_FULL_STUB, getInstant, LONGEST_PROJECT } from './records';
import { fillField, OPEN_PROJECT_STEPS, pressButton, stubAdapters } from './steps';

const SOAK_STEPS = [...OPEN_PROJECT_STEPS, pressButton('Soak plan')];
const EDIT_SOAK_STEPS = [...SOAK_STEPS, pressButton(/went into the water$/)];
const WEAVING_STEPS = [...OPEN_PROJECT_STEPS, pressButton('Continue weaving')];
const TWO_SIZE_DESIGN = { materialId: 'black-maul', weaverSizeId: '4ft' };
const FINISHED_FIELDS = { status: 'finished', finishedAt: '2027-01-03' };

function buildSoakingRecords(times, status = 'soaking') {
  const batch = { materialId: 'buff-willow', sizeId: '5ft', removedAt: null, ...times };
  return buildProjectRecords({ status, soak: { weaveAt: null, batches: [batch] } });
}

function buildPlanRecords(weaveAt) {
  return buildProjectRecords({ ...TWO_SIZE_DESIGN, soak: { weaveAt, batches: [] } });
}

function buildWeavingRecords(stageId, { sidingRoundCount = 18, ...project } = {}) {
  return buildProjectRecords({
    ...project,
    status: 'inProgress',
    weavingProgress: buildWeavingProgress(stageId, sidingRoundCount),
  });
}

const OVERDUE_RECORDS = buildSoakingRecords({ soakedAt: getInstant(-20) });

export const WORKSHOP_SCENES = [
  {
    name: 'soak-unplanned',
    records: buildProjectRecords(),
    steps: SOAK_STEPS,
    expectedText: /^Mellow$/,
    isLong: true,
  },
  {
    name: 'soak-planned',
    records: buildPlanRecords(getInstant(240)),
    steps: SOAK_STEPS,
    expectedText: /^Mellow$/,
  },
  {
    name: 'soak-too-late',
    records: buildPlanRecords(getInstant(24)),
    steps: SOAK_STEPS,
    expectedText: 'Use the earliest',
  },
  {
    name: 'soak-mellowing',
    records: buildSoakingRecords({ soakedAt: getInstant(-3), removedAt: getInstant(-1) }),
    steps: SOAK_STEPS,
    expectedText: 'Undo mellowing',
  },
  {
    name: 'soak-overdue',
    records: OVERDUE_RECORDS,
    steps: SOAK_STEPS,
    expectedText: /^Mellow$/,
    isLong: true,
  },
  {
    name: 'soak-overdue-project',
    records: OVERDUE_RECORDS,
    steps: OPEN_PROJECT_STEPS,
    expectedText: 'Soak plan',
  },
  {
    name: 'soak-in-progress',
    records: buildSoakingRecords({ soakedAt: getInstant(-20) }, 'inProgress'),
    steps: SOAK_STEPS,
    expectedText: 'Weaving has begun',
  },
  {
    name: 'soak-weaving-day-dialog',
    records: buildProjectRecords(),
    steps: [...SOAK_STEPS, pressButton('Choose a day')],
    expectedText: 'Which day will you weave?',
  },
  {
    name: 'soak-weaving-time-dialog',
    records: buildPlanRecords(getInstant(240)),
    steps: [...SOAK_STEPS, pressButton(/^Weaving time/)],
    expectedText: 'What time will you start?',
  },
  {
    name: 'soak-batch-day-dialog',
    records: OVERDUE_RECORDS,
    steps: EDIT_SOAK_STEPS,
    expectedText: 'Which day did they go in?',
  },
  {
    name: 'soak-batch-time-dialog',
    records: OVERDUE_RECORDS,
    steps: [...EDIT_SOAK_STEPS, pressButton('Set')],
    expectedText: 'What time did they go in?',
  },
  {
    name: 'weaving-not-started',
    records: buildProjectRecords(),
    steps: [...OPEN_PROJECT_STEPS, pressButton('Weaving mode')],
    expectedText: 'Look through the stages',
  },
  ...STAGE_IDS.map((stageId) => ({
    name: `weaving-${stageId}`,
    records: buildWeavingRecords(stageId, { handleId: stageId === 'handle' ? 'bow' : 'none' }),
    steps: WEAVING_STEPS,
    expectedText: / done$|^Finish the basket$/,
  })),
  {
    name: 'weaving-longest-inches',
    records: {
      ...buildWeavingRecords('siding', { ...LONGEST_PROJECT, sidingRoundCount: 400 }),
      settings: { units: 'in' },
    },
    steps: WEAVING_STEPS,
    expectedText: 'Round done',
  },
  {
    name: 'weaving-write-error',
    records: buildWeavingRecords('siding'),
    steps: [
      ...WEAVING_STEPS,
      stubAdapters({ 'storage.runTransaction': DISK_FULL_STUB }),
      pressButton('Round done'),
    ],
    expectedText: 'Not enough space',
  },
  {
    name: 'weaving-finished',
    records: buildWeavingRecords('finish'),
    steps: [...WEAVING_STEPS, pressButton('Finish the basket')],
    expectedText: 'Back to the project',
  },
  {
    name: 'actuals',
    records: buildProjectRecords({
      ...FINISHED_FIELDS,
      actuals: { sidingHeightMm: 195, sidingRodCount: 60, workHours: 6.5 },
    }),
    steps: OPEN_PROJECT_STEPS,
    expectedText: 'Siding rods',
  },
  {
    name: 'actuals-dialog',
    records: buildProjectRecords(FINISHED_FIELDS),
    steps: [
      ...OPEN_PROJECT_STEPS,
      pressButton('Record measurements'),
      fillField('Hours of work', 'all day'),
      pressButton('Save'),
    ],
    expectedText: 'That is not a length of time',
  },
];
