import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useShowWriteError } from '../../context/ToastContext';

/**
 * Applies applyChange(data, variables) to the query at once, then calls write(variables).
 * A failed write reverts the query and shows a message.
 */
export function useOptimisticMutation({ queryKey, write, applyChange }) {
  const cache = useQueryClient();
  const showWriteError = useShowWriteError();
  // While writes overlap, the cache holds unconfirmed changes and cannot serve as the rollback value.
  const confirmedDataRef = useRef(undefined);
  const pendingCountRef = useRef(0);

  const { mutate } = useMutation({
    mutationKey: queryKey,
    mutationFn: (variables) => write(variables),
    onMutate: (variables) => {
      cache.cancelQueries({ queryKey });
      const previousData = cache.getQueryData(queryKey);
      if (pendingCountRef.current === 0) confirmedDataRef.current = previousData;
      pendingCountRef.current += 1;
      cache.setQueryData(queryKey, applyChange(previousData, variables));
    },
    onSuccess: (_result, variables) => {
      confirmedDataRef.current = applyChange(confirmedDataRef.current, variables);
    },
    onError: (error) => {
      cache.setQueryData(queryKey, confirmedDataRef.current);
      showWriteError(error);
    },
    onSettled: () => {
      pendingCountRef.current -= 1;
      // A refetch while later writes are queued would overwrite their optimistic values.
      const isLastWrite = cache.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastWrite) cache.invalidateQueries({ queryKey });
    },
  });
  return mutate;
}
