import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useProfile } from '../hooks/useProfile';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { CalendarFeedScreen } from '../screens/settings/CalendarFeedScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function StackNavigator() {
  const { user } = useProfile();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {user.mustChangePassword ? (
        <Stack.Screen name="FirstPassword" component={ChangePasswordScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Thread" component={ThreadScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
