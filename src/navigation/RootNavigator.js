import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { wrapInErrorBoundary } from '../components/layout/ErrorBoundary';
import { PhotoRecovery } from '../components/photos/PhotoRecovery';
import { ProjectSheetProvider } from '../components/projects/sheet/ProjectSheetProvider';
import { SheetProvider } from '../components/ui/SheetProvider';
import { useAppearance } from '../context/AppearanceContext';
import { CuttingListScreen } from '../screens/CuttingListScreen';
import { LibraryDetailScreen } from '../screens/LibraryDetailScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import { ProjectDetailScreen } from '../screens/ProjectDetailScreen';
import { SoakPlanScreen } from '../screens/SoakPlanScreen';
import { TermDetailScreen } from '../screens/TermDetailScreen';
import { WeavingScreen } from '../screens/WeavingScreen';
import { navigationThemes } from './navigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const { scheme } = useAppearance();
  return (
    <NavigationContainer theme={navigationThemes[scheme]}>
      <SheetProvider>
        <ProjectSheetProvider>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={wrapInErrorBoundary}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Preferences" component={PreferencesScreen} />
            <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
            {/* The iOS back swipe would compete with swiping between photos. */}
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="CuttingList" component={CuttingListScreen} />
            <Stack.Screen name="LibraryDetail" component={LibraryDetailScreen} />
            <Stack.Screen name="TermDetail" component={TermDetailScreen} />
            <Stack.Screen name="SoakPlan" component={SoakPlanScreen} />
            <Stack.Screen name="Weaving" component={WeavingScreen} />
          </Stack.Navigator>
        </ProjectSheetProvider>
      </SheetProvider>
      <PhotoRecovery />
    </NavigationContainer>
  );
}
