import { Platform, View } from 'react-native';

// iOS has no trait for 'tab' or 'tablist': VoiceOver reads the children of a 'tabbar' view as tabs.
// Android throws on that role.
const ROLE_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };

export function TabList(props) {
  return <View {...ROLE_PROPS} {...props} />;
}
