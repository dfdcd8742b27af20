import * as fc from 'fast-check';

import { DESIGN_RANGES } from '../../src/domain/design';
import {
  formatApproximateLength,
  formatLength,
  formatLengthValue,
  parseLength,
} from '../../src/domain/length';
import { snapToStep } from '../../src/domain/numbers';
import { assertProperty } from '../helpers/assertProperty';

it.each([
  ['250', 'mm', 250],
  [' 250 mm', 'in', 250],
  ['250MM', 'in', 250],
  ['250\u00a0mm\u202f', 'in', 250],
  ['25 cm', 'in', 250],
  ['25,5cm', 'mm', 255],
  ['25 Centimetres', 'mm', 250],
  ['0.3 m', 'mm', 300],
  ['.3m', 'mm', 300],
  ['9,5', 'mm', 9.5],
  ['9,5', 'in', 241.3],
  ['9 1/2', 'in', 241.3],
  ['9-1/2', 'in', 241.3],
  ['9½', 'in', 241.3],
  ['9½"', 'mm', 241.3],
  ['10"', 'mm', 254],
  ['10”', 'mm', 254],
  ['10 “', 'mm', 254],
  ['10″', 'mm', 254],
  ['10’’', 'mm', 254],
  ['10 in.', 'mm', 254],
  ['10 INCHES', 'mm', 254],
  ['1 ft', 'mm', 304.8],
  ['1½ feet', 'mm', 457.2],
  ['1’', 'mm', 304.8],
  ['1 ft 2 in', 'mm', 355.6],
  ['1 ft. 2 in.', 'mm', 355.6],
  ['1ft2', 'mm', 355.6],
  ['1′2″', 'mm', 355.6],
  ['1’-2 1/2”', 'mm', 368.3],
  ['-20', 'mm', -20],
])('parses %j with units %s as %d mm', (text, units, expected) => {
  expect(parseLength(text, units)).toBe(expected);
});

it.each([
  '',
  '  ',
  'mm',
  'wide',
  '250 kg',
  '25 0',
  '250 x 300',
  '200-250',
  '1,250',
  '1.2.3',
  '1e3',
  '0x10',
  '9²',
  '1 m 20',
  '1 ft 2 cm',
  '2 in 1 ft',
  '1 ft 2 ft',
  'Infinity',
  '🧺',
])('returns null for %j', (text) => {
  expect(parseLength(text, 'mm')).toBeNull();
});

it('returns null or a finite number for any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0129 .,/-½"\'', 'ft', 'in', 'm') });

  assertProperty(textArbitrary, (text) => {
    expect(Number.isFinite(parseLength(text, 'in') ?? 0)).toBe(true);
  });
});

it.each([
  [250, 'mm', '250 mm'],
  [32.72, 'mm', '32.7 mm'],
  [12.25, 'mm', '12.3 mm'],
  [250, 'in', '9.84 in'],
  [254, 'in', '10 in'],
])('formats %d mm with units %s as %j', (lengthMm, units, expected) => {
  expect(formatLength(lengthMm, units)).toBe(expected);
});

it.each([
  [329.4, 'mm', '330 mm'],
  [325, 'in', '12¾ in'],
  [329.4, 'in', '13 in'],
  [12, 'in', '½ in'],
  [2, 'in', '¼ in'],
])('approximates %d mm with units %s as %j', (lengthMm, units, expected) => {
  expect(formatApproximateLength(lengthMm, units)).toBe(expected);
});

it('parses the inch value of every base and rim diameter back to the same 5 mm step', () => {
  const diametersMm = Array.from({ length: 233 }, (_, index) => 40 + index * 5);

  const parsedDiametersMm = diametersMm.map((diameterMm) =>
    snapToStep(parseLength(formatLengthValue(diameterMm, 'in'), 'in'), DESIGN_RANGES.diameterMm),
  );

  expect(parsedDiametersMm).toEqual(diametersMm);
});
