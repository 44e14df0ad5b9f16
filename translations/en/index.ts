import account from './account.json';
import auth from './auth.json';
import bookings from './bookings.json';
import bubbles from './bubbles.json';
import clubs from './clubs.json';
import common from './common.json';
import console from './console.json';
import discover from './discover.json';
import errors from './errors.json';
import events from './events.json';
import history from './history.json';
import invites from './invites.json';
import notifications from './notifications.json';
import play from './play.json';
import requests from './requests.json';
import table from './table.json';
import tournaments from './tournaments.json';
import wallets from './wallets.json';

export default {
  account,
  auth,
  bookings,
  bubbles,
  clubs,
  common,
  console,
  discover,
  errors,
  events,
  history,
  invites,
  notifications,
  play,
  requests,
  table,
  tournaments,
  wallets,
};
