import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
