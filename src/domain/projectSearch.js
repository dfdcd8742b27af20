import { normalizeSearchText } from './text';

// Each term adds a SQL condition, and SQLite limits the depth of an expression.
const MAX_TERM_COUNT = 20;

/** A project matches when every term occurs in its name, its notes or one of its captions. */
export function splitSearchTerms(searchText) {
  return normalizeSearchText(searchText ?? '')
    .split(/\s+/)
    .filter((term) => term !== '')
    .slice(0, MAX_TERM_COUNT);
}
