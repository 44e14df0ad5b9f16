import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {InviteScreen} from '../screens/invites/InviteScreen';
import {TableScreen} from '../screens/table/TableScreen';
import {useSessionStore} from '../store/session';
import type {RootStackParams} from '../types/navigation';
import {lazyScreen} from './lazyScreen';
import {renderScreenBoundary} from './ScreenBoundary';
import {TabNavigator} from './TabNavigator';

// Account
const CreateProfileScreen = lazyScreen(
  async () => (await import('../screens/auth/CreateProfileScreen')).CreateProfileScreen,
);
const EditProfileScreen = lazyScreen(
  async () => (await import('../screens/account/EditProfileScreen')).EditProfileScreen,
);
const DeleteAccountScreen = lazyScreen(
  async () => (await import('../screens/account/DeleteAccountScreen')).DeleteAccountScreen,
);

// Tables
const SessionHandsScreen = lazyScreen(
  async () => (await import('../screens/history/SessionHandsScreen')).SessionHandsScreen,
);

// Invites and notifications
const InviteLinksScreen = lazyScreen(
  async () => (await import('../screens/invites/InviteLinksScreen')).InviteLinksScreen,
);
const NotificationsScreen = lazyScreen(
  async () => (await import('../screens/notifications/NotificationsScreen')).NotificationsScreen,
);
const RequestsScreen = lazyScreen(
  async () => (await import('../screens/requests/RequestsScreen')).RequestsScreen,
);

// Clubs and events
const ClubScreen = lazyScreen(async () => (await import('../screens/clubs/ClubScreen')).ClubScreen);
const EventScreen = lazyScreen(
  async () => (await import('../screens/events/EventScreen')).EventScreen,
);

// Bookings and wallets
const BookingScreen = lazyScreen(
  async () => (await import('../screens/bookings/BookingScreen')).BookingScreen,
);
const WalletScreen = lazyScreen(
  async () => (await import('../screens/wallets/WalletScreen')).WalletScreen,
);

// Console
const CreateClubScreen = lazyScreen(
  async () => (await import('../screens/console/profile/CreateClubScreen')).CreateClubScreen,
);
const ConsoleScreen = lazyScreen(
  async () => (await import('../screens/console/ConsoleScreen')).ConsoleScreen,
);
const ClubProfileScreen = lazyScreen(
  async () => (await import('../screens/console/profile/ClubProfileScreen')).ClubProfileScreen,
);
const MembersScreen = lazyScreen(
  async () => (await import('../screens/console/members/MembersScreen')).MembersScreen,
);
const MemberScreen = lazyScreen(
  async () => (await import('../screens/console/members/MemberScreen')).MemberScreen,
);
const LedgerScreen = lazyScreen(
  async () => (await import('../screens/console/ledger/LedgerScreen')).LedgerScreen,
);
const ClubTablesScreen = lazyScreen(
  async () => (await import('../screens/console/tables/ClubTablesScreen')).ClubTablesScreen,
);
const OpenTableScreen = lazyScreen(
  async () => (await import('../screens/console/tables/OpenTableScreen')).OpenTableScreen,
);
const ClubEventsScreen = lazyScreen(
  async () => (await import('../screens/console/events/ClubEventsScreen')).ClubEventsScreen,
);
const NewEventScreen = lazyScreen(
  async () => (await import('../screens/console/events/NewEventScreen')).NewEventScreen,
);
const ManagedEventScreen = lazyScreen(
  async () => (await import('../screens/console/events/ManagedEventScreen')).ManagedEventScreen,
);
const EditEventScreen = lazyScreen(
  async () => (await import('../screens/console/events/EditEventScreen')).EditEventScreen,
);
const SeatingScreen = lazyScreen(
  async () => (await import('../screens/console/seating/SeatingScreen')).SeatingScreen,
);
const PaymentScreen = lazyScreen(
  async () => (await import('../screens/console/PaymentScreen')).PaymentScreen,
);

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const isSignedIn = useSessionStore(state => state.user !== null);
  const hasProfile = useSessionStore(state => Boolean(state.user?.profile));
  return (
    <Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{headerShown: false}}>
      {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {isSignedIn && !hasProfile && (
        <Stack.Screen name="CreateProfile" component={CreateProfileScreen} />
      )}
      {hasProfile && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />

          {/* Account */}
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />

          {/* Tables. On iOS 26 a missed drag or a page swipe would otherwise go back. */}
          <Stack.Group screenOptions={{fullScreenGestureEnabled: false}}>
            <Stack.Screen name="Table" component={TableScreen} />
            <Stack.Screen name="SessionHands" component={SessionHandsScreen} />
          </Stack.Group>

          {/* Invites and notifications */}
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="InviteLinks" component={InviteLinksScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Requests" component={RequestsScreen} />

          {/* Clubs and events */}
          <Stack.Screen name="Club" component={ClubScreen} />
          <Stack.Screen name="Event" component={EventScreen} />

          {/* Bookings and wallets */}
          <Stack.Screen name="Booking" component={BookingScreen} />
          <Stack.Screen name="Wallet" component={WalletScreen} />

          {/* Console */}
          <Stack.Screen name="CreateClub" component={CreateClubScreen} />
          <Stack.Screen name="Console" component={ConsoleScreen} />
          <Stack.Screen name="ClubProfile" component={ClubProfileScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="Member" component={MemberScreen} />
          <Stack.Screen name="Ledger" component={LedgerScreen} />
          <Stack.Screen name="ClubTables" component={ClubTablesScreen} />
          <Stack.Screen name="OpenTable" component={OpenTableScreen} />
          <Stack.Screen name="ClubEvents" component={ClubEventsScreen} />
          <Stack.Screen name="NewEvent" component={NewEventScreen} />
          <Stack.Screen name="ManagedEvent" component={ManagedEventScreen} />
          <Stack.Screen name="EditEvent" component={EditEventScreen} />
          <Stack.Screen name="DuplicateEvent" component={EditEventScreen} />
          <Stack.Screen name="Seating" component={SeatingScreen} />
          <Stack.Screen name="Payment" component={PaymentScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
