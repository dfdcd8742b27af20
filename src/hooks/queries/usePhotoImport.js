import { useFocusEffect } from '@react-navigation/native';
import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useShowToast } from '../../context/ToastContext';
import { describeImportResult, describePhotoError } from '../../domain/descriptions/photos';
import { addPhotos, recoverPendingPhoto } from '../../services/photoImportService';
import { cacheKeys } from './cacheKeys';
import { usePhotoBatchMutation } from './usePhotos';

const IMPORT_MUTATION_KEY = ['photoImport'];

function useShowNoticeToast() {
  const showToast = useShowToast();
  return ({ tone, title, message }) =>
    showToast({ tone, message: title ? `${title}. ${message}` : message });
}

/**
 * Returns [notice, showNotice]. The notice is cleared when the screen loses focus. A batch continues
 * after that, so showNotice then falls back to a toast.
 */
function useImportNotice() {
  const showNoticeToast = useShowNoticeToast();
  const [notice, setNotice] = useState(null);
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        setNotice(null);
      };
    }, []),
  );

  function showNotice(nextNotice) {
    if (isFocusedRef.current) setNotice(nextNotice);
    else if (nextNotice) showNoticeToast(nextNotice);
  }

  return [notice, showNotice];
}

/** isImporting covers every project, because only one picker may be launched at a time. */
export function usePhotoImport(projectId) {
  const cache = useQueryClient();
  const isImporting = useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
  const [progress, setProgress] = useState(null);
  const [notice, showNotice] = useImportNotice();

  function reportProgress(nextProgress) {
    setProgress(nextProgress);
    cache.invalidateQueries({ queryKey: cacheKeys.photos(projectId) });
  }

  const { mutate, data, isPending } = usePhotoBatchMutation(
    (adapters, source) => addPhotos(adapters, { projectId, source, onProgress: reportProgress }),
    {
      mutationKey: IMPORT_MUTATION_KEY,
      onMutate: () => {
        setProgress(null);
        showNotice(null);
      },
      onSuccess: (result, source) => showNotice(describeImportResult(result, source)),
      onError: (error) => showNotice(describePhotoError(error)),
    },
  );

  return {
    importPhotos: mutate,
    isImporting,
    progress: isPending ? progress : null,
    notice,
    isPermanentlyDenied: Boolean(data?.isPermanentlyDenied),
  };
}

/** Once, on mount, saves what was picked while Android had destroyed the app. */
export function usePhotoRecovery(onRecover) {
  const showNoticeToast = useShowNoticeToast();

  const { mutate: recoverPhotos } = usePhotoBatchMutation(recoverPendingPhoto, {
    mutationKey: IMPORT_MUTATION_KEY,
    onSuccess: (result) => {
      if (!result) return;
      if (result.failedCount > 0) showNoticeToast(describeImportResult(result));
      else onRecover(result);
    },
    onError: (error) => showNoticeToast(describePhotoError(error)),
  });

  useEffect(() => {
    recoverPhotos();
  }, [recoverPhotos]);
}
