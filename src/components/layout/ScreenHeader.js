import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { contentColumnStyle } from './Screen';

/** Header of a pushed screen: Back, the title, and children as trailing actions. */
export function ScreenHeader({ title, children }) {
  const navigation = useNavigation();
  return (
    <View style={[contentColumnStyle, styles.header]}>
      <IconButton icon="back" label="Back" size={28} onPress={navigation.goBack} />
      <Text
        preset="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
