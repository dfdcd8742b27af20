import { calculateCalibration } from '../../../src/domain/calibration';
import { describeCalibration } from '../../../src/domain/descriptions/actuals';
import { buildActuals, buildProject, buildWeavingProgress } from '../../helpers/buildProject';

const DEFAULT_RESULTS = { heightMm: 264, weaverRods: 58 };

function buildMeasuredProject(sidingHeightMm, overrides) {
  const actuals = buildActuals({ sidingHeightMm });
  return buildProject({ status: 'finished', actuals, ...overrides });
}

function describeProjects(projects, units = 'mm') {
  return describeCalibration(calculateCalibration(projects, '5ft'), DEFAULT_RESULTS, units);
}

it.each([
  [[], null],
  [[243], 'Your last one came out 8% shorter: expect about 243 mm'],
  [[240, 900, 243], 'Your last 3 came out 8% shorter: expect about 243 mm'],
  [[280, 300], 'Your last 2 came out 10% taller: expect about 290 mm'],
  [[265], 'Your last one came out at the planned height'],
  [[243, 243, 243, 100, 100, 100, 100], 'Your last 5 came out 8% shorter: expect about 243 mm'],
])('describes the median of heights %j', (heightsMm, expectedText) => {
  const projects = heightsMm.map((heightMm) => buildMeasuredProject(heightMm));

  expect(describeProjects(projects).height).toBe(expectedText);
});

it('applies the ratio of a smaller basket, in inches', () => {
  const projects = [buildMeasuredProject(118.8, { rounds: 20 })];

  expect(describeProjects(projects, 'in').height).toBe(
    'Your last one came out 10% shorter: expect about 9¼ in',
  );
});

it('describes rods independently of height', () => {
  const actuals = buildActuals({ sidingRodCount: 64, workHours: 3 });

  expect(describeProjects([buildProject({ actuals })])).toEqual({
    height: null,
    rods: 'Your last one took 10% more siding rods: expect about 64 rods a basket',
  });
});

it.each([
  [{ weaverSizeId: '5ft' }, true],
  [{ weaverSizeId: '4ft' }, false],
  [{ weaverSizeId: 'unknown' }, false],
])('matches a project with %j to the standard size: %s', (overrides, isMatch) => {
  const { height } = calculateCalibration([buildMeasuredProject(243, overrides)], '5ft');

  expect(height !== null).toBe(isMatch);
});

it.each([
  [50, 330],
  [12, 264],
])('has ratio 1 for %i of 40 rounds counted and a height of %i mm', (roundCount, heightMm) => {
  const weavingProgress = buildWeavingProgress('finish', roundCount);
  const projects = [buildMeasuredProject(heightMm, { weavingProgress })];

  expect(calculateCalibration(projects, '5ft').height).toEqual({ ratio: 1, sampleCount: 1 });
});
