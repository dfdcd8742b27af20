import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import { deletePhoto, listPhotos, setCoverPhoto, updateCaption } from '../../services/photoService';
import { cacheKeys } from './cacheKeys';
import { useProjectMutation } from './useProjectMutation';

export function usePhotos(projectId) {
  const adapters = useAdapters();
  return useQuery({
    queryKey: cacheKeys.photos(projectId),
    queryFn: () => listPhotos(adapters, projectId),
  });
}

/**
 * Calls write(adapters, variables), and stays pending until the project queries have refetched.
 * They also refetch after a failure, because part of a batch may have been written.
 */
export function usePhotoBatchMutation(write, options) {
  const adapters = useAdapters();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (variables) => write(adapters, variables),
    onSettled: () => cache.invalidateQueries({ queryKey: cacheKeys.projects }),
    ...options,
  });
}

export function useSetCoverPhoto() {
  return useProjectMutation(setCoverPhoto);
}

export function useDeletePhotos() {
  return usePhotoBatchMutation(async (adapters, photos) => {
    for (const { id } of photos) await deletePhoto(adapters, id);
  });
}

export function useUpdateCaptions() {
  return usePhotoBatchMutation(async (adapters, photos) => {
    for (const { id, caption } of photos) await updateCaption(adapters, id, caption);
  });
}
