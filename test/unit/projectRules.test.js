import { parseCalendarDate, toCalendarDate } from '../../src/domain/calendarDate';
import { validateProjectDates, validateProjectName } from '../../src/domain/project';
import { applyStatusChange } from '../../src/domain/projectStatus';
import { buildProject } from '../helpers/buildProject';
import { runInTimeZone } from '../helpers/timeZone';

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

it.each([
  ['Europe/London', '2026-06-09T23:01:00Z', '2026-06-10'],
  ['America/Los_Angeles', '2026-06-10T06:59:00Z', '2026-06-09'],
  ['Asia/Kathmandu', '2026-06-09T18:15:00Z', '2026-06-10'],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', '2027-01-01'],
])('in %s, formats %s as the local day %s', (timeZone, instant, expectedDate) => {
  expect(runInTimeZone(timeZone, () => toCalendarDate(new Date(instant)))).toBe(expectedDate);
});

it('parses the same local day in every time zone, including one that skips midnight', () => {
  // In America/Santiago, daylight saving time starts at 00:00 on this day.
  const dayNumbers = Intl.supportedValuesOf('timeZone').map((timeZone) =>
    runInTimeZone(timeZone, () => parseCalendarDate('2026-09-06').getDate()),
  );

  expect(new Set(dayNumbers)).toEqual(new Set([6]));
});

it.each(['2026-02-30', '2026-6-1', '2026-06-01T10:00', '', null])('parses %p as null', (text) => {
  expect(parseCalendarDate(text)).toBeNull();
});

it.each([
  ['2026-06-10', '2026-06-10', null],
  [null, '2026-06-01', null],
  [null, null, null],
  ['2026-06-11', null, 'The start date cannot be in the future.'],
  ['2026-06-01', '2026-06-11', 'The finish date cannot be in the future.'],
  ['2026-06-02', '2026-06-01', 'The finish date cannot be before the start date.'],
  ['2026-02-30', null, 'The start date is not a day in the calendar.'],
])('validates start %p and finish %p as %p', (startedAt, finishedAt, expectedMessage) => {
  expect(validateProjectDates({ startedAt, finishedAt }, NOW)).toBe(expectedMessage);
});

it.each([
  ['that is empty', '', 'Give this basket a name.'],
  ['of invisible characters', ' \n\u00a0\u200b\u200f', 'Give this basket a name.'],
  ['of 60 family emoji', '👨‍👩‍👧'.repeat(60), null],
  ['of 60 characters and outer spaces', ` ${'n'.repeat(60)} `, null],
  ['of 61 characters', 'n'.repeat(61), 'Keep the name to 60 characters or fewer.'],
])('validates a name %s', (_, name, expectedMessage) => {
  expect(validateProjectName(name)).toBe(expectedMessage);
});
