import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useProjectDraft } from '../../../hooks/useProjectDraft';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Sheet } from '../../ui/Sheet';
import { ProjectForm } from './ProjectForm';

const NOTES_SHEET_HEIGHT = 372;

/** Calls onSaved(projectId) after the sheet has closed. */
export function ProjectSheet({ controller, draft, onSaved }) {
  const { isDirty, hasWriteFailed, storeFields, discardDraft } = useProjectDraft(draft);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  const openDiscardDialog = useCallback(() => {
    Keyboard.dismiss();
    setIsDiscardDialogOpen(true);
  }, []);

  function closeSheet(afterClose) {
    setIsDiscardDialogOpen(false);
    discardDraft();
    controller.close(afterClose);
  }

  return (
    <Sheet
      controller={controller}
      height={draft.isNotesOnly ? NOTES_SHEET_HEIGHT : undefined}
      onCloseRequest={isDirty ? openDiscardDialog : undefined}
    >
      <ProjectForm
        draft={draft}
        hasDraftWriteFailed={hasWriteFailed}
        onChange={storeFields}
        onSaved={(project) => closeSheet(() => onSaved(project.id))}
        onCancel={isDirty ? openDiscardDialog : closeSheet}
      />
      {isDiscardDialogOpen && (
        <ConfirmDialog
          icon="edit"
          tone="danger"
          title="Discard your changes?"
          message={
            draft.projectId
              ? 'The basket will stay as it was last saved.'
              : 'This basket has not been saved yet.'
          }
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={closeSheet}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </Sheet>
  );
}
