import {
  clampToRange,
  parseNumber,
  roundToTenth,
  roundUpToMultiple,
  snapToStep,
} from '../../src/domain/numbers';

it.each([
  ['24', 24],
  [' +24 ', 24],
  ['024', 24],
  ['24.', 24],
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['3/4', 0.75],
  ['1 ½', 1.5],
  ['9–1/2', 9.5],
  ['9 11⁄16', 9.6875],
  ['−5', -5],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each([
  '',
  '.',
  '-',
  '--5',
  'ten',
  '24 mm',
  '1,000',
  '1 000',
  '91/2',
  '1/0',
  '1.5/2',
  '½9',
  '9½5',
])('returns null for %j', (text) => {
  expect(parseNumber(text)).toBeNull();
});

it('rounds a decimal tie up even when floating point falls below it', () => {
  expect(roundToTenth(3 * 3.5 * 1.7)).toBe(17.9);
});

it.each([
  [0, 6, 0],
  [6, 6, 6],
  [6.01, 6, 12],
  [100 * 1.1, 1, 110],
])('rounds %d up to a multiple of %d as %d', (value, multiple, expected) => {
  expect(roundUpToMultiple(value, multiple)).toBe(expected);
});

it.each([
  [252, { min: 80, step: 5 }, 250],
  [252.5, { min: 80, step: 5 }, 255],
  [12, { min: 80, step: 5 }, 10],
  [-1, { min: -40, step: 5 }, 0],
  [1.1 + 0.1, { min: 1, step: 0.1 }, 1.2],
])('snaps %d on %j to %d', (value, range, expected) => {
  expect(snapToStep(value, range)).toBe(expected);
});

it.each([
  [7, 8],
  [24, 24],
  [97, 96],
])('clamps %d to %d', (value, expected) => {
  expect(clampToRange(value, { min: 8, max: 96 })).toBe(expected);
});
