import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import paperGrain from '../../../assets/paper-grain.png';
import { createStylesHook } from '../../context/AppearanceContext';
import { spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../../styles/sharedStyles';

/** Owns the background, safe area and keyboard. header and footer stay fixed around children. */
export function Screen({
  header,
  footer,
  isFooterFullWidth = false,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={styles.screen}>
      <Image aria-hidden source={paperGrain} resizeMode="repeat" style={styles.grain} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, safeAreaStyle]}>
          {header}
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[contentColumnStyle, styles.content, !header && styles.topGap]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? (
            <View style={styles.footer}>
              <View style={[contentColumnStyle, isFooterFullWidth && styles.fullWidth]}>
                {footer}
              </View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  grain: { position: 'absolute', width: '100%', height: '100%' },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.xl },
  topGap: { paddingTop: spacing.lg },
  footer: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  fullWidth: { maxWidth: '100%' },
}));
