import { Platform } from 'react-native';

import { parseHours } from '../domain/actuals';
import { formatHours } from '../domain/descriptions/actuals';
import { formatLengthValue, parseLength } from '../domain/length';
import { parseNumber } from '../domain/numbers';

// A length or a duration may contain a space, a slash or a unit, which the number pads lack.
const FULL_KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

function buildLengthFormat(units, examples) {
  return {
    unit: units,
    formatValue: (lengthMm) => formatLengthValue(lengthMm, units),
    parseText: (text) => parseLength(text, units),
    keyboardType: FULL_KEYBOARD_TYPE,
    invalidMessage: `That is not a length. Try ${examples}.`,
  };
}

/** How a numeric field shows and reads its value. The length formats are keyed by units setting. */
export const NUMBER_FORMATS = {
  mm: buildLengthFormat('mm', '250 or 25 cm'),
  in: buildLengthFormat('in', '9.5 or 9 1/2'),
  count: {
    formatValue: String,
    parseText: parseNumber,
    keyboardType: 'number-pad',
    invalidMessage: 'That is not a number. Use digits only.',
  },
  hours: {
    formatValue: formatHours,
    parseText: parseHours,
    keyboardType: FULL_KEYBOARD_TYPE,
    invalidMessage: 'That is not a length of time. Try 6.5 or 6 h 30.',
  },
  ratio: {
    unit: 'to 1',
    formatValue: (ratio) => ratio.toFixed(1),
    parseText: parseNumber,
    keyboardType: 'decimal-pad',
    invalidMessage: 'That is not a number. Try 1.5.',
  },
};

export function formatWithUnit(value, { formatValue, unit }) {
  return unit ? `${formatValue(value)} ${unit}` : formatValue(value);
}
