import { TERM_CATEGORIES, TERM_TOPICS } from '../../content/glossary';
import { DEFAULT_GLOSSARY_FILTER, hasSearchQuery } from '../glossaryFilter';
import { searchGlossary } from '../glossarySearch';
import { formatCount } from '../text';

const TERM_GROUPS = Object.fromEntries(
  [...TERM_CATEGORIES, ...TERM_TOPICS].map((group) => [group.id, group]),
);

export function listTermLabels({ topic, category }) {
  const categoryLabel = `Filed under ${TERM_GROUPS[category].pluralName}`;
  return topic ? [TERM_GROUPS[topic].name, categoryLabel] : [categoryLabel];
}

export function describeTermKind({ topic, category, steps }) {
  const { name } = TERM_GROUPS[topic ?? category];
  return steps ? `${name}, ${formatCount(steps.length, 'step')}` : name;
}

export function getFirstSentence({ definition }) {
  return definition.slice(0, definition.indexOf('.') + 1);
}

/** For example "favourite tools under Borders". */
function describeFilterScope({ category, topic, isFavouritesOnly }) {
  return [
    isFavouritesOnly && 'favourite',
    topic ? TERM_GROUPS[topic].pluralName.toLowerCase() : 'terms',
    category && `under ${TERM_GROUPS[category].pluralName}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describeEmptySearch(filter) {
  const query = filter.query.trim();
  const matchCount = searchGlossary(query).length;
  if (matchCount === 0) {
    return {
      title: 'Nothing found',
      message: 'Try a shorter word or another spelling.',
      actionLabel: 'Show all terms',
      nextFilter: DEFAULT_GLOSSARY_FILTER,
    };
  }
  return {
    title: `No match among ${describeFilterScope(filter)}`,
    message: `The whole glossary has ${formatCount(matchCount, 'match', 'matches')} for ‘${query}’.`,
    actionLabel: 'Search all terms',
    nextFilter: { ...DEFAULT_GLOSSARY_FILTER, query },
  };
}

/** Explains a filter that matches no term. nextFilter is a wider one that matches some. */
export function describeEmptyGlossary(filter, favouriteCount) {
  if (hasSearchQuery(filter)) return describeEmptySearch(filter);

  if (!filter.isFavouritesOnly) {
    const nextFilter = { ...filter, category: null };
    return {
      title: `No ${describeFilterScope(filter)}`,
      message: 'They are filed under other parts of the basket.',
      actionLabel: `Show all ${describeFilterScope(nextFilter)}`,
      nextFilter,
    };
  }
  if (favouriteCount === 0) {
    return {
      title: 'No favourites yet',
      message: 'Tap the star beside a term to keep it here.',
      actionLabel: 'Show all terms',
      nextFilter: DEFAULT_GLOSSARY_FILTER,
    };
  }
  return {
    title: `No ${describeFilterScope(filter)}`,
    message: `You have ${formatCount(favouriteCount, 'favourite')} elsewhere in the glossary.`,
    actionLabel: 'Show all favourites',
    nextFilter: { ...DEFAULT_GLOSSARY_FILTER, isFavouritesOnly: true },
  };
}
