import { normalizePunctuation } from './text';

const PRECISION_FACTOR = 1e9;
const QUARTER_SYMBOLS = ['', '¼', '½', '¾'];

const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;
const SIGN_PATTERN = /^[+-] ?/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)(?: | ?- ?))?(\d+) ?[/⁄] ?(\d+)$/;
// The comma in "1,250" may be a thousands separator or a decimal separator.
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Restores the decimal value of a product: 3 * 3.5 * 1.7 is 17.85, not 17.849999999999998. */
export function removeFloatingPointError(value) {
  return Math.round(value * PRECISION_FACTOR) / PRECISION_FACTOR;
}

/** Rounds half up in decimal terms. */
export function roundToMultiple(value, multiple) {
  const quotient = Math.round(removeFloatingPointError(value / multiple));
  return removeFloatingPointError(quotient * multiple);
}

export function roundToTenth(value) {
  return roundToMultiple(value, 0.1);
}

export function roundUpToMultiple(value, multiple) {
  return Math.ceil(removeFloatingPointError(value / multiple)) * multiple;
}

export function roundUpToInteger(value) {
  return roundUpToMultiple(value, 1);
}

export function clampToRange(value, { min, max }) {
  return Math.min(max, Math.max(min, value));
}

/** Does not clamp, so that a caller can tell whether the value was out of range. */
export function snapToStep(value, { min, step }) {
  return removeFloatingPointError(min + roundToMultiple(value - min, step));
}

function parseUnsignedNumber(text) {
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) return null;
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));

  const match = FRACTION_PATTERN.exec(text);
  if (!match) return null;
  const [integer, numerator, denominator] = match.slice(1).map((digits) => Number(digits ?? 0));
  // An improper fraction such as "91/2" is probably "9 1/2" without its space.
  return numerator < denominator ? integer + numerator / denominator : null;
}

/** Reads "9.5", "9,5", "9 1/2", "9-1/2" and "9½". Returns null for ambiguous or invalid text. */
export function parseNumber(text) {
  const normalizedText = normalizePunctuation(
    text.replace(VULGAR_FRACTION_PATTERN, (fraction) => ` ${fraction.normalize('NFKD')} `),
  );
  const magnitude = parseUnsignedNumber(normalizedText.replace(SIGN_PATTERN, ''));
  if (!Number.isFinite(magnitude)) return null;
  return normalizedText.startsWith('-') ? -magnitude : magnitude;
}

/** Formats a non-negative value to the nearest quarter: 1.5 is "1½". */
export function formatQuarters(value) {
  const quarterCount = Math.round(value * 4);
  const integer = Math.floor(quarterCount / 4);
  const fraction = QUARTER_SYMBOLS[quarterCount % 4];
  return integer === 0 && fraction ? fraction : `${integer}${fraction}`;
}
