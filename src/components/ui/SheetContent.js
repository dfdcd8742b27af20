import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/metrics';
import { Button } from './Button';
import { Divider } from './Divider';
import { ScrollRefContext } from './ExpandableView';
import { LimitedFontScale } from './LimitedFontScale';
import { scrollToFocusedInput } from './scrollIntoView';
import { Text } from './Text';

/**
 * The header and scrolling body of a Sheet. action holds the props of the header's main Button;
 * pinnedContent stays under the header while children scroll.
 */
export function SheetContent({ title, onClose, action, pinnedContent, scrollRef, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-label={title}
      // The escape gesture bubbles through native superviews, so this one must not be flattened.
      collapsable={false}
      onAccessibilityEscape={() => onClose()}
      style={styles.content}
    >
      <LimitedFontScale>
        <View style={styles.header}>
          <Text preset="title" role="heading" style={styles.title}>
            {title}
          </Text>
          <View style={styles.buttons}>
            <Button label="Cancel" variant="plain" onPress={onClose} />
            {action ? <Button {...action} /> : null}
          </View>
        </View>
        {pinnedContent ?? <Divider />}
      </LimitedFontScale>
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={() => scrollToFocusedInput(scrollRef?.current)}
      >
        <View style={[styles.body, { paddingBottom: insets.bottom + spacing.xl }]}>
          <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
        </View>
      </BottomSheetScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  // With flexShrink, Yoga would give the title a basis of 0 and never wrap the buttons.
  title: { flexGrow: 1, maxWidth: '100%' },
  buttons: { flexDirection: 'row' },
  body: { gap: spacing.md, padding: spacing.lg },
});
