import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { JSX } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { FloorEditor } from '../editors/FloorEditor';
import { ProjectEditor } from '../editors/ProjectEditor';
import { RoomEditor } from '../editors/RoomEditor';
import { BreakerEditor } from '../editors/breaker/BreakerEditor';
import { CircuitEditor } from '../editors/circuit/CircuitEditor';
import { PanelEditor } from '../editors/panel/PanelEditor';
import { DeviceEditor } from '../editors/wiredItem/DeviceEditor';
import { JunctionBoxEditor } from '../editors/wiredItem/JunctionBoxEditor';
import { EntityListScreen } from '../screens/EntityListScreen';
import { FindingsScreen } from '../screens/FindingsScreen';
import { FloorOrderScreen } from '../screens/FloorOrderScreen';
import { ProjectContentsScreen } from '../screens/ProjectContentsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { BreakerListScreen } from '../screens/breakerList/BreakerListScreen';
import { FindCircuitsScreen } from '../screens/findCircuits/FindCircuitsScreen';
import { PanelDetailScreen } from '../screens/panelDetail/PanelDetailScreen';
import { ProjectHomeScreen } from '../screens/projectHome/ProjectHomeScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { ScheduleImportScreen } from '../screens/scheduleImport/ScheduleImportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { ItemTraceScreen } from '../screens/trace/ItemTraceScreen';
import { TroubleshootSessionScreen } from '../screens/troubleshoot/TroubleshootSessionScreen';
import { TroubleshootStartScreen } from '../screens/troubleshoot/TroubleshootStartScreen';
import { colors } from '../theme/colors';
import { PauseWhileCovered } from './PauseWhileCovered';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
  },
};

export function RootNavigator(): JSX.Element {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenLayout={({ children }) => <PauseWhileCovered>{children}</PauseWhileCovered>}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ProjectEditor" component={ProjectEditor} />
        <Stack.Screen name="ScheduleImport" component={ScheduleImportScreen} />
        <Stack.Screen name="ProjectHome" component={ProjectHomeScreen} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="ProjectContents" component={ProjectContentsScreen} />
        <Stack.Screen name="EntityList" component={EntityListScreen} />
        <Stack.Screen name="FloorOrder" component={FloorOrderScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Findings" component={FindingsScreen} />
        <Stack.Screen name="ItemTrace" component={ItemTraceScreen} />
        <Stack.Screen name="FloorEditor" component={FloorEditor} />
        <Stack.Screen name="RoomEditor" component={RoomEditor} />
        <Stack.Screen name="DeviceEditor" component={DeviceEditor} />
        <Stack.Screen name="JunctionBoxEditor" component={JunctionBoxEditor} />
        <Stack.Screen name="CircuitEditor" component={CircuitEditor} />
        <Stack.Screen name="PanelEditor" component={PanelEditor} />
        <Stack.Screen name="BreakerEditor" component={BreakerEditor} />
        <Stack.Screen
          name="PanelDetail"
          component={PanelDetailScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="BreakerList" component={BreakerListScreen} />
        <Stack.Screen name="TroubleshootStart" component={TroubleshootStartScreen} />
        <Stack.Screen name="TroubleshootSession" component={TroubleshootSessionScreen} />
        <Stack.Screen name="FindCircuits" component={FindCircuitsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
