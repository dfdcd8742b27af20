import { useState } from 'react';

import { NUMBER_FORMATS } from '../../config/numberFormats';
import { useSettings } from '../../context/SettingsContext';
import { validateActual } from '../../domain/actuals';
import { useProjectMutation } from '../../hooks/queries/useProjectMutation';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { saveActuals } from '../../services/workshopService';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { TextField } from '../ui/TextField';

function listFields(units) {
  return [
    { name: 'sidingHeightMm', label: `Siding height (${units})`, format: NUMBER_FORMATS[units] },
    { name: 'sidingRodCount', label: 'Siding rods used', format: NUMBER_FORMATS.count },
    { name: 'workHours', label: 'Hours of work', format: NUMBER_FORMATS.hours },
  ];
}

/** An unedited field keeps storedValue, because its displayed text is rounded. */
function readField({ name, format }, editedText, storedValue = null) {
  if (editedText === undefined) {
    return { text: storedValue ? format.formatValue(storedValue) : '', value: storedValue };
  }
  if (editedText.trim() === '') return { text: editedText, value: null };

  const value = format.parseText(editedText);
  const error = value === null ? format.invalidMessage : validateActual(name, value);
  return { text: editedText, value, error };
}

export function ActualsDialog({ project, onClose }) {
  const { units } = useSettings();
  const isNarrowWindow = useIsNarrowWindow();
  const [editedTexts, setEditedTexts] = useState({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const mutation = useProjectMutation(
    (adapters, actuals) => saveActuals(adapters, project.id, actuals),
    { isErrorInline: true },
  );
  const fields = listFields(units).map((field) => ({
    ...field,
    ...readField(field, editedTexts[field.name], project.actuals?.[field.name]),
  }));

  function submitActuals() {
    setHasSubmitted(true);
    if (fields.some(({ error }) => error)) return;
    const actuals = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
    mutation.mutate(actuals, { onSuccess: onClose });
  }

  return (
    <ConfirmDialog
      icon={isNarrowWindow ? null : 'measure'}
      title="How did it come out?"
      message="Measure the siding alone, between the upsett and the top wale. Leave out anything you do not know."
      confirmLabel="Save"
      isBusy={mutation.isPending}
      writeError={mutation.error}
      onConfirm={submitActuals}
      onCancel={onClose}
    >
      {fields.map(({ name, label, format, text, error }) => (
        <TextField
          key={name}
          label={label}
          value={text}
          error={hasSubmitted ? error : null}
          keyboardType={format.keyboardType}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(newText) => setEditedTexts((texts) => ({ ...texts, [name]: newText }))}
        />
      ))}
    </ConfirmDialog>
  );
}
