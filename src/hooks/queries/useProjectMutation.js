import { useMutation, useQueryClient } from '@tanstack/react-query';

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
