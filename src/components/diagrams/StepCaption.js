import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';

/**
 * The current caption fills the row. The others follow it, clipped, so that the row keeps the
 * height of the tallest at any text size and the buttons below it do not move.
 */
export function StepCaption({ steps, stepIndex }) {
  return (
    <View style={styles.row}>
      {[steps[stepIndex], ...steps].map(({ caption }, index) => (
        <Text key={index} preset="bodyStrong" aria-hidden={index > 0} style={styles.caption}>
          {caption}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', overflow: 'hidden' },
  caption: { width: '100%', flexShrink: 0 },
});
