import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useOpenProjectSheet } from '../../context/ProjectSheetContext';
import { DEFAULT_DESIGN } from '../../domain/design';
import { radii, spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../layout/Screen';
import { IconButton } from '../ui/IconButton';

const BUTTON_SIZE = 58;

/** The bottom padding that keeps a list's last row clear of the button. */
export const NEW_PROJECT_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

export function NewProjectButton() {
  const styles = useStyles();
  const openProjectSheet = useOpenProjectSheet();
  return (
    <View style={[contentColumnStyle, styles.overlay]}>
      <IconButton
        icon="add"
        label="New project"
        color="onPrimary"
        size={30}
        onPress={() => openProjectSheet({ design: DEFAULT_DESIGN })}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    position: 'absolute',
    bottom: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.raisedShadow}`,
  },
}));
