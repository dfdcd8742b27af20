import { useRef } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../context/AppearanceContext';
import { MAX_FONT_SCALE } from '../../hooks/useFontScale';
import { radii, sizes, spacing } from '../../styles/metrics';
import { buildCardSurface } from '../../styles/sharedStyles';
import { IconDisc } from './IconDisc';
import { MaxFontScaleContext } from './LimitedFontScale';
import { scrollToFocusedInput } from './scrollIntoView';
import { Text } from './Text';

/** A centred modal, open while mounted. onClose handles Android back and the VoiceOver escape. */
export function Dialog({ icon, tone, title, message, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={() => scrollToFocusedInput(scrollRef.current)}
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.scrollContent}
        >
          <View
            // The escape gesture bubbles through native superviews, so this one must not be flattened.
            collapsable={false}
            onAccessibilityEscape={() => onClose()}
            style={styles.dialog}
          >
            {/* A dialog scrolls, so it does not inherit the limit of the bar that opened it. */}
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              <View style={styles.header}>
                {icon ? <IconDisc icon={icon} tone={tone} /> : null}
                <Text preset="title" role="heading" isCentered style={styles.text}>
                  {title}
                </Text>
                {message ? (
                  <Text color="textSecondary" isCentered style={styles.text}>
                    {message}
                  </Text>
                ) : null}
              </View>
              {children}
            </MaxFontScaleContext>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    ...buildCardSurface(colors),
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radii.xl,
  },
  header: { alignItems: 'center', gap: spacing.sm },
  text: { alignSelf: 'stretch' },
}));
