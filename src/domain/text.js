import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

// Latin accents, Hebrew points and Arabic vowel marks.
const DIACRITIC_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
// Variation selectors, soft hyphens, zero-width spaces and text direction marks.
const INVISIBLE_PATTERN = /[\ufe0e\ufe0f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// Unicode normalisation does not decompose these letters.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Reverses a keyboard's smart punctuation and collapses whitespace. */
export function normalizePunctuation(text) {
  return text
    .replace(/[‘’‚‛′ʼ´]/g, "'")
    .replace(/[“”„‟″]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Folds case, accents and smart punctuation. Keeps symbols, emoji and every script. */
export function normalizeSearchText(text) {
  return normalizePunctuation(text.replace(INVISIBLE_PATTERN, ''))
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Counts graphemes, so an emoji is one character. */
export function countCharacters(text) {
  return countGraphemes(text);
}

/** Keeps the first maxLength graphemes. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;

  let graphemeCount = 0;
  for (const { index } of graphemeSegments(text)) {
    if (graphemeCount === maxLength) return text.slice(0, index);
    graphemeCount += 1;
  }
  return text;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats "2–4", or "2" when both ends format alike. */
export function formatRange({ min, max }, formatValue = String) {
  const [minText, maxText] = [formatValue(min), formatValue(max)];
  return minText === maxText ? minText : `${minText}–${maxText}`;
}

/** Formats "2", "2 and 3" or "2, 3 and 4". */
export function formatList(items) {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}
