export async function listFavouriteTermIds({ storage }) {
  const favourites = await storage.favourites.list();
  return favourites.map(({ termId }) => termId);
}

export function setFavourite({ storage }, termId, isFavourite) {
  return isFavourite
    ? storage.favourites.put({ termId, createdAt: new Date().toISOString() })
    : storage.favourites.delete(termId);
}
