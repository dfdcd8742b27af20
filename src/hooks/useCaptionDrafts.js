import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useUpdateCaptions } from './queries/usePhotos';
import { useFlushOnBackground } from './useFlushOnBackground';

const SAVE_DELAY_MS = 600;

/**
 * Saves captions as they are typed. Drafts are held by photo id, so they survive a swipe and a
 * failed write. Leaving the screen saves first; if that fails, isExitBlocked becomes true.
 */
export function useCaptionDrafts(photos) {
  const navigation = useNavigation();
  const { mutate: updateCaptions, error } = useUpdateCaptions();
  const [draftsByPhotoId, setDraftsByPhotoId] = useState({});
  const [blockedAction, setBlockedAction] = useState(null);

  const getCaption = (photo) => draftsByPhotoId[photo.id] ?? photo.caption;
  const unsavedPhotos = photos
    .filter((photo) => getCaption(photo) !== photo.caption)
    .map((photo) => ({ ...photo, caption: getCaption(photo) }));
  const hasUnsavedCaptions = unsavedPhotos.length > 0;

  function saveCaptions() {
    if (hasUnsavedCaptions) updateCaptions(unsavedPhotos);
  }
  const scheduleSave = useDebouncedCallback(saveCaptions, SAVE_DELAY_MS);
  useFlushOnBackground(scheduleSave);

  function changeCaption(photoId, caption) {
    setDraftsByPhotoId((drafts) => ({ ...drafts, [photoId]: caption }));
    scheduleSave();
  }

  usePreventRemove(hasUnsavedCaptions, ({ data: { action } }) => {
    // A later mutate call would replace the callbacks below.
    scheduleSave.cancel();
    updateCaptions(unsavedPhotos, {
      onSuccess: () => navigation.dispatch(action),
      onError: () => setBlockedAction(action),
    });
  });

  return {
    getCaption,
    changeCaption,
    saveCaptions,
    saveError: hasUnsavedCaptions ? error : null,
    isExitBlocked: blockedAction !== null,
    cancelExit: () => setBlockedAction(null),
    discardAndExit: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
