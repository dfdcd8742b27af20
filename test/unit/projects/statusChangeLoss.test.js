import { describeStatusChangeLoss } from '../../../src/domain/descriptions/project';
import { buildProject } from '../../helpers/buildProject';

const SOAK = {
  weaveAt: null,
  batches: [
    { materialId: 'buff-willow', sizeId: '5ft', soakedAt: '2027-01-09T10:00Z', removedAt: null },
  ],
};

it('names no loss for a project without dates or soak times', () => {
  expect(describeStatusChangeLoss(buildProject(), new Date('2027-01-09T11:00Z'))).toBeNull();
});

it('names only Planned while the soak is active', () => {
  const project = buildProject({ status: 'inProgress', soak: SOAK });

  expect(describeStatusChangeLoss(project, new Date('2027-01-09T11:00Z'))).toBe(
    'Going back to Planned clears the soak times.',
  );
});

it('names every loss of a finished project with an overdue soak', () => {
  const project = buildProject({ status: 'finished', finishedAt: '2027-01-10', soak: SOAK });

  expect(describeStatusChangeLoss(project, new Date('2027-01-11T11:00Z'))).toBe(
    'Any other status clears the finish date. Going back to Planned clears the soak times. Soaking starts the soak again from now.',
  );
});

it('names no soak loss for a change to finished', () => {
  const project = buildProject({ status: 'inProgress', soak: SOAK });

  expect(describeStatusChangeLoss(project, new Date('2027-01-11T11:00Z'), 'finished')).toBeNull();
});
