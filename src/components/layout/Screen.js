import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useState } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import paperGrain from '../../../assets/paper-grain.png';
import { createStylesHook } from '../../context/AppearanceContext';
import { spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../../styles/sharedStyles';

/** Tells a Screen's header whether the content has scrolled beneath it. */
export const IsScrolledContext = createContext(false);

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
  const [isScrolled, setIsScrolled] = useState(false);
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
          <IsScrolledContext value={isScrolled}>{header}</IsScrolledContext>
          {isScrolled && <View style={styles.headerRule} />}
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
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
  // The negative margin cancels the rule's height, so that the content does not move.
  headerRule: { height: 1, marginTop: -1, backgroundColor: colors.divider },
  content: { gap: spacing.md, paddingBottom: spacing.xl },
  topGap: { paddingTop: spacing.lg },
  footer: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  fullWidth: { maxWidth: '100%' },
}));
