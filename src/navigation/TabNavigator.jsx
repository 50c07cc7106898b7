import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useUnreadCount } from '../hooks/useUnreadCount';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const unreadCount = useUnreadCount();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: unreadCount }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
