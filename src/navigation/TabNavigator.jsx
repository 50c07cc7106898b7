import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useProfile } from '../hooks/account/useProfile';
import { useUnreadCount } from '../hooks/notifications/useUnreadCount';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ReservationsScreen } from '../screens/reservations/list/ReservationsScreen';
import { ResourcesScreen } from '../screens/resources/ResourcesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { user } = useProfile();
  const unreadCount = useUnreadCount();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Resources" component={ResourcesScreen} />
      <Tabs.Screen name="Reservations" component={ReservationsScreen} />
      {user.role === 'admin' && <Tabs.Screen name="Approvals" component={ApprovalsScreen} />}
      <Tabs.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: unreadCount }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
