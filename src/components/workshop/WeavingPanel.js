import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// The panel does not scroll, so its text scales less than the text above it.
const MAX_PANEL_FONT_SCALE = 1.3;
const MIN_REGULAR_WINDOW_HEIGHT = 720;
const BUTTON_HEIGHTS = { regular: 100, compact: 72 };

export function useIsPanelCompact() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
}

export function PanelText({ color = 'onPanelSecondary', ...props }) {
  return <Text color={color} maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE} isCentered {...props} />;
}

/** The dark panel of weaving mode. Each action is { icon, label, onPress }; action is the large one. */
export function WeavingPanel({ action, secondaryAction, isActionFilled = true, children }) {
  const styles = useStyles();
  const isCompact = useIsPanelCompact();
  const actionColor = isActionFilled ? 'onPanelAccent' : 'onPanel';
  return (
    <View style={[styles.panel, isCompact && styles.compactPanel]}>
      <View>{children}</View>
      <View style={[styles.buttons, isCompact && styles.compactButtons]}>
        {secondaryAction && (
          <Touchable
            aria-label={secondaryAction.label}
            onPress={() => secondaryAction.onPress()}
            style={[styles.button, styles.secondaryButton]}
          >
            <Icon name={secondaryAction.icon} size={30} color="onPanel" />
          </Touchable>
        )}
        <Touchable
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={[styles.button, styles.primaryButton, isActionFilled && styles.filledButton]}
        >
          <Icon name={action.icon} size={30} color={actionColor} />
          <PanelText preset="title" color={actionColor} style={styles.label}>
            {action.label}
          </PanelText>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.panel,
  },
  compactPanel: { gap: spacing.sm, padding: spacing.md },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: BUTTON_HEIGHTS.regular,
  },
  compactButtons: { minHeight: BUTTON_HEIGHTS.compact },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.panelBorder,
  },
  primaryButton: { flex: 1 },
  secondaryButton: { width: '22%' },
  filledButton: { borderColor: colors.panelAccent, backgroundColor: colors.panelAccent },
  label: { flexShrink: 1 },
}));
