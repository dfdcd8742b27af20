import { useNavigation } from '@react-navigation/native';
import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../../styles/sharedStyles';
import { IconButton } from '../ui/IconButton';
import { LimitedFontScale } from '../ui/LimitedFontScale';
import { Text } from '../ui/Text';
import { IsScrolledContext } from './Screen';

/**
 * Header of a pushed screen: Back, the title, and children as trailing actions. scrolledTitle
 * replaces title once the content has scrolled.
 */
export const ScreenHeader = memo(function ScreenHeader({
  title,
  scrolledTitle = title,
  titleLineCount = 2,
  isFullWidth = false,
  children,
}) {
  const navigation = useNavigation();
  const isScrolled = use(IsScrolledContext);
  return (
    <View style={[contentColumnStyle, styles.header, isFullWidth && styles.fullWidth]}>
      <IconButton icon="back" label="Back" size={28} onPress={navigation.goBack} />
      <LimitedFontScale>
        <Text preset="title" role="heading" numberOfLines={titleLineCount} style={styles.title}>
          {isScrolled ? scrolledTitle : title}
        </Text>
        {children}
      </LimitedFontScale>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  fullWidth: { maxWidth: '100%' },
  title: { flex: 1 },
});
