import { STAGE_IDS } from '../../../src/domain/weavingProgress';
import { buildWeavingProgress } from '../../helpers/buildProject';
import { buildProjectRecords, getInstant, LONGEST_PROJECT } from './records';
import { fillField, OPEN_PROJECT_STEPS, pressButton } from './steps';

const SOAK_STEPS = [...OPEN_PROJECT_STEPS, pressButton('Soak plan')];
const WEAVING_STEPS = [...OPEN_PROJECT_STEPS, pressButton('Continue weaving')];
const TWO_SIZE_DESIGN = { materialId: 'black-maul', weaverSizeId: '4ft' };
const FINISHED_FIELDS = { status: 'finished', finishedAt: '2027-01-03' };

function buildSoakingRecords(times) {
  const batch = { materialId: 'buff-willow', sizeId: '5ft', removedAt: null, ...times };
  return buildProjectRecords({ status: 'soaking', soak: { weaveAt: null, batches: [batch] } });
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
    expectedText: 'Not out yet',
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
    name: 'weaving-not-started',
    records: buildProjectRecords(),
    steps: [...OPEN_PROJECT_STEPS, pressButton('Weaving mode')],
    expectedText: 'Looking ahead',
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
