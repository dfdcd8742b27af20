import { TERM_CATEGORIES, TERM_TOPICS, getTerm } from '../../../src/content/glossary';
import { listIds } from '../../../src/domain/arrays';
import { describeEmptyGlossary } from '../../../src/domain/descriptions/glossary';
import { DEFAULT_GLOSSARY_FILTER, filterGlossary } from '../../../src/domain/glossaryFilter';
import { buildGlossaryRows } from '../../../src/domain/glossaryRows';

const ROW_HEIGHTS = { letterHeight: 40, termHeight: 70 };

function buildFilter(overrides) {
  return { ...DEFAULT_GLOSSARY_FILTER, ...overrides };
}

function filterTermIds(overrides, favouriteTermIds = []) {
  return listIds(filterGlossary(buildFilter(overrides), favouriteTermIds));
}

function listFilterCombinations() {
  const listOptionIds = (options) => [null, ...listIds(options)];
  return ['', 'rod', 'zzzz'].flatMap((query) =>
    listOptionIds(TERM_CATEGORIES).flatMap((category) =>
      listOptionIds(TERM_TOPICS).flatMap((topic) =>
        [false, true].map((isFavouritesOnly) => ({ query, category, topic, isFavouritesOnly })),
      ),
    ),
  );
}

it('combines category and topic', () => {
  expect(filterTermIds({ category: 'base', topic: 'tool' })).toEqual(['screw-block']);
});

it('combines query, topic and isFavouritesOnly', () => {
  const filter = { query: 'knife', topic: 'tool', isFavouritesOnly: true };

  expect(filterTermIds(filter, ['bodkin', 'pricking-up', 'shop-knife'])).toEqual(['shop-knife']);
});

it('ignores a favourite whose termId is unknown', () => {
  expect(filterTermIds({ isFavouritesOnly: true }, ['loom', 'slath'])).toEqual(['slath']);
});

it.each([
  [{ query: 'zzzz' }, 0, 'Nothing found'],
  [{ query: 'slath', topic: 'material' }, 0, 'No match among materials'],
  [{ query: 'slath', isFavouritesOnly: true }, 1, 'No match among favourite terms'],
  [{ category: 'border', topic: 'tool' }, 0, 'No tools under Borders'],
  [{ isFavouritesOnly: true }, 0, 'No favourites yet'],
  [{ isFavouritesOnly: true, category: 'handle' }, 1, 'No favourite terms under Handles'],
])('titles the empty result of %j with %i favourites', (overrides, favouriteCount, expected) => {
  expect(describeEmptyGlossary(buildFilter(overrides), favouriteCount).title).toBe(expected);
});

it.each([[[]], [['slath']]])('offers a non-empty nextFilter with favourites %j', (termIds) => {
  const isEmpty = (filter) => filterGlossary(filter, termIds).length === 0;
  const nextFilters = listFilterCombinations()
    .filter(isEmpty)
    .map((filter) => describeEmptyGlossary(filter, termIds.length).nextFilter);

  expect(nextFilters).not.toEqual([]);
  expect(nextFilters.filter(isEmpty)).toEqual([]);
});

it('inserts a letter row before each new initial and accumulates offsets', () => {
  const [base, bow, crown] = ['base', 'bow', 'crown'].map(getTerm);

  expect(buildGlossaryRows([base, bow, crown], { hasLetters: true, ...ROW_HEIGHTS })).toEqual([
    { letter: 'B', offset: 0, length: 40 },
    { term: base, termIndex: 0, offset: 40, length: 70 },
    { term: bow, termIndex: 1, offset: 110, length: 70 },
    { letter: 'C', offset: 180, length: 40 },
    { term: crown, termIndex: 2, offset: 220, length: 70 },
  ]);
});

it('omits letter rows when hasLetters is false', () => {
  const crown = getTerm('crown');

  expect(buildGlossaryRows([crown], { hasLetters: false, ...ROW_HEIGHTS })).toEqual([
    { term: crown, termIndex: 0, offset: 0, length: 70 },
  ]);
});
