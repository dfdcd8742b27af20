import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { clampToRange } from '../../domain/numbers';
import { useFontScale } from '../../hooks/useFontScale';
import { sizes, spacing } from '../../styles/metrics';
import { buildCardSurface } from '../../styles/sharedStyles';
import { IconDisc } from '../ui/IconDisc';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SHEET_HEIGHT = 280;
// Only the text grows with fontScale; the padding does not.
const HEIGHT_SCALE_RANGE = { min: 1, max: 1.4 };
const SOURCE_OPTIONS = [
  { source: 'camera', label: 'Camera', hint: 'Take a photo now' },
  { source: 'gallery', label: 'Gallery', hint: 'Pick one or several' },
];

/** Calls onSelect(source) only after closing: a picker launched during a dismissal can fail. */
export function PhotoSourceSheet({ controller, onSelect }) {
  const styles = useStyles();
  const heightScale = clampToRange(useFontScale(), HEIGHT_SCALE_RANGE);
  return (
    <Sheet controller={controller} height={SHEET_HEIGHT * heightScale}>
      <SheetContent title="Add photo" onClose={controller.close}>
        {SOURCE_OPTIONS.map(({ source, label, hint }) => (
          <Touchable
            key={source}
            aria-label={label}
            accessibilityHint={hint}
            onPress={() => controller.close(() => onSelect(source))}
            style={styles.option}
          >
            <IconDisc icon={source} size={sizes.touchTarget} />
            <View style={styles.labels}>
              <Text preset="heading">{label}</Text>
              <Text color="textSecondary">{hint}</Text>
            </View>
          </Touchable>
        ))}
      </SheetContent>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    ...buildCardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  labels: { flex: 1 },
}));
