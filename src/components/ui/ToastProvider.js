import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useAppearance } from '../../context/AppearanceContext';
import { ToastContext, ToastPositionContext } from '../../context/ToastContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { tones } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { Banner } from './Banner';
import { IconButton } from './IconButton';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;
// Clears the tab bar, and a footer or floating button above it.
const BOTTOM_OFFSET = 148;
const HEADER_CLEARANCE = sizes.touchTarget + spacing.sm;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [isAtTop, setIsAtTop] = useState(false);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastPositionContext value={setIsAtTop}>{children}</ToastPositionContext>
      {toast ? <Toast {...toast} isAtTop={isAtTop} onDismiss={() => setToast(null)} /> : null}
    </ToastContext>
  );
}

function Toast({ message, tone = 'primary', action, isAtTop, onDismiss }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const { foreground, background } = tones[tone];
  const topOffset = isAtTop ? HEADER_CLEARANCE : spacing.xs;
  const position =
    useIsKeyboardVisible() || isAtTop
      ? { top: insets.top + topOffset }
      : { bottom: insets.bottom + BOTTOM_OFFSET };

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={[styles.overlay, position]}>
      <View
        style={[
          styles.toast,
          { backgroundColor: colors[background], borderColor: colors[foreground] },
        ]}
      >
        <View style={styles.banner}>
          <Banner
            isAlert
            tone={tone}
            message={message}
            action={action && { label: action.label, onPress: runAction }}
          />
        </View>
        <IconButton icon="close" label="Dismiss" size={20} color={foreground} onPress={onDismiss} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    borderRadius: radii.md,
    borderWidth: 1,
    boxShadow: `0 4px 16px ${colors.raisedShadow}`,
  },
  banner: { flex: 1, marginRight: -spacing.md },
}));
