import { formatCalendarDate } from '../../src/domain/descriptions/times';
import { summarizeWarnings } from '../../src/domain/descriptions/warnings';
import { DEFAULT_DESIGN } from '../../src/domain/design';
import { runInTimeZone } from '../helpers/timeZone';

it.each([
  [[], 'No warnings', 'primary'],
  [['deepTray'], '1 note', 'info'],
  [['buckle'], 'Buckle', 'warning'],
  [['oddStakeCount', 'shortStakes'], 'Short stakes +1', 'warning'],
])('summarises the warnings %j as "%s"', (warningCodes, label, tone) => {
  expect(summarizeWarnings(warningCodes, DEFAULT_DESIGN, 'mm')).toEqual({ label, tone });
});

it.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'formats the same day in %s',
  async (timeZone) => {
    const text = await runInTimeZone(timeZone, () => formatCalendarDate('2027-01-01'));

    expect(text).toBe('1 January 2027');
  },
);
