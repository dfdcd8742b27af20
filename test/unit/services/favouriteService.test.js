import { listFavouriteTermIds, setFavourite } from '../../../src/services/favouriteService';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';

it('sets and clears favourites idempotently', async () => {
  const adapters = createFakeAdapters();

  await setFavourite(adapters, 'slath', true);
  await setFavourite(adapters, 'slath', true);
  await setFavourite(adapters, 'upsett', true);
  await setFavourite(adapters, 'upsett', false);
  await setFavourite(adapters, 'slype', false);

  expect(await listFavouriteTermIds(adapters)).toEqual(['slath']);
});

it('omits a favourite whose termId is not in the glossary', async () => {
  const adapters = createFakeAdapters();
  await setFavourite(adapters, 'removed-term', true);

  expect(await listFavouriteTermIds(adapters)).toEqual([]);
});
