import {
  countCharacters,
  formatCount,
  normalizeSearchText,
  truncateText,
} from '../../src/domain/text';

it.each([
  ['  Panier  à\nPÊCHE ', 'panier a peche'],
  ['Mum’s “best” basket', 'mum\'s "best" basket'],
  ['10″ tray', '10" tray'],
  ['three–rod', 'three-rod'],
  ['Großer Kurv på Ærø', 'grosser kurv pa aero'],
  ['100% will_ow', '100% will_ow'],
  ['Eggs 🧺👩‍🌾', 'eggs 🧺👩‍🌾'],
  ['\u200fסַל', 'סל'],
  ['سَلَّة', 'سلة'],
])('normalises %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each([
  ['', 0],
  ['rod', 3],
  ['e\u0301', 1],
  ['👨‍👩‍👧‍👦🇬🇧👍🏽', 3],
])('counts the graphemes of %j as %d', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

it.each([
  ['willow', 6, 'willow'],
  ['willow', 4, 'will'],
  ['a👨‍👩‍👧‍👦b', 2, 'a👨‍👩‍👧‍👦'],
  ['🇬🇧🇫🇷', 1, '🇬🇧'],
  ['🧺🧺', 2, '🧺🧺'],
])('truncates %j to %d graphemes as %j', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

it.each([
  [[1, 'rod'], '1 rod'],
  [[0, 'rod'], '0 rods'],
  [[2, 'entry', 'entries'], '2 entries'],
])('formats the count %j as %j', (parameters, expected) => {
  expect(formatCount(...parameters)).toBe(expected);
});
