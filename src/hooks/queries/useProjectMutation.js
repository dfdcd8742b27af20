import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { useShowWriteError } from '../../context/ToastContext';
import { cacheKeys } from './cacheKeys';

/**
 * A mutation around write(adapters, variables), which resolves the stored project or nothing.
 * A failure shows a toast, unless isErrorInline: a dialog or sheet shows mutation.error itself.
 */
export function useProjectMutation(write, { isErrorInline = false } = {}) {
  const adapters = useAdapters();
  const cache = useQueryClient();
  const showWriteError = useShowWriteError();

  return useMutation({
    mutationFn: (variables) => write(adapters, variables),
    onSuccess: (project) => {
      if (project) cache.setQueryData(cacheKeys.project(project.id), project);
      cache.invalidateQueries({ queryKey: cacheKeys.projects });
    },
    onError: isErrorInline ? undefined : showWriteError,
  });
}

/** As useProjectMutation, for a write that must not repeat: mutate runs again only after a failure. */
export function useOneTimeProjectMutation(write, options) {
  const mutation = useProjectMutation(write, options);
  // A second tap can arrive before mutation.isPending has rendered.
  const hasStartedRef = useRef(false);

  function mutateOnce(variables, { onSuccess }) {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    mutation.mutate(variables, {
      onSuccess,
      onError: () => {
        hasStartedRef.current = false;
      },
    });
  }

  return { ...mutation, mutate: mutateOnce };
}
