import { searchGlossary } from './glossarySearch';

export const DEFAULT_GLOSSARY_FILTER = {
  query: '',
  category: null,
  topic: null,
  isFavouritesOnly: false,
};

export function hasSearchQuery({ query }) {
  return query.trim() !== '';
}

export function hasActiveFilter(filter) {
  return (
    hasSearchQuery(filter) || filter.isFavouritesOnly || Boolean(filter.category ?? filter.topic)
  );
}

/** Returns the terms that satisfy every field of filter, in search order. */
export function filterGlossary({ query, category, topic, isFavouritesOnly }, favouriteTermIds) {
  return searchGlossary(query).filter(
    (term) =>
      (!category || term.category === category) &&
      (!topic || term.topic === topic) &&
      (!isFavouritesOnly || favouriteTermIds.includes(term.id)),
  );
}
