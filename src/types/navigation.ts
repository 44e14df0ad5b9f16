import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParams = {
  Discover: undefined;
  Play: undefined;
  Bookings: undefined;
  Wallets: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  // Account
  SignIn: undefined;
  CreateProfile: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;

  // Tables
  Table: {tableId: string};
  SessionHands: {sessionId: string};

  // Invites and notifications
  Invite: {code: string};
  InviteLinks: {clubId: string};
  Notifications: undefined;
  Requests: {clubId: string};

  // Clubs and events
  Club: {clubId: string};
  Event: {eventId: string};

  // Bookings and wallets
  Booking: {bookingId: string};
  Wallet: {clubId: string};

  // Console
  CreateClub: undefined;
  Console: {clubId: string};
  ClubProfile: {clubId: string};
  Members: {clubId: string};
  Member: {clubId: string; userId: string};
  Ledger: {clubId: string};
  ClubTables: {clubId: string};
  OpenTable: {clubId: string};
  ClubEvents: {clubId: string};
  NewEvent: {clubId: string};
  ManagedEvent: {eventId: string};
  EditEvent: {eventId: string};
  DuplicateEvent: {eventId: string};
  Seating: {eventId: string};
  Payment: {paymentId: string};
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
