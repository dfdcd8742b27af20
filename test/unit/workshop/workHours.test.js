import { parseHours } from '../../../src/domain/actuals';
import { formatHours } from '../../../src/domain/descriptions/actuals';

it.each([
  '6.5',
  '6,5',
  '6½',
  '6 1/2 hours',
  '6h30',
  '6:30',
  '6 hrs 30 mins',
  '6 hrs. 30 mins.',
  '6 hours and 30 minutes',
  '390 min',
  ' 6.5 H ',
])('parses "%s" as 6.5 hours', (text) => {
  expect(parseHours(text)).toBe(6.5);
});

it.each(['', 'h', 'all day', '6:75', '6 30', '2 days'])('rejects "%s" as hours', (text) => {
  expect(parseHours(text)).toBeNull();
});

it.each([
  [6.5, '6 h 30 min'],
  [3, '3 h'],
  [0.75, '45 min'],
])('formats %d hours as "%s"', (hours, expectedText) => {
  expect(formatHours(hours)).toBe(expectedText);
});
