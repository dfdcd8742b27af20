import { GLOSSARY_TERMS } from '../../../src/content/glossary';
import { listIds } from '../../../src/domain/arrays';
import { searchGlossary } from '../../../src/domain/glossarySearch';

function searchTermIds(query) {
  return listIds(searchGlossary(query));
}

it.each(['', '   '])('returns every term in A–Z order for the blank query %p', (query) => {
  expect(searchGlossary(query)).toEqual(GLOSSARY_TERMS);
});

it('ranks every term first for its own headword', () => {
  const outrankedTerms = GLOSSARY_TERMS.filter(({ id, term }) => searchTermIds(term)[0] !== id);

  expect(outrankedTerms).toEqual([]);
});

it('finds every term by each of its aliases', () => {
  const unmatchedAliases = GLOSSARY_TERMS.flatMap(({ id, aliases }) =>
    aliases.filter((alias) => !searchTermIds(alias).includes(id)),
  );

  expect(unmatchedAliases).toEqual([]);
});

it('ranks a headword match before an alias match before definition matches', () => {
  const [first, second, ...rest] = searchTermIds('upright');

  expect([first, second]).toEqual(['upright-shave', 'stake']);
  expect(rest).toContain('corner-post');
});

it('finds a word that appears only in a definition', () => {
  expect(searchTermIds('toffee')).toEqual(['buff-willow']);
});

it('searches only names for a single letter', () => {
  expect(searchTermIds('t')).not.toContain('buff-willow');
});

it('requires every word of the query to match', () => {
  expect(searchTermIds('toffee bodkin')).toEqual([]);
});

it.each([
  ['SLATH', 'slath'],
  ['slàth', 'slath'],
  ['  slath ', 'slath'],
  ['bye stake', 'bye-stake'],
  ['byestake', 'bye-stake'],
  ['bye–stake', 'bye-stake'],
  ['up sett', 'upsett'],
  ["god's eye", 'gods-eye'],
  ['gods eye', 'gods-eye'],
  ['threerod', 'three-rod-wale'],
  ['3 rod', 'three-rod-wale'],
  ['3-rod', 'three-rod-wale'],
  ['3rod', 'three-rod-wale'],
  ['3 rod border', 'three-behind-one'],
  ['5 behind 2', 'five-behind-two'],
  ['randing french', 'french-randing'],
  ['stakes', 'stake'],
  ['bodk', 'bodkin'],
  ['twining', 'pairing'],
])('ranks first, for the spelling %p, the term %s', (query, expectedId) => {
  expect(searchTermIds(query)[0]).toBe(expectedId);
});

it.each([
  ['deletion', 'randng', 'randing'],
  ['insertion', 'bodkiin', 'bodkin'],
  ['substitution', 'slewong', 'slewing'],
  ['transposition', 'radning', 'randing'],
  ['transposition', 'wael', 'wale'],
  ['transposition', 'rdo', 'rod'],
  ['deletion', 'frnch rand', 'french-randing'],
  ['substitution', 'twinung', 'pairing'],
])('tolerates the %s in %p', (_, query, expectedId) => {
  expect(searchTermIds(query)[0]).toBe(expectedId);
});

it('omits typo matches when a name matches as typed', () => {
  expect(searchTermIds('fid')).toEqual(['fid']);
});

it.each(['zzzz', '%', '(*', '🧺', 'سلة', 'constructor'])('returns no terms for %p', (query) => {
  expect(searchGlossary(query)).toEqual([]);
});

it('returns no terms for a query of 100,000 characters', () => {
  expect(searchGlossary('x'.repeat(100_000))).toEqual([]);
});
