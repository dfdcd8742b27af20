import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../styles/metrics';
import { buildControlOutline } from '../../styles/sharedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;
const MAX_LARGE_TEXT_COLUMN_COUNT = 3;
// Under 100, so that rounding or one long label does not wrap the last column.
const SHARED_WIDTH_PERCENT = 96;

export function SegmentedControl({ label, options, selectedId, onSelect }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasTwoColumns = isLargeText && options.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  const hasEqualWidths = hasTwoColumns || !isLargeText;
  const minWidth = `${SHARED_WIDTH_PERCENT / (hasTwoColumns ? 2 : options.length)}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ id, name }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.segment, hasEqualWidths && { minWidth }]}
        >
          <View style={[styles.fill, id === selectedId && styles.selectedFill]}>
            <Text preset="label" color={id === selectedId ? 'onPrimary' : 'textPrimary'} isCentered>
              {name}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { ...buildControlOutline(colors), flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, padding: SEGMENT_INSET },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  selectedFill: { backgroundColor: colors.primary },
}));
