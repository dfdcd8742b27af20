import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../styles/metrics';
import { Text } from './Text';

const DIGIT_WIDTH = 14;

/** A notebook line: number in the red margin, which fits digitCount digits, then children. */
export function RuledRow({ number, digitCount = 1, isNumberAtTop = false, children }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <Text
        preset="title"
        style={[
          styles.number,
          isNumberAtTop && styles.topNumber,
          { minWidth: digitCount * DIGIT_WIDTH * fontScale },
        ]}
      >
        {number}
      </Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  number: { alignSelf: 'center', textAlign: 'right' },
  topNumber: { alignSelf: 'flex-start', paddingTop: spacing.xs },
  content: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.marginLine,
  },
}));
