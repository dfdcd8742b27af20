import { useNavigation } from '@react-navigation/native';

import { useShowToast } from '../../../context/ToastContext';
import { useOneTimeProjectMutation } from '../../../hooks/queries/useProjectMutation';
import { duplicateProject } from '../../../services/projectService';
import { Button } from '../../ui/Button';

export function MakeAnotherButton({ projectId, variant }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const mutation = useOneTimeProjectMutation(duplicateProject);

  function openCopy(copy) {
    navigation.replace('ProjectDetail', { projectId: copy.id });
    showToast({ message: 'Here is a new basket with the same design.' });
  }

  return (
    <Button
      label="Make another"
      icon="copy"
      variant={variant}
      isBusy={mutation.isPending}
      onPress={() => mutation.mutate(projectId, { onSuccess: openCopy })}
    />
  );
}
