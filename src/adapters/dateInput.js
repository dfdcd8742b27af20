import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

function Picker({ label, mode, value, onChange, onDismiss }) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

/** Android's picker is a system dialog that reports once; the iOS picker is an inline view. */
export const dateInput = { Picker, hasOwnDialog: Platform.OS === 'android' };
