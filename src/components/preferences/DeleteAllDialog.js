import { useState } from 'react';

import { useDeleteAllData } from '../../hooks/queries/useDeleteAllData';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { TextField } from '../ui/TextField';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDialog({ onDeleted, onCancel }) {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const deletion = useDeleteAllData();
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;

  function deleteIfConfirmed() {
    setHasSubmitted(true);
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: onDeleted });
  }

  return (
    <ConfirmDialog
      icon="delete"
      tone="danger"
      title="Delete all data?"
      message="This deletes every project, photo and favourite, and resets the Bench and your settings. It cannot be undone."
      confirmLabel="Delete all"
      isBusy={deletion.isPending}
      onConfirm={deleteIfConfirmed}
      onCancel={onCancel}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        error={hasSubmitted && !isConfirmed ? `Type the word ${CONFIRMATION_WORD} first.` : null}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {deletion.isError && (
        <Banner
          tone="danger"
          message="Not everything could be deleted. Check that the phone has some free space, and try again."
        />
      )}
    </ConfirmDialog>
  );
}
