import { parseCalendarDate, toCalendarDate } from '../../src/domain/calendarDate';
import { formatCalendarDate } from '../../src/domain/descriptions/times';
import { runInTimeZone } from '../helpers/timeZone';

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

it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('formats the same day in %s', (timeZone) => {
  expect(runInTimeZone(timeZone, () => formatCalendarDate('2027-01-01'))).toBe('1 January 2027');
});
