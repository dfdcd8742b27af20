import { StyleSheet, View } from 'react-native';

import { palettes } from '../src/styles/colors';

const FRAME_STYLE = { width: 390, height: 844, maxHeight: '96vh', border: 0, borderRadius: 28 };

export function isDesktopWindow() {
  return window.matchMedia('(min-width: 600px) and (pointer: fine)').matches;
}

/** An iframe, so that window dimensions and modals are also phone-sized. */
export function PhoneFrame() {
  return (
    <View style={styles.page}>
      <iframe title="Withy" src={window.location.href} style={FRAME_STYLE} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.light.controlBorder,
  },
});
