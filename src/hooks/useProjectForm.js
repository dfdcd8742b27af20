import { useCallback, useEffect, useRef, useState } from 'react';

import { applyDesignChange } from '../domain/design';
import { validateProjectName } from '../domain/project';
import { createProject, editProject } from '../services/projectService';
import { useProjectMutation } from './queries/useProjectMutation';

function saveProject(adapters, { projectId, fields }) {
  return projectId ? editProject(adapters, projectId, fields) : createProject(adapters, fields);
}

/** Fields, validation and saving of the project form. onChange must be a stable function. */
export function useProjectForm({ draft, onChange, onInvalidName, onSaved }) {
  const [fields, setFields] = useState(draft.fields);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const mutation = useProjectMutation(saveProject, { isErrorInline: true });
  // A second tap can arrive before mutation.isPending has rendered.
  const isSaveStarted = useRef(false);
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
    if (nameError) {
      onInvalidName();
      return;
    }
    if (isSaveStarted.current) return;
    isSaveStarted.current = true;
    mutation.mutate(
      { projectId: draft.projectId, fields },
      {
        onSuccess: onSaved,
        onError: () => {
          isSaveStarted.current = false;
        },
      },
    );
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
