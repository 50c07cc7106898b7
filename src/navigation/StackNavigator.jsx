import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useProfile } from '../hooks/account/useProfile';
import { AffectedReservationsScreen } from '../screens/blackouts/AffectedReservationsScreen';
import { BlackoutFormScreen } from '../screens/blackouts/BlackoutFormScreen';
import { BlackoutsScreen } from '../screens/blackouts/BlackoutsScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { ReservationDetailScreen } from '../screens/reservations/detail/ReservationDetailScreen';
import { ReservationFormScreen } from '../screens/reservations/form/ReservationFormScreen';
import { MyReservationsScreen } from '../screens/reservations/list/MyReservationsScreen';
import { SeriesScreen } from '../screens/reservations/series/SeriesScreen';
import { ResourceDetailScreen } from '../screens/resources/detail/ResourceDetailScreen';
import { FindResourceScreen } from '../screens/resources/find/FindResourceScreen';
import { CalendarFeedScreen } from '../screens/settings/CalendarFeedScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { WaitlistScreen } from '../screens/waitlist/WaitlistScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// A link to another form opens above the current one, instead of changing its parameters.
const getFormId = ({ params }) => JSON.stringify(params ?? {});

export function StackNavigator() {
  const { user } = useProfile();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {user.mustChangePassword ? (
        <Stack.Screen name="FirstPassword" component={ChangePasswordScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ResourceDetail" component={ResourceDetailScreen} />
          <Stack.Screen name="FindResource" component={FindResourceScreen} />
          <Stack.Screen name="Blackouts" component={BlackoutsScreen} />
          <Stack.Screen name="BlackoutForm" component={BlackoutFormScreen} />
          <Stack.Screen name="AffectedReservations" component={AffectedReservationsScreen} />
          <Stack.Screen name="MyReservations" component={MyReservationsScreen} />
          <Stack.Screen name="Series" component={SeriesScreen} />
          <Stack.Screen
            name="ReservationForm"
            component={ReservationFormScreen}
            getId={getFormId}
          />
          <Stack.Screen name="Waitlist" component={WaitlistScreen} />
          <Stack.Screen name="ReservationDetail" component={ReservationDetailScreen} />
          <Stack.Screen name="Thread" component={ThreadScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
