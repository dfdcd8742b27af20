import { Appearance, BackHandler, TextInput } from 'react-native';

/** Supplies the React Native APIs that the app uses and react-native-web lacks. */
export function installReactNativeApis() {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  Appearance.setColorScheme = () => {};
  BackHandler.addEventListener = () => ({ remove() {} });
}
