import { useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks for a day (mode 'date') or a time of day (mode 'time'), and calls onConfirm with a Date. */
export function DateTimeDialog({ title, mode, initialValue, onConfirm, onCancel }) {
  const { Picker, hasOwnDialog } = useAdapters().dateInput;
  const [value, setValue] = useState(initialValue);

  if (hasOwnDialog) {
    return <Picker mode={mode} value={value} onChange={onConfirm} onDismiss={onCancel} />;
  }
  return (
    <ConfirmDialog
      icon={mode === 'date' ? 'calendar' : 'clock'}
      title={title}
      confirmLabel="Set"
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      <Picker label={title} mode={mode} value={value} onChange={setValue} />
    </ConfirmDialog>
  );
}
