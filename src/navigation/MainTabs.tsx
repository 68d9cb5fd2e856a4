import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HomeScreen } from '../screens/Home/HomeScreen';
import type { TabParams } from './routes';
import { wrapInErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={wrapInErrorBoundary}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen
        name="Templates"
        getComponent={() => require('../screens/Templates/TemplatesScreen').TemplatesScreen}
      />
      <Tabs.Screen name="Log" getComponent={() => require('../screens/Log/LogScreen').LogScreen} />
      <Tabs.Screen
        name="Settings"
        getComponent={() => require('../screens/Settings/SettingsScreen').SettingsScreen}
      />
    </Tabs.Navigator>
  );
}
