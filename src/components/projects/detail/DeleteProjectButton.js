import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useShowToast } from '../../../context/ToastContext';
import { useProjectMutation } from '../../../hooks/queries/useProjectMutation';
import { deleteProject } from '../../../services/projectService';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

export function DeleteProjectButton({ project }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label="Delete project"
        icon="delete"
        variant="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteProjectDialog project={project} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

function DeleteProjectDialog({ project, onClose }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const mutation = useProjectMutation(deleteProject, { isErrorInline: true });

  function leaveScreen() {
    onClose();
    navigation.goBack();
    showToast({ message: 'Project deleted' });
  }

  return (
    <ConfirmDialog
      icon="delete"
      tone="danger"
      title="Delete this project?"
      message={`“${project.name}” goes for good, with its notes and photos.`}
      confirmLabel="Delete"
      isBusy={mutation.isPending}
      writeError={mutation.error}
      onConfirm={() => mutation.mutate(project.id, { onSuccess: leaveScreen })}
      onCancel={onClose}
    />
  );
}
