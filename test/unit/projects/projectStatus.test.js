import { applyStatusChange } from '../../../src/domain/projectStatus';
import { buildProject } from '../../helpers/buildProject';
import { runInTimeZone } from '../../helpers/timeZone';

const NOW = new Date(2026, 5, 10, 12);

it.each([
  ['planned', null, null, 'soaking', null, null],
  ['planned', null, null, 'inProgress', '2026-06-10', null],
  ['planned', null, null, 'finished', null, '2026-06-10'],
  ['abandoned', '2026-05-01', null, 'inProgress', '2026-05-01', null],
  ['inProgress', '2026-05-01', null, 'finished', '2026-05-01', '2026-06-10'],
  ['finished', '2026-05-01', '2026-05-03', 'finished', '2026-05-01', '2026-05-03'],
  ['finished', '2026-05-01', '2026-05-03', 'planned', '2026-05-01', null],
  ['finished', '2026-05-01', '2026-05-03', 'abandoned', '2026-05-01', null],
  ['finished', null, '2026-05-03', 'inProgress', '2026-06-10', null],
])(
  'changes %s (%s to %s) to %s (%s to %s)',
  (status, startedAt, finishedAt, nextStatus, expectedStart, expectedFinish) => {
    const project = buildProject({ status, startedAt, finishedAt });

    expect(applyStatusChange(project, nextStatus, NOW)).toMatchObject({
      status: nextStatus,
      startedAt: expectedStart,
      finishedAt: expectedFinish,
    });
  },
);

it('does not finish before the start after travelling west across midnight', () => {
  const now = new Date('2026-06-10T01:00:00Z');
  const startedProject = runInTimeZone('Europe/London', () =>
    applyStatusChange(buildProject(), 'inProgress', now),
  );

  const finishedProject = runInTimeZone('America/New_York', () =>
    applyStatusChange(startedProject, 'finished', now),
  );

  expect(finishedProject).toMatchObject({ startedAt: '2026-06-10', finishedAt: '2026-06-10' });
});

it('throws for an unknown status', () => {
  expect(() => applyStatusChange(buildProject(), 'sold', NOW)).toThrow('Unknown status: sold');
});
