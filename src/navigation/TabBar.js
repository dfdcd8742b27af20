import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../components/ui/Icon';
import { TabList } from '../components/ui/TabList';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { createStylesHook } from '../context/AppearanceContext';
import { radii, sizes, spacing } from '../styles/metrics';

const TAB_ICONS = { Bench: 'bench', Library: 'library', Projects: 'basket', Glossary: 'glossary' };

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const safeAreaStyle = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  function selectTab(route) {
    // useScrollToTop listens for tabPress.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, safeAreaStyle]}>
      <TabList style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, width > height && styles.landscapeTab]}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={TAB_ICONS[route.name]} color={color} />
              </View>
              <Text preset="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </TabList>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.contentMaxWidth },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  landscapeTab: { flexDirection: 'row', gap: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primarySurface },
}));
