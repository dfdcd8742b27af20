import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

function InlinePicker({ label, mode, value, onChange }) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={value}
      display="spinner"
      onValueChange={(_event, date) => onChange(date)}
      style={styles.spinner}
    />
  );
}

/** Opens once per mode. The library's component discards the selection whenever a callback changes. */
function DialogPicker({ mode, value, onChange, onDismiss }) {
  const reportValue = useEffectEvent(onChange);
  const reportDismissal = useEffectEvent(onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => reportValue(date),
      onDismiss: () => reportDismissal(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

// The spinner sets its own width, which is more than a dialog offers on most iPhones.
const styles = StyleSheet.create({ spinner: { alignSelf: 'center', maxWidth: '100%' } });

export const dateInput =
  Platform.OS === 'android'
    ? { Picker: DialogPicker, hasOwnDialog: true }
    : { Picker: InlinePicker, hasOwnDialog: false };
