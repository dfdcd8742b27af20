import { useCallback, useEffect, useState } from 'react';

import { applyDesignChange } from '../domain/design';
import { validateProjectName } from '../domain/project';
import { pickChangedFields } from '../domain/projectDraft';
import { createProject, editProject } from '../services/projectService';
import { useOneTimeProjectMutation } from './queries/useProjectMutation';

function saveProject(adapters, draft) {
  return draft.projectId
    ? editProject(adapters, draft.projectId, pickChangedFields(draft))
    : createProject(adapters, draft.fields);
}

/** Fields, validation and saving of the project form. onChange must be a stable function. */
export function useProjectForm({ draft, onChange, onInvalidName, onSaved }) {
  const [fields, setFields] = useState(draft.fields);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const mutation = useOneTimeProjectMutation(saveProject, { isErrorInline: true });
  const nameError = validateProjectName(fields.name);

  useEffect(() => {
    if (fields !== draft.fields) onChange(fields);
  }, [fields, draft.fields, onChange]);

  const changeFields = useCallback(
    (changes) => setFields((previous) => ({ ...previous, ...changes })),
    [],
  );
  const changeDesign = useCallback(
    (changes) =>
      setFields((previous) => ({
        ...previous,
        design: applyDesignChange(previous.design, changes),
      })),
    [],
  );

  function submitForm() {
    setHasSubmitted(true);
    if (nameError) onInvalidName();
    else mutation.mutate({ ...draft, fields }, { onSuccess: onSaved });
  }

  return {
    fields,
    nameError: hasSubmitted ? nameError : null,
    saveError: mutation.error,
    isSaving: mutation.isPending,
    changeFields,
    changeDesign,
    submitForm,
  };
}
