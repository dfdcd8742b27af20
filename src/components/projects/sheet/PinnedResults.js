import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../../../context/AppearanceContext';
import { useSettings } from '../../../context/SettingsContext';
import { calculateBenchResults } from '../../../domain/benchResults';
import { buildCuttingList } from '../../../domain/cuttingList';
import { summarizeWarnings } from '../../../domain/descriptions/warnings';
import { isKnownDesign } from '../../../domain/design';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { spacing } from '../../../styles/metrics';
import { LiveResults } from '../../bench/LiveResults';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { ToneBadge } from '../../ui/ToneBadge';

// In a shorter window, the results and the keyboard together would cover the focused field.
const MIN_WINDOW_HEIGHT_WITH_KEYBOARD = 640;

export const PinnedResults = memo(function PinnedResults({ design, onChange }) {
  const styles = useStyles();
  const { units } = useSettings();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTooShort = isKeyboardVisible && height / fontScale < MIN_WINDOW_HEIGHT_WITH_KEYBOARD;
  if (!isKnownDesign(design)) return <Divider />;

  const results = calculateBenchResults(design);
  return (
    <>
      {/* Stays mounted, because the keyboard may belong to its own dialog. */}
      <LiveResults
        design={design}
        results={results}
        isStripHidden={isTooShort}
        onChange={onChange}
      />
      {isTooShort ? (
        <Divider />
      ) : (
        <View style={styles.summary}>
          <Text preset="captionStrong" color="onPanel">
            {`Whole basket: ${buildCuttingList(design).totalRodCount} rods`}
          </Text>
          <ToneBadge {...summarizeWarnings(results.warnings, design, units)} />
        </View>
      )}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.panelDivider,
    backgroundColor: colors.panelTile,
  },
}));
