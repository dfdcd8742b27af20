import {
  formatQuarters,
  parseNumber,
  removeFloatingPointError,
  roundToMultiple,
  roundToTenth,
} from './numbers';
import { normalizePunctuation } from './text';

const MM_PER_INCH = 25.4;
const INCHES_PER_FOOT = 12;
const INCH_PRECISION = 0.01;
const MIN_APPROXIMATE_INCHES = 0.25;
const APPROXIMATE_PRECISION_MM = 5;

const INCH = { lengthMm: MM_PER_INCH, pattern: /^(ins?|inch|inches|"|'')$/ };
const FOOT = { lengthMm: INCHES_PER_FOOT * MM_PER_INCH, pattern: /^(ft|foot|feet|')$/ };
const LENGTH_UNITS = [
  { lengthMm: 1, pattern: /^(mm|millimet(re|er))s?$/ },
  { lengthMm: 10, pattern: /^(cm|centimet(re|er))s?$/ },
  { lengthMm: 1000, pattern: /^(m|met(re|er)s?)$/ },
  INCH,
  FOOT,
];

const QUANTITY_PATTERN = /^([^a-z'"]+)(?:([a-z'"]+)\.?)?$/;
const FEET_AND_INCHES_PATTERN = /^(\d+) ?(?:ft\.?|foot|feet|')[ ,-]*([^ ,.+'-].*)$/;

function parseQuantity(text, defaultUnitName, allowedUnits) {
  const match = QUANTITY_PATTERN.exec(text);
  if (!match) return null;

  const [, numberText, unitName = defaultUnitName] = match;
  const value = parseNumber(numberText);
  const unit = allowedUnits.find(({ pattern }) => pattern.test(unitName));
  return value !== null && unit ? removeFloatingPointError(value * unit.lengthMm) : null;
}

/** Returns unrounded mm, or null for ambiguous or invalid text. A typed unit overrides units. */
export function parseLength(text, units) {
  const normalizedText = normalizePunctuation(text).toLowerCase();
  const match = FEET_AND_INCHES_PATTERN.exec(normalizedText);
  if (!match) return parseQuantity(normalizedText, units, LENGTH_UNITS);

  const [, feetText, inchesText] = match;
  const inchesMm = parseQuantity(inchesText, 'in', [INCH]);
  if (inchesMm === null) return null;
  return removeFloatingPointError(Number(feetText) * FOOT.lengthMm + inchesMm);
}

export function formatLengthValue(lengthMm, units) {
  return String(
    units === 'in'
      ? roundToMultiple(lengthMm / MM_PER_INCH, INCH_PRECISION)
      : roundToTenth(lengthMm),
  );
}

export function formatLength(lengthMm, units) {
  return `${formatLengthValue(lengthMm, units)} ${units}`;
}

function formatQuarterInches(lengthMm) {
  return formatQuarters(Math.max(lengthMm / MM_PER_INCH, MIN_APPROXIMATE_INCHES));
}

/** Formats an estimate to the nearest 5 mm or quarter inch, and never as 0 in. */
export function formatApproximateLength(lengthMm, units) {
  const value =
    units === 'in'
      ? formatQuarterInches(lengthMm)
      : roundToMultiple(lengthMm, APPROXIMATE_PRECISION_MM);
  return `${value} ${units}`;
}

/** Formats a length that the maker will check with a rule: to the nearest mm or quarter inch. */
export function formatExpectedLengthValue(lengthMm, units) {
  return units === 'in' ? formatQuarterInches(lengthMm) : String(Math.round(lengthMm));
}

export function formatExpectedLength(lengthMm, units) {
  return `${formatExpectedLengthValue(lengthMm, units)} ${units}`;
}
