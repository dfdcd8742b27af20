import MiniSearch from 'minisearch';

import { GLOSSARY_TERMS, getTerm } from '../content/glossary';
import { listIntegers } from './arrays';
import { normalizeSearchText } from './text';

// Fuzzy matching allocates memory quadratic in the query length.
const MAX_QUERY_LENGTH = 80;
// One letter begins a word in almost every definition.
const MIN_DEFINITION_QUERY_LENGTH = 2;
const MIN_FUZZY_WORD_LENGTH = 3;
const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'];
const PLURAL_PATTERN = /^(.{2,}[^s])s$/;

const FIELD_TOKENIZERS = {
  headword: ({ term }) => [joinWords(term)],
  headwordParts: ({ term }) => listWordSequences(term),
  aliases: ({ aliases }) => aliases.map(joinWords),
  aliasParts: ({ aliases }) => aliases.flatMap(listWordSequences),
  definition: ({ definition }) => splitWords(definition),
};
const ALL_FIELDS = Object.keys(FIELD_TOKENIZERS);
const NAME_FIELDS_BY_RANK = ['headword', 'headwordParts', 'aliases', 'aliasParts'];

let searchIndex = null;

function splitWords(text) {
  const spelledOutText = normalizeSearchText(text)
    .replace(/'/g, '')
    .replace(/\d+/g, (digits) => ` ${NUMBER_WORDS[digits] ?? digits} `);
  return spelledOutText.match(/[a-z\d]+/g) ?? [];
}

function joinWords(text) {
  return splitWords(text).join('');
}

/** Joins every run of consecutive words, so that spaces and hyphens do not affect a match. */
function listWordSequences(text) {
  const words = splitWords(text);
  return words.flatMap((_, start) =>
    words.slice(start).map((_, offset) => words.slice(start, start + offset + 1).join('')),
  );
}

/** Builds the index on the first call. Calling it early keeps that cost out of the first keystroke. */
export function ensureSearchIndex() {
  if (!searchIndex) {
    searchIndex = new MiniSearch({
      fields: ALL_FIELDS,
      extractField: (term, field) => FIELD_TOKENIZERS[field]?.(term).join(' ') ?? term[field],
      tokenize: (text) => text.split(' '),
      searchOptions: { prefix: true },
    });
    searchIndex.addAll(GLOSSARY_TERMS);
  }
  return searchIndex;
}

function buildPrefixQuery(word) {
  return word.replace(PLURAL_PATTERN, '$1');
}

function transposeLetters(word, index) {
  return word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);
}

function buildTypoQuery(word) {
  if (word.length < MIN_FUZZY_WORD_LENGTH) return word;

  // MiniSearch counts a transposition as two edits, and two edits match unrelated words.
  const transpositions = listIntegers(0, word.length - 1).map((index) =>
    transposeLetters(word, index),
  );
  return { combineWith: 'OR', queries: [{ queries: [word], fuzzy: 1 }, ...transpositions] };
}

function findTermIds(words, fields, buildWordQuery) {
  const queries = [buildWordQuery(words.join(''))];
  if (words.length > 1) queries.push({ combineWith: 'AND', queries: words.map(buildWordQuery) });
  return ensureSearchIndex()
    .search({ fields, combineWith: 'OR', queries })
    .map(({ id }) => id);
}

function findTermIdsByName(words, buildWordQuery) {
  return NAME_FIELDS_BY_RANK.flatMap((field) => findTermIds(words, [field], buildWordQuery));
}

/**
 * Ranks headword, alias and definition matches in that order. If no headword or alias matches,
 * those within one typo follow. A blank query returns every term.
 */
export function searchGlossary(query) {
  if (normalizeSearchText(query) === '') return GLOSSARY_TERMS;

  const words = splitWords(query.trim().slice(0, MAX_QUERY_LENGTH));
  const nameMatches = findTermIdsByName(words, buildPrefixQuery);
  const definitionMatches =
    words.join('').length >= MIN_DEFINITION_QUERY_LENGTH
      ? findTermIds(words, ALL_FIELDS, buildPrefixQuery)
      : [];
  const typoMatches = nameMatches.length === 0 ? findTermIdsByName(words, buildTypoQuery) : [];
  return [...new Set([...nameMatches, ...definitionMatches, ...typoMatches])].map(getTerm);
}
