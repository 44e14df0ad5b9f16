import type {UserNotification} from './notifications';
import type {TableClientEvents, TableServerEvents} from './tableMessages';

/** Names of REST resources. The app's query keys start with one of these. */
export type ResourceName =
  | 'bookings'
  | 'clubs'
  | 'console'
  | 'events'
  | 'invites'
  | 'notifications'
  | 'requests'
  | 'tables'
  | 'tournaments'
  | 'user'
  | 'wallets';

export interface ServerToClientEvents extends TableServerEvents {
  /** Cached copies of the resource are stale. */
  'resource:changed': (resource: ResourceName) => void;
  'notification:created': (notification: UserNotification) => void;
}

export interface ClientToServerEvents extends TableClientEvents {
  /** Acknowledged immediately, so that a client can check its connection and its clock. */
  'connection:check': (acknowledge: (reply: {serverTime: number}) => void) => void;
}
