import { View } from 'react-native';

function Picker({ mode, onChange }) {
  return <View testID={`${mode}-picker`} onChange={onChange} />;
}

export const fakeDateInput = { Picker, hasOwnDialog: false };
