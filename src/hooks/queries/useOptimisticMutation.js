import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useShowWriteError } from '../../context/ToastContext';

/**
 * Applies applyChange(data, variables) to the query at once, then calls write(variables).
 * A failed write reverts the query and shows a message.
 */
export function useOptimisticMutation({ queryKey, invalidatedKey = queryKey, write, applyChange }) {
  const cache = useQueryClient();
  const showWriteError = useShowWriteError();

  const { mutate } = useMutation({
    mutationKey: queryKey,
    mutationFn: (variables) => write(variables),
    onMutate: (variables) => {
      cache.cancelQueries({ queryKey });
      const previousData = cache.getQueryData(queryKey);
      cache.setQueryData(queryKey, applyChange(previousData, variables));
      return { previousData };
    },
    onError: (error, _variables, context) => {
      cache.setQueryData(queryKey, context?.previousData);
      showWriteError(error);
    },
    onSettled: () => {
      // A refetch while later writes are queued would overwrite their optimistic values.
      const isLastWrite = cache.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastWrite) cache.invalidateQueries({ queryKey: invalidatedKey });
    },
  });
  return mutate;
}
