import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { spacing } from '../../styles/metrics';
import { buildTableRow } from '../../styles/sharedStyles';
import { Text } from './Text';

/** Ruled rows of items: [{ label, value, note? }]. */
export function ValueList({ items }) {
  const styles = useStyles();
  return (
    <View>
      {items.map(({ label, value, note }) => (
        <View key={label} accessible style={styles.row}>
          <View style={styles.line}>
            <Text color="textSecondary" style={styles.text}>
              {label}
            </Text>
            <Text preset="bodyStrong" style={styles.text}>
              {value}
            </Text>
          </View>
          {note ? (
            <Text preset="caption" color="textSecondary">
              {note}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    ...buildTableRow(colors),
    gap: spacing.xxs,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  text: { flexShrink: 1 },
}));
