import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { wrapInErrorBoundary } from '../components/layout/ErrorBoundary';
import { BenchScreen } from '../screens/BenchScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={wrapInErrorBoundary}
    >
      <Tab.Screen name="Bench" component={BenchScreen} />
    </Tab.Navigator>
  );
}
