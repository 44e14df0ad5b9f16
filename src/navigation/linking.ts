import {APP_PATHS} from '@feltside/contract';
import type {LinkingOptions} from '@react-navigation/native';
import type {RootStackParams} from '../types/navigation';

export const LINK_CONFIG: LinkingOptions<RootStackParams>['config'] = {
  // Puts the tabs under every linked screen, so that Back leads into the app.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Discover: APP_PATHS.discover,
        Play: '/play',
        Bookings: '/bookings',
        Wallets: '/wallets',
        Profile: '/profile',
      },
    },

    // Account
    SignIn: '/sign-in',
    CreateProfile: '/welcome',
    EditProfile: '/profile/edit',
    DeleteAccount: '/profile/delete',

    // Tables
    Table: APP_PATHS.table,
    SessionHands: '/sessions/:sessionId',

    // Invites and notifications
    Invite: APP_PATHS.invite,
    InviteLinks: '/clubs/:clubId/invites',
    Notifications: '/notifications',
    Requests: APP_PATHS.requests,

    // Clubs and events
    Club: APP_PATHS.club,
    Event: APP_PATHS.event,

    // Bookings and wallets
    Booking: APP_PATHS.booking,
    Wallet: APP_PATHS.wallet,

    // Console
    CreateClub: '/new-club',
    Console: APP_PATHS.console,
    ClubProfile: '/clubs/:clubId/console/profile',
    Members: '/clubs/:clubId/console/members',
    Member: '/clubs/:clubId/console/members/:userId',
    Ledger: '/clubs/:clubId/console/ledger',
    ClubTables: '/clubs/:clubId/console/tables',
    OpenTable: '/clubs/:clubId/console/tables/new',
    ClubEvents: '/clubs/:clubId/console/events',
    NewEvent: '/clubs/:clubId/console/events/new',
    ManagedEvent: '/events/:eventId/manage',
    EditEvent: '/events/:eventId/edit',
    DuplicateEvent: '/events/:eventId/duplicate',
    Seating: '/events/:eventId/seating',
    Payment: APP_PATHS.payment,
  },
};
