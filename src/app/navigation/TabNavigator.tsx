import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { HomeScreen } from '../../features/home/screens/HomeScreen';
import { PlantsScreen } from '../../features/plants/screens/PlantsScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { StatsScreen } from '../../features/stats/screens/StatsScreen';
import type { TabParamList } from '../../shared/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Plants" component={PlantsScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
