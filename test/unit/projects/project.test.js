import { validateProjectDates, validateProjectName } from '../../../src/domain/project';

const NOW = new Date(2026, 5, 10, 12);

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
