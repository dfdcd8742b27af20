import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import { listFavouriteTermIds, setFavourite } from '../../services/favouriteService';
import { cacheKeys } from './cacheKeys';
import { useOptimisticMutation } from './useOptimisticMutation';

const NO_TERM_IDS = [];

/** termIds is empty while the query is pending and after it fails. */
export function useFavourites() {
  const adapters = useAdapters();
  const { data, isSuccess, isError, refetch } = useQuery({
    queryKey: cacheKeys.favourites,
    queryFn: () => listFavouriteTermIds(adapters),
  });
  return { termIds: isSuccess ? data : NO_TERM_IDS, isSuccess, isError, refetch };
}

/** Returns setFavourite({ termId, isFavourite }). */
export function useSetFavourite() {
  const adapters = useAdapters();
  return useOptimisticMutation({
    queryKey: cacheKeys.favourites,
    write: ({ termId, isFavourite }) => setFavourite(adapters, termId, isFavourite),
    applyChange: (termIds = NO_TERM_IDS, { termId, isFavourite }) => {
      const otherTermIds = termIds.filter((id) => id !== termId);
      return isFavourite ? [...otherTermIds, termId] : otherTermIds;
    },
  });
}
