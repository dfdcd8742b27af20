import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

const INITIAL_DATE = new Date(2027, 0, 9, 10, 0);
const PICKED_DATE = new Date(2027, 0, 15, 10, 0);

/** Like the Android modules: open() on a visible dialog resets it, and its promise never settles. */
function createDialogModule(confirmAction) {
  let dialog = null;
  async function closeDialog(action) {
    const closedDialog = dialog;
    dialog = null;
    closedDialog?.resolve({ action, timestamp: closedDialog.timestamp });
  }
  return {
    open: ({ value }) =>
      new Promise((resolve) => {
        dialog = { resolve, ...dialog, timestamp: value };
      }),
    dismiss: () => closeDialog('dismissedAction'),
    selectDate: (date) => Object.assign(dialog, { timestamp: date.getTime() }),
    confirmSelection: () => closeDialog(confirmAction),
  };
}

const dateDialog = createDialogModule('dateSetAction');
const timeDialog = createDialogModule('timeSetAction');
// The library reads its native modules on import.
Object.assign(NativeModules, {
  RNCDatePicker: dateDialog,
  RNCTimePicker: timeDialog,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
const { Picker } = require('../../src/adapters/dateInput').dateInput;

function createPicker(props) {
  return (
    <Picker
      label="Day"
      mode="date"
      value={INITIAL_DATE}
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

if (Platform.OS === 'android') {
  it('keeps the selection through a re-render, and reports it to the latest onChange', async () => {
    const onChange = jest.fn();
    render(createPicker());

    dateDialog.selectDate(PICKED_DATE);
    screen.rerender(createPicker({ value: new Date(2027, 0, 9, 10, 1), onChange }));
    await act(dateDialog.confirmSelection);

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('opens the time dialog when mode changes after a date is confirmed', async () => {
    const onChange = jest.fn();
    render(createPicker());
    await act(dateDialog.confirmSelection);

    screen.rerender(createPicker({ mode: 'time', onChange }));
    await act(timeDialog.confirmSelection);

    expect(onChange.mock.calls).toEqual([[INITIAL_DATE]]);
  });

  it('calls onDismiss when the dialog is cancelled', async () => {
    const onDismiss = jest.fn();
    render(createPicker({ onDismiss }));

    await act(dateDialog.dismiss);

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
} else {
  it('reports each value of the spinner as a Date', () => {
    const onChange = jest.fn();
    render(createPicker({ onChange }));

    fireEvent(screen.getByLabelText('Day'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE.getTime() },
    });

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });
}
