import { hasTerm } from '../content/glossary';

/** Omits a term that an update has removed from the glossary. */
export async function listFavouriteTermIds({ storage }) {
  const favourites = await storage.favourites.list();
  return favourites.map(({ termId }) => termId).filter(hasTerm);
}

export function setFavourite({ storage }, termId, isFavourite) {
  return isFavourite
    ? storage.favourites.put({ termId, createdAt: new Date().toISOString() })
    : storage.favourites.delete(termId);
}
