import { GLOSSARY_TERMS } from '../content/glossary';

const TERM_IDS = new Set(GLOSSARY_TERMS.map(({ id }) => id));

/** Omits a term that an update has removed from the glossary. */
export async function listFavouriteTermIds({ storage }) {
  const favourites = await storage.favourites.list();
  return favourites.map(({ termId }) => termId).filter((termId) => TERM_IDS.has(termId));
}

export function setFavourite({ storage }, termId, isFavourite) {
  return isFavourite
    ? storage.favourites.put({ termId, createdAt: new Date().toISOString() })
    : storage.favourites.delete(termId);
}
