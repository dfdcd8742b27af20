import { memo } from 'react';

import { createStylesHook } from '../../../context/AppearanceContext';
import { calculateBenchResults } from '../../../domain/benchResults';
import { isKnownDesign, normalizeDesign } from '../../../domain/design';
import { spacing } from '../../../styles/metrics';
import { buildCardSurface } from '../../../styles/sharedStyles';
import { DesignFields } from '../../bench/DesignFields';
import { WarningList } from '../../bench/WarningList';
import { UnknownDesignBanner } from '../UnknownDesignBanner';

export const DesignSection = memo(function DesignSection({ design, onChange }) {
  const styles = useStyles();
  if (!isKnownDesign(design)) {
    return (
      <UnknownDesignBanner
        action={{ label: 'Change the design', onPress: () => onChange(normalizeDesign(design)) }}
      />
    );
  }
  // The warnings follow the inputs, so that a new one does not move the control being pressed.
  return (
    <>
      <DesignFields design={design} onChange={onChange} />
      <WarningList
        design={design}
        warnings={calculateBenchResults(design).warnings}
        onChange={onChange}
        style={styles.warnings}
      />
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  warnings: { ...buildCardSurface(colors), padding: spacing.sm },
}));
