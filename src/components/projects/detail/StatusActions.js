import { useState } from 'react';

import { suggestNextStatus } from '../../../domain/descriptions/project';
import { useProjectMutation } from '../../../hooks/queries/useProjectMutation';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { changeProjectStatus } from '../../../services/projectService';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { MakeAnotherButton } from './MakeAnotherButton';
import { StatusDialog } from './StatusDialog';

/** Calls onChanged(project) once a new status is stored. */
export function StatusActions({ project, onChanged }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isNarrowWindow = useIsNarrowWindow();
  const mutation = useProjectMutation(
    (adapters, status) => changeProjectStatus(adapters, project.id, status),
    { isErrorInline: isDialogOpen },
  );
  const nextStatus = suggestNextStatus(project);

  function closeDialog() {
    setIsDialogOpen(false);
  }

  function openDialog() {
    mutation.reset();
    setIsDialogOpen(true);
  }

  function changeStatus(status) {
    mutation.mutate(status, {
      onSuccess: (changedProject) => {
        closeDialog();
        onChanged(changedProject);
      },
    });
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={isNarrowWindow ? 'Status' : 'Change status'}
          aria-label="Change status"
          variant="secondary"
          onPress={openDialog}
        />
        {nextStatus ? (
          <Button
            label={nextStatus.label}
            // While in progress, the primary action is WeavingCard's "Continue weaving".
            variant={project.status === 'inProgress' ? 'secondary' : 'primary'}
            onPress={() => changeStatus(nextStatus.status)}
          />
        ) : (
          <MakeAnotherButton projectId={project.id} />
        )}
      </ButtonRow>
      {isDialogOpen && (
        <StatusDialog
          project={project}
          writeError={mutation.error}
          onSelect={changeStatus}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
