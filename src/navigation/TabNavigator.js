import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { wrapInErrorBoundary } from '../components/layout/ErrorBoundary';
import { BenchScreen } from '../screens/BenchScreen';
import { GlossaryScreen } from '../screens/GlossaryScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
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
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Glossary" component={GlossaryScreen} />
    </Tab.Navigator>
  );
}
