import { useFocusEffect } from '@react-navigation/native';
import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useShowToast } from '../../context/ToastContext';
import { describeImportFailure, describePhotoError } from '../../domain/descriptions/photos';
import { addPhotos, recoverPendingPhoto } from '../../services/photoService';
import { cacheKeys } from './cacheKeys';
import { usePhotoBatchMutation } from './usePhotos';

const IMPORT_MUTATION_KEY = ['photoImport'];

function useShowFailureToast() {
  const showToast = useShowToast();
  return ({ tone, title, message }) =>
    showToast({ tone, message: title ? `${title}. ${message}` : message });
}

/** The ref is also false after unmounting, unlike the last value of useIsFocused. */
function useIsFocusedRef() {
  const isFocusedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
      };
    }, []),
  );
  return isFocusedRef;
}

/** isImporting covers every project, because only one picker may be launched at a time. */
export function usePhotoImport(projectId) {
  const cache = useQueryClient();
  const showFailureToast = useShowFailureToast();
  const isFocusedRef = useIsFocusedRef();
  const isImporting = useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  function reportProgress(nextProgress) {
    setProgress(nextProgress);
    cache.invalidateQueries({ queryKey: cacheKeys.photos(projectId) });
  }

  // A batch continues after the maker leaves the screen, where an inline message would be unseen.
  function reportFailure(nextFailure) {
    if (isFocusedRef.current) setFailure(nextFailure);
    else if (nextFailure) showFailureToast(nextFailure);
  }

  const { mutate, data, isPending } = usePhotoBatchMutation(
    (adapters, source) => addPhotos(adapters, { projectId, source, onProgress: reportProgress }),
    {
      mutationKey: IMPORT_MUTATION_KEY,
      onMutate: () => {
        setProgress(null);
        setFailure(null);
      },
      onSuccess: (result, source) => reportFailure(describeImportFailure(result, source)),
      onError: (error) => reportFailure(describePhotoError(error)),
    },
  );

  return {
    importPhotos: mutate,
    isImporting,
    progress: isPending ? progress : null,
    result: data,
    failure,
  };
}

/** Once, on mount, saves what was picked while Android had destroyed the app. */
export function usePhotoRecovery(onRecover) {
  const showFailureToast = useShowFailureToast();

  const { mutate: recoverPhotos } = usePhotoBatchMutation(recoverPendingPhoto, {
    mutationKey: IMPORT_MUTATION_KEY,
    onSuccess: (result) => {
      if (!result) return;
      const failure = describeImportFailure(result);
      if (failure) showFailureToast(failure);
      else onRecover(result);
    },
    onError: (error) => showFailureToast(describePhotoError(error)),
  });

  useEffect(() => {
    recoverPhotos();
  }, [recoverPhotos]);
}
