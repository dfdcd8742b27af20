import { useCallback, useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAdapters } from '../context/AdaptersContext';
import { useShowToast, useShowWriteError } from '../context/ToastContext';
import { hasUnsavedChanges } from '../domain/projectDraft';
import { deleteProjectDraft, getProjectDraft, saveProjectDraft } from '../services/draftService';
import { useFlushOnBackground } from './useFlushOnBackground';

const WRITE_DELAY_MS = 400;
// Continuous typing would otherwise postpone the write indefinitely.
const DEBOUNCE_OPTIONS = { maxWait: 2000 };

/** Keeps a stored copy of the open sheet's fields for as long as they have unsaved changes. */
export function useProjectDraft(initialDraft) {
  const adapters = useAdapters();
  const showWriteError = useShowWriteError();
  const [isDirty, setIsDirty] = useState(() => hasUnsavedChanges(initialDraft));
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const isDiscardedRef = useRef(false);

  const writeDraft = useDebouncedCallback(
    (draft) =>
      saveProjectDraft(adapters, draft).then(
        () => setHasWriteFailed(false),
        () => setHasWriteFailed(true),
      ),
    WRITE_DELAY_MS,
    DEBOUNCE_OPTIONS,
  );
  useFlushOnBackground(writeDraft);

  const deleteDraft = useCallback(() => {
    writeDraft.cancel();
    deleteProjectDraft(adapters).catch(showWriteError);
  }, [adapters, showWriteError, writeDraft]);

  const storeFields = useCallback(
    (fields) => {
      // The form can still change during the closing animation.
      if (isDiscardedRef.current) return;
      const draft = { ...initialDraft, fields };
      const isChanged = hasUnsavedChanges(draft);
      setIsDirty(isChanged);
      if (isChanged) writeDraft(draft);
      else deleteDraft();
    },
    [initialDraft, writeDraft, deleteDraft],
  );

  function discardDraft() {
    isDiscardedRef.current = true;
    deleteDraft();
  }

  return { isDirty, hasWriteFailed, storeFields, discardDraft };
}

/** Calls onRestore (a stable function) with the draft that the previous run left, if any. */
export function useProjectDraftRecovery(onRestore) {
  const adapters = useAdapters();
  const showToast = useShowToast();
  useEffect(() => {
    getProjectDraft(adapters).then(
      (draft) => draft && onRestore(draft),
      () => showToast({ tone: 'danger', message: 'Withy could not check for unsaved changes.' }),
    );
  }, [adapters, onRestore, showToast]);
}
