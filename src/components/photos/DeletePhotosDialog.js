import { useDeletePhotos } from '../../hooks/queries/usePhotos';
import { ConfirmDialog } from '../ui/ConfirmDialog';

function describeDeletion(photos) {
  if (!photos.every(({ isMissing }) => isMissing)) {
    return {
      title: 'Delete this photo?',
      message: 'The photo and its caption will be removed from Withy. This cannot be undone.',
      confirmLabel: 'Delete',
    };
  }
  const isSingle = photos.length === 1;
  return {
    title: isSingle ? 'Remove the missing photo?' : `Remove ${photos.length} missing photos?`,
    message: `${isSingle ? 'Its caption and date' : 'Their captions and dates'} will be removed too.`,
    confirmLabel: 'Remove',
  };
}

/** photos holds either one photo, or any number whose files are missing. */
export function DeletePhotosDialog({ photos, onClose }) {
  const { mutate: deletePhotos, isPending, error } = useDeletePhotos();
  return (
    <ConfirmDialog
      {...describeDeletion(photos)}
      icon="delete"
      tone="danger"
      isBusy={isPending}
      writeError={error}
      onConfirm={() => deletePhotos(photos, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
