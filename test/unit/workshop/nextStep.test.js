import { describeNextStep } from '../../../src/domain/descriptions/nextStep';
import { buildProject, buildWeavingProgress } from '../../helpers/buildProject';

const NOW = new Date(2027, 0, 9, 10, 0);

function buildPlan(day, hour) {
  return { weaveAt: new Date(2027, 0, day, hour).toISOString(), batches: [] };
}

function buildWeavingFields(stageId, sidingRoundCount) {
  return { status: 'inProgress', weavingProgress: buildWeavingProgress(stageId, sidingRoundCount) };
}

it.each([
  ['131 rods to cut', {}],
  ['Soak the rods from Wednesday', { soak: buildPlan(14, 9) }],
  ['Hazel is woven fresh', { status: 'soaking', materialId: 'hazel' }],
  ['Started yesterday', { status: 'inProgress', startedAt: '2027-01-08' }],
  ['Siding, 40 rounds to weave', buildWeavingFields('siding', 0)],
  ['Siding, round 18 of 40', buildWeavingFields('siding', 18)],
  ['Border, stage 6 of 7', buildWeavingFields('border', 40)],
  ['Finished 3 January', { status: 'finished', finishedAt: '2027-01-03' }],
  ['Finished 3 December 2026', { status: 'finished', finishedAt: '2026-12-03' }],
  ['Finished', { status: 'finished', finishedAt: null }],
  ['Set aside', { status: 'abandoned' }],
])('returns "%s"', (text, overrides) => {
  expect(describeNextStep(buildProject(overrides), NOW)).toEqual({ text, isOverdue: false });
});

it('is overdue once a planned soak can no longer finish in time', () => {
  expect(describeNextStep(buildProject({ soak: buildPlan(9, 14) }), NOW)).toEqual({
    text: 'Too late for 14:00 today',
    isOverdue: true,
  });
});

it.each([
  ['131 rods to cut', { soak: buildPlan(14, 9) }],
  ['The rods are in the water', { status: 'soaking' }],
  ['Siding, round 18 of 40', buildWeavingFields('siding', 18)],
])('returns "%s" for an unknown materialId', (text, overrides) => {
  const project = buildProject({ materialId: 'unknown', ...overrides });

  expect(describeNextStep(project, NOW).text).toBe(text);
});
