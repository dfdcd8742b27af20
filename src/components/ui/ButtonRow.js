import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';

/** Buttons side by side. They wrap onto their own lines when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
