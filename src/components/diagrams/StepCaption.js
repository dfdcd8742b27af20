import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';

/** Lays every caption out in one place, so that the height is the tallest's at any text size. */
export function StepCaption({ steps, stepIndex }) {
  return (
    <View style={styles.stack}>
      {steps.map(({ caption }, index) => (
        <Text
          key={index}
          preset="bodyStrong"
          aria-hidden={index !== stepIndex}
          style={[styles.caption, index !== stepIndex && styles.hidden]}
        >
          {caption}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  caption: { width: '100%', marginRight: '-100%' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
