import { useOpenProjectSheet } from '../../context/ProjectSheetContext';
import { DEFAULT_DESIGN } from '../../domain/design';
import { FloatingButton } from '../ui/FloatingButton';
import { Icon } from '../ui/Icon';

export function NewProjectButton() {
  const openProjectSheet = useOpenProjectSheet();
  return (
    <FloatingButton
      label="New project"
      onPress={() => openProjectSheet({ design: DEFAULT_DESIGN })}
    >
      <Icon name="add" size={30} color="onPrimary" />
    </FloatingButton>
  );
}
