import glossary from './glossary.json';

/** In A–Z order. */
export const GLOSSARY_TERMS = glossary;

export const TERM_CATEGORIES = [
  { id: 'base', name: 'Base', pluralName: 'Bases' },
  { id: 'stake', name: 'Stake', pluralName: 'Stakes' },
  { id: 'wale', name: 'Wale', pluralName: 'Wales' },
  { id: 'border', name: 'Border', pluralName: 'Borders' },
  { id: 'handle', name: 'Handle', pluralName: 'Handles' },
  { id: 'finishing', name: 'Finishing', pluralName: 'Finishing' },
];

export const TERM_TOPICS = [
  { id: 'weave', name: 'Weave', pluralName: 'Weaves' },
  { id: 'material', name: 'Material', pluralName: 'Materials' },
  { id: 'tool', name: 'Tool', pluralName: 'Tools' },
];

const TERMS_BY_ID = new Map(GLOSSARY_TERMS.map((term) => [term.id, term]));

export function hasTerm(termId) {
  return TERMS_BY_ID.has(termId);
}

export function getTerm(termId) {
  const term = TERMS_BY_ID.get(termId);
  if (!term) throw new Error(`Unknown termId: ${termId}`);
  return term;
}
