import { MATERIALS } from '../../../src/content/library';
import { ROD_SIZES } from '../../../src/content/rodSizes';
import { listIds } from '../../../src/domain/arrays';
import { describeNextStep } from '../../../src/domain/descriptions/nextStep';
import { describeSoakSummary, listBatchSteps } from '../../../src/domain/descriptions/soak';
import { applyStatusChange } from '../../../src/domain/projectStatus';
import { buildSoakState, listUnusedBatchRecords } from '../../../src/domain/soakState';
import { buildProject } from '../../helpers/buildProject';
import { runInTimeZone } from '../../helpers/timeZone';

const SOAKED_AT = '2027-01-09T10:00:00.000Z';
const NOW = new Date(SOAKED_AT);
const TWO_SIZES = { materialId: 'black-maul', stakeSizeId: '6ft', weaverSizeId: '4ft' };

function buildRecord(overrides) {
  return {
    materialId: 'black-maul',
    sizeId: '6ft',
    soakedAt: SOAKED_AT,
    removedAt: null,
    ...overrides,
  };
}

function buildSoakingProject({ batches = [buildRecord()], weaveAt = null, ...overrides } = {}) {
  const soak = { weaveAt, batches };
  return buildProject({ status: 'soaking', materialId: 'black-maul', soak, ...overrides });
}

function buildPlannedProject(weaveAt, overrides) {
  return buildSoakingProject({ status: 'planned', batches: [], weaveAt, ...overrides });
}

function describeAt(project, instant, timeZone = 'Europe/London') {
  return runInTimeZone(timeZone, () => describeNextStep(project, new Date(instant)));
}

it.each([
  ['2027-01-09T12:00Z', 'Test the rods from Friday', false],
  ['2027-01-14T12:00Z', 'Test the rods from 10:00 tomorrow', false],
  ['2027-01-15T10:00Z', 'Test the rods now', false],
  ['2027-01-18T10:00Z', 'Test the rods now', false],
  ['2027-01-18T10:01Z', 'The rods have soaked too long', true],
])('describes rods in the water at %s as "%s"', (instant, text, isOverdue) => {
  expect(describeAt(buildSoakingProject(), instant)).toEqual({ text, isOverdue });
});

it.each([
  ['2027-01-16T09:00Z', 'Mellowing until 08:00 tomorrow', false],
  ['2027-01-17T08:00Z', 'Use the rods by Thursday', false],
  ['2027-01-21T08:01Z', 'The rods have waited too long', true],
])('describes removed rods at %s as "%s"', (instant, text, isOverdue) => {
  const batches = [buildRecord({ removedAt: '2027-01-16T08:00:00.000Z' })];

  expect(describeAt(buildSoakingProject({ batches }), instant)).toEqual({ text, isOverdue });
});

it.each([
  ['forward', '2027-03-25T10:00:00Z', '2027-03-31T06:00Z', '11:00'],
  ['back', '2027-10-28T10:00:00+01:00', '2027-11-03T06:00Z', '09:00'],
])('keeps a 144-hour soak when the clocks go %s', (_direction, soakedAt, instant, expectedTime) => {
  const project = buildSoakingProject({ batches: [buildRecord({ soakedAt })] });

  expect(describeAt(project, instant).text).toBe(`Test the rods from ${expectedTime} today`);
});

it('shows the same instant in local time after a time zone change', () => {
  const { text } = describeAt(buildSoakingProject(), '2027-01-15T01:00Z', 'Asia/Tokyo');

  expect(text).toBe('Test the rods from 19:00 today');
});

it('stays in the soaking phase when the clock is set to before soakedAt', () => {
  const { batches } = buildSoakState(buildSoakingProject(), new Date('2027-01-01T00:00Z'));

  expect(batches).toMatchObject([{ phase: 'soaking', bendTestAt: new Date('2027-01-15T10:00Z') }]);
});

it('schedules a size added in mid-soak to finish with the one in the water', () => {
  const project = buildSoakingProject(TWO_SIZES);

  expect(describeAt(project, SOAKED_AT).text).toBe('Soak the 4 ft rods from Monday');
  expect(describeAt(project, '2027-01-11T10:00Z').text).toBe('Put the 4 ft rods in the water');
});

it('waits for the last batch to mellow', () => {
  const batches = [
    buildRecord({ removedAt: '2027-01-15T10:00:00.000Z' }),
    buildRecord({ sizeId: '4ft', removedAt: '2027-01-15T16:00:00.000Z' }),
  ];

  const { text } = describeAt(buildSoakingProject({ ...TWO_SIZES, batches }), '2027-01-15T17:00Z');

  expect(text).toBe('Mellowing until 16:00 tomorrow');
});

it('does not apply a record to a different material of the same size', () => {
  const project = buildSoakingProject({
    materialId: 'flanders-red',
    stakeSizeId: '6ft',
    weaverSizeId: '6ft',
  });

  const { batches } = buildSoakState(project, NOW);

  expect(batches).toMatchObject([{ sizeId: '6ft', phase: 'due' }]);
  expect(listUnusedBatchRecords(project, batches)).toEqual([buildRecord()]);
});

it('reports tooLate with the earliest quarter hour, which has no conflict', () => {
  const now = new Date('2027-01-09T10:07Z');

  const state = buildSoakState(buildPlannedProject('2027-01-12T09:00Z'), now);

  expect(state).toMatchObject({
    conflict: 'tooLate',
    earliestWeaveAt: new Date('2027-01-16T10:15Z'),
  });
  expect(buildSoakState(buildPlannedProject('2027-01-16T10:15Z'), now).conflict).toBeNull();
});

it('reports tooEarly when soaked rods expire before weaveAt', () => {
  const project = buildSoakingProject({ weaveAt: '2027-01-25T09:00Z' });

  expect(buildSoakState(project, NOW).conflict).toBe('tooEarly');
});

it.each([
  ['black-maul', ['Into the water', 'Test; if supple, take out to mellow', 'Use by']],
  ['buff-willow', ['Into the water', 'Test from', 'Out to mellow', 'Use by']],
])('lists the timeline steps of %s', (materialId, expectedTitles) => {
  const [batch] = buildSoakState(buildProject({ materialId }), NOW).batches;

  expect(listBatchSteps(batch, NOW).map(({ title }) => title)).toEqual(expectedTitles);
});

it('ends the timeline of an over-soaked batch at the unrecorded removal', () => {
  const now = new Date('2027-01-19T10:00Z');
  const [batch] = buildSoakState(buildSoakingProject(), now).batches;

  expect(listBatchSteps(batch, now)).toMatchObject([
    { title: 'Into the water', isRecorded: true },
    { title: 'Out to mellow', at: null, field: 'removedAt' },
  ]);
});

describe('applyStatusChange', () => {
  it('records sizes with similar soak times together without a plan', () => {
    const project = buildProject({ ...TWO_SIZES, materialId: 'buff-willow' });

    const { soak } = applyStatusChange(project, 'soaking', NOW);

    expect(soak.batches).toMatchObject([{ sizeId: '6ft' }, { sizeId: '4ft' }]);
  });

  it('records only the longest soak when a plan staggers the sizes', () => {
    const project = buildPlannedProject('2027-01-16T10:00Z', TWO_SIZES);

    expect(applyStatusChange(project, 'soaking', NOW).soak.batches).toEqual([buildRecord()]);
  });

  it('keeps a current record on a return to soaking', () => {
    const project = buildSoakingProject({ status: 'inProgress' });

    const { soak } = applyStatusChange(project, 'soaking', new Date('2027-01-10T10:00Z'));

    expect(soak.batches).toEqual([buildRecord()]);
  });

  it('replaces an overdue record on a return to soaking', () => {
    const soakedAt = '2027-06-01T10:00:00.000Z';
    const project = buildSoakingProject({ status: 'abandoned', weaveAt: '2027-01-16T10:00Z' });

    const { soak } = applyStatusChange(project, 'soaking', new Date(soakedAt));

    expect(soak).toEqual({ weaveAt: null, batches: [buildRecord({ soakedAt })] });
  });

  it('deletes the records but keeps weaveAt on a change to planned', () => {
    const weaveAt = '2027-01-16T10:00Z';

    const { soak } = applyStatusChange(buildSoakingProject({ weaveAt }), 'planned', NOW);

    expect(soak).toEqual({ weaveAt, batches: [] });
  });

  it.each(['hazel', 'unknown'])('records nothing for materialId %s', (materialId) => {
    expect(applyStatusChange(buildProject({ materialId }), 'soaking', NOW).soak).toBeNull();
  });
});

it('reports no conflict once a batch has expired', () => {
  const batches = [buildRecord({ removedAt: '2027-01-15T10:00:00.000Z' })];
  const project = buildSoakingProject({ batches, weaveAt: '2027-02-10T09:00Z' });

  expect(buildSoakState(project, new Date('2027-02-01T09:00Z'))).toMatchObject({
    conflict: null,
    batches: [{ phase: 'expired' }],
  });
});

it.each(listIds(MATERIALS))('lets no size of %s expire before another is usable', (materialId) => {
  const sizeIds = listIds(ROD_SIZES);
  const sizePairs = sizeIds.flatMap((stakeSizeId) =>
    sizeIds.map((weaverSizeId) => ({ stakeSizeId, weaverSizeId })),
  );

  const expiringPairs = sizePairs.filter((sizes) => {
    const project = applyStatusChange(buildProject({ materialId, ...sizes }), 'soaking', NOW);
    const { batches, earliestWeaveAt } = buildSoakState(project, NOW);
    return batches.some(({ useByAt }) => useByAt <= earliestWeaveAt);
  });

  expect(expiringPairs).toEqual([]);
});

it('reports no conflict while the project is in progress', () => {
  const project = buildSoakingProject({ status: 'inProgress', weaveAt: '2027-01-16T10:00Z' });

  expect(buildSoakState(project, new Date('2027-01-16T09:00Z')).conflict).toBeNull();
});

it('reports an expired batch during weaving although the other has a missing time', () => {
  const now = new Date('2027-01-25T10:00Z');
  const batches = [buildRecord(), buildRecord({ sizeId: '4ft', removedAt: '2027-01-13T10:00Z' })];
  const project = buildSoakingProject({ ...TWO_SIZES, status: 'inProgress', batches });

  const { text } = describeSoakSummary(buildSoakState(project, now), now);

  expect(text).toBe('The 4 ft rods have waited too long');
});
