import { use, useImperativeHandle, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { formatWithUnit } from '../config/numberFormats';
import { InvalidInputContext } from '../context/InvalidInputContext';
import { clampToRange, snapToStep } from '../domain/numbers';
import { useHaptics } from './useHaptics';

// Partial input such as "9 1/" is invalid, so a message waits for a pause in typing.
const MESSAGE_DELAY_MS = 1200;

function interpretText(text, { initialValue, range, format }) {
  const parsedValue = format.parseText(text);
  if (parsedValue === null) {
    const notice = { tone: 'danger', message: format.invalidMessage };
    return { value: initialValue, isInvalid: true, notice };
  }
  const snappedValue = snapToStep(parsedValue, range);
  const value = clampToRange(snappedValue, range);
  if (format.formatValue(value) === format.formatValue(parsedValue)) return { value };

  const isClamped = value !== snappedValue;
  const limitName = value === range.max ? 'most' : 'least';
  const reason = isClamped ? `the ${limitName} allowed` : 'the nearest step';
  const message = `Set to ${formatWithUnit(value, format)}, ${reason}.`;
  return { value, isClamped, notice: { tone: 'info', message } };
}

/**
 * Text entry for a number. Each keystroke is applied at once, because a button pressed while the
 * keyboard is open does not blur the input.
 */
export function useTypedValue({ value, range, format, onChange }) {
  const haptics = useHaptics();
  const invalidInputRef = use(InvalidInputContext);
  const [draft, setDraft] = useState(null);
  const showNoticeAfterDelay = useDebouncedCallback(
    () => setDraft((current) => current && { ...current, isNoticeVisible: true }),
    MESSAGE_DELAY_MS,
  );

  // A change from another control, or of units, discards the text and its message.
  if (draft && (draft.value !== value || draft.format !== format)) setDraft(null);

  function changeText(text) {
    const initialValue = draft?.isEditing ? draft.initialValue : value;
    const result = interpretText(text, { initialValue, range, format });
    setDraft({ ...result, text, format, initialValue, isEditing: true });
    onChange(result.value);
    if (text === '') showNoticeAfterDelay.cancel();
    else showNoticeAfterDelay();
  }

  function endEditing() {
    if (!draft?.isEditing) return;
    if (draft.isClamped) haptics.playFirmTick();
    setDraft({ ...draft, isEditing: false, isNoticeVisible: true });
  }

  const hasInvalidText = draft?.isEditing && draft.isInvalid;
  useImperativeHandle(hasInvalidText ? invalidInputRef : null, () => ({ showError: endEditing }));

  return {
    notice: draft?.isNoticeVisible ? draft.notice : undefined,
    inputProps: {
      value: draft?.isEditing ? draft.text : format.formatValue(value),
      keyboardType: format.keyboardType,
      onChangeText: changeText,
      onBlur: endEditing,
    },
  };
}
