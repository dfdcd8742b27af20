import { BORDERS } from '../../../src/content/borders';
import { GLOSSARY_TERMS, getTerm } from '../../../src/content/glossary';
import { LIBRARY_ENTRIES, STRUCTURES, findLibraryEntry } from '../../../src/content/library';
import { listIds } from '../../../src/domain/arrays';

const CATEGORIES = ['base', 'border', 'finishing', 'handle', 'stake', 'wale'];
const TERM_IDS = listIds(GLOSSARY_TERMS);
const TECHNIQUES = GLOSSARY_TERMS.filter(({ steps }) => steps);

function listUnknownTermIds(termIds) {
  return termIds.filter((termId) => !TERM_IDS.includes(termId));
}

it('has at least 150 terms with unique ids', () => {
  expect(TERM_IDS.length).toBeGreaterThanOrEqual(150);
  expect(new Set(TERM_IDS).size).toBe(TERM_IDS.length);
});

it('stores the terms in word-by-word alphabetical order', () => {
  const sortKeys = GLOSSARY_TERMS.map(({ term }) => term.toLowerCase().replace(/-/g, ' '));

  expect(sortKeys).toEqual([...sortKeys].sort());
});

it('gives every term a headword, a definition, aliases and a related term', () => {
  const incompleteTerms = GLOSSARY_TERMS.filter(
    ({ term, definition, aliases, relatedTermIds }) =>
      !term || !definition || !Array.isArray(aliases) || relatedTermIds.length === 0,
  );

  expect(incompleteTerms).toEqual([]);
});

it('uses only the six categories', () => {
  expect(new Set(GLOSSARY_TERMS.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

it.each(CATEGORIES)('has at least ten terms in the %s category', (category) => {
  const termCount = GLOSSARY_TERMS.filter((term) => term.category === category).length;

  expect(termCount).toBeGreaterThanOrEqual(10);
});

it('uses only the three topics', () => {
  const topics = GLOSSARY_TERMS.flatMap(({ topic }) => topic ?? []);

  expect(new Set(topics)).toEqual(new Set(['weave', 'material', 'tool']));
});

it('resolves every relatedTermId', () => {
  expect(listUnknownTermIds(GLOSSARY_TERMS.flatMap((term) => term.relatedTermIds))).toEqual([]);
});

it('has no self-reference or duplicate in relatedTermIds', () => {
  const invalidTerms = GLOSSARY_TERMS.filter(
    ({ id, relatedTermIds }) => new Set([id, ...relatedTermIds]).size <= relatedTermIds.length,
  );

  expect(invalidTerms).toEqual([]);
});

it('resolves every libraryId', () => {
  const libraryIds = GLOSSARY_TERMS.flatMap((term) => term.libraryIds);

  expect(libraryIds.filter((libraryId) => !findLibraryEntry(libraryId))).toEqual([]);
});

it('resolves every termId in library.json', () => {
  expect(listUnknownTermIds(LIBRARY_ENTRIES.flatMap(({ termIds }) => termIds))).toEqual([]);
});

it('resolves every termId in borders.json', () => {
  expect(listUnknownTermIds(BORDERS.map(({ termId }) => termId))).toEqual([]);
});

it.each(LIBRARY_ENTRIES)('links the term $id to its library entry', ({ id }) => {
  expect(getTerm(id).libraryIds).toContain(id);
});

it('has at least 30 techniques, each with three or more steps and a commonMistake', () => {
  expect(TECHNIQUES.length).toBeGreaterThanOrEqual(30);
  expect(TECHNIQUES.filter((term) => term.steps.length < 3 || !term.commonMistake)).toEqual([]);
});

it('has steps for every stage, weave, border and handle of a bench design', () => {
  const expectedIds = [
    ...['round-base', 'oval-base', 'square-base', 'staking-up', 'upsett', 'top-wale'],
    ...['butt-join', 'tip-join', 'french-randing', 'english-randing', 'double-french-randing'],
    ...['bow-handle', 'side-handle', 'replacing-a-stake', 'picking-off'],
    ...listIds(STRUCTURES),
    ...BORDERS.map(({ termId }) => termId),
  ];

  expect(listIds(TECHNIQUES)).toEqual(expect.arrayContaining(expectedIds));
});

it.each([
  ['three-behind-one', 'in front of 3 and 4, behind 5 and out. Lay stake 4 down behind 5,'],
  ['four-behind-one', 'in front of 3, 4 and 5, behind 6 and out. Lay stake 5 down behind 6,'],
  ['four-behind-two', 'in front of 4, 5 and 6, behind 7 and out. Lay stake 5 down behind 6 and 7,'],
  ['five-behind-two', 'of 4, 5, 6 and 7, behind 8 and out. Lay stake 6 down behind 7 and 8,'],
  ['six-behind-two', 'of 4, 5, 6, 7 and 8, behind 9 and out. Lay stake 7 down behind 8 and 9,'],
])('brings rod 1 and the next upright of %s out of the same space', (termId, expectedText) => {
  expect(getTerm(termId).steps[2]).toContain(expectedText);
});

it('follows every length in millimetres with its length in inches', () => {
  expect(JSON.stringify(GLOSSARY_TERMS).match(/\d+ mm(?! \([^)]+ in\))/g)).toBeNull();
});

it('throws for an unknown termId', () => {
  expect(() => getTerm('loom')).toThrow('Unknown termId: loom');
});
