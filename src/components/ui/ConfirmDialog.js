import { describeWriteError } from '../../domain/descriptions/writeError';
import { Banner } from './Banner';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

/** writeError is shown inside the dialog, because a toast would appear behind it. */
export function ConfirmDialog({
  tone = 'primary',
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  writeError,
  onConfirm,
  onCancel,
  children,
  ...dialogProps
}) {
  // A write in progress cannot be cancelled, and the dialog must stay open to report its result.
  function cancelIfIdle() {
    if (!isBusy) onCancel();
  }

  return (
    <Dialog tone={tone} onClose={cancelIfIdle} {...dialogProps}>
      {children}
      {writeError ? <Banner tone="danger" message={describeWriteError(writeError)} /> : null}
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" isDisabled={isBusy} onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant={tone === 'danger' ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
