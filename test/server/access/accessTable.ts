import {randomUUID} from 'node:crypto';
import * as contract from '@feltside/contract';
import {createDays} from '../../support/bookingScenarios';

/** An audience names the allowed callers of `createAccessScenario`, by the club's visibility. */
function createAudience(...callerNames: string[]) {
  return {public: callerNames, private: callerNames};
}

const MANAGER = createAudience('manager');
const OWNER = createAudience('owner');
const OWNER_OR_MANAGER = createAudience('owner', 'manager');
const PLAYERS = createAudience('member', 'owner');
export const MEMBERS = createAudience('member', 'owner', 'manager');
const OUTSIDER_NAMES = ['nonMember', 'pendingMember', 'removedMember', 'otherManager'];
const SIGNED_IN = createAudience(...OUTSIDER_NAMES, ...MEMBERS.public);
const EVERYONE = createAudience('stranger', ...SIGNED_IN.public);
const CLUB_VIEWERS = {public: SIGNED_IN.public, private: MEMBERS.private};

const PROFILE = {
  displayName: 'Ana',
  photoId: null,
  phone: '+34 612 345 678',
  country: 'ES',
  language: 'en',
  currency: 'EUR',
  isAdult: true,
};
const CLUB_PROFILE = {
  name: 'River Room',
  logoId: null,
  country: 'ES',
  address: 'Gran Vía 1, Madrid',
  location: {latitude: 40.42, longitude: -3.7},
  phone: '912 345 678',
  hours: {fri: {open: '20:00', close: '04:00'}},
  timeZone: 'Europe/Madrid',
  isPrivate: false,
  currency: 'EUR',
  paymentLink: 'https://pay.example.com/river-room',
};
const EVENT = {
  name: 'Turbo',
  type: 'tournament',
  mode: 'live',
  game: 'holdem',
  buyIn: 2550,
  seatsTotal: 40,
  startingStack: 20_000,
  blindMinutes: 20,
};
const TABLE = {
  name: 'Side Game',
  game: 'holdem',
  smallBlind: 1,
  bigBlind: 2,
  ante: 0,
  maxSeats: 6,
  turnSeconds: 20,
};
const TURN = {handNumber: 1, turnNumber: 1};

const withBody = body => () => ({body});
const withQuery = query => () => ({query});
const withApproval = withBody({decision: 'approved'});
const withUpcoming = withQuery({period: 'upcoming'});
const withTournament = ({tournamentId}) => ({params: {eventId: tournamentId}});

/** Rows of `[route, audience, createInput]`. Path parameters default to the scenario's. */
const ROUTE_ROWS = [
  [contract.configRoutes.get, EVERYONE],

  [
    contract.accountRoutes.sendCode,
    EVERYONE,
    () => ({body: {email: `${randomUUID()}@example.com`}}),
  ],
  [contract.accountRoutes.signIn, EVERYONE, withBody({email: 'ana@example.com', code: '123456'})],
  [contract.accountRoutes.signOut, SIGNED_IN],
  [contract.accountRoutes.getUser, SIGNED_IN],
  [contract.accountRoutes.saveProfile, SIGNED_IN, withBody(PROFILE)],
  [contract.accountRoutes.listSoleManagedClubs, SIGNED_IN],
  [contract.accountRoutes.deleteUser, SIGNED_IN],
  [contract.imageRoutes.upload, SIGNED_IN],

  [contract.notificationRoutes.list, SIGNED_IN],
  [contract.notificationRoutes.getUnread, SIGNED_IN],
  [contract.notificationRoutes.markRead, SIGNED_IN, withBody({firstId: 1, lastId: 1000})],

  [
    contract.clubDirectoryRoutes.getArea,
    SIGNED_IN,
    withQuery({west: -59, south: -35, east: -58, north: -34, search: 'river'}),
  ],
  [
    contract.clubDirectoryRoutes.listNearest,
    SIGNED_IN,
    withQuery({latitude: -34, longitude: -58, search: 'river'}),
  ],
  [contract.clubDirectoryRoutes.get, SIGNED_IN],
  [contract.eventRoutes.list, SIGNED_IN, withQuery({country: 'AR'})],
  [contract.eventRoutes.listByClub, SIGNED_IN],
  [contract.eventRoutes.get, CLUB_VIEWERS],

  [contract.reviewRoutes.list, SIGNED_IN],
  [contract.reviewRoutes.save, PLAYERS, withBody({stars: 4, text: 'Good games'})],
  [contract.reviewRoutes.delete, SIGNED_IN],
  [contract.reviewRoutes.report, SIGNED_IN],

  [
    contract.inviteRoutes.create,
    CLUB_VIEWERS,
    ({params}) => ({body: {type: 'table', id: params.tableId}}),
  ],
  [contract.inviteRoutes.get, EVERYONE],
  [contract.inviteRoutes.revoke, OWNER_OR_MANAGER],
  [contract.inviteRoutes.listByClub, MANAGER],
  [contract.joinRoutes.join, SIGNED_IN, ({params}) => ({body: {inviteCode: params.code}})],
  [
    contract.joinRoutes.resolveRequest,
    MANAGER,
    ({callers}) => ({
      params: {userId: callers.pendingMember.id},
      body: {decision: 'approved', openingChips: 100},
    }),
  ],
  [contract.requestRoutes.getInbox, MANAGER],

  [contract.walletRoutes.list, SIGNED_IN],
  [contract.walletRoutes.listEntries, SIGNED_IN],
  [contract.walletRoutes.requestChips, MEMBERS, withBody({amount: 500})],
  [contract.walletRoutes.resolveChipRequest, MANAGER, withApproval],

  [contract.tableRoutes.list, SIGNED_IN],
  [contract.tableRoutes.listByClub, CLUB_VIEWERS],
  [contract.tableRoutes.get, CLUB_VIEWERS],
  [contract.tableRoutes.open, MANAGER, withBody(TABLE)],
  [contract.tableRoutes.close, MANAGER],
  [contract.handRoutes.listBySession, OWNER],

  [contract.tournamentRoutes.get, CLUB_VIEWERS, withTournament],
  [contract.tournamentRoutes.listEntrants, CLUB_VIEWERS, withTournament],
  [
    contract.tournamentRoutes.register,
    MEMBERS,
    scenario => ({...withTournament(scenario), body: {buyIn: 100}}),
  ],
  [contract.tournamentRoutes.unregister, CLUB_VIEWERS, withTournament],
  [contract.tournamentRoutes.listRegistrations, SIGNED_IN, withUpcoming],

  [contract.bookingRoutes.reserve, CLUB_VIEWERS],
  [contract.bookingRoutes.findByEvent, SIGNED_IN],
  [contract.bookingRoutes.list, SIGNED_IN, withUpcoming],
  [contract.bookingRoutes.get, OWNER],
  [contract.bookingRoutes.startPayment, OWNER],
  [contract.bookingRoutes.cancel, OWNER],
  [contract.bookingRoutes.listByEvent, MANAGER],
  [contract.bookingRoutes.revoke, MANAGER],
  [
    contract.bookingRoutes.assignSeat,
    MANAGER,
    withBody({tableNumber: 1, seatNumber: 1, stack: 500}),
  ],
  [contract.bookingRoutes.clearSeat, MANAGER],
  [contract.bookingRoutes.drawSeats, MANAGER, withBody({seatsPerTable: 9, stack: 500})],
  [contract.paymentRoutes.get, MANAGER],
  [contract.paymentRoutes.resolve, MANAGER, withApproval],
  [contract.paymentRoutes.markRefunded, MANAGER],

  [contract.clubProfileRoutes.get, MANAGER],
  [contract.clubProfileRoutes.save, MANAGER, withBody(CLUB_PROFILE)],
  [contract.clubProfileRoutes.close, MANAGER],
  [contract.clubProfileRoutes.listTimeZones, SIGNED_IN],
  [contract.memberRoutes.list, MANAGER, withQuery({search: 'alex'})],
  [contract.memberRoutes.get, MANAGER],
  [contract.memberRoutes.setRole, MANAGER, withBody({role: 'manager'})],
  [contract.memberRoutes.remove, MANAGER],
  [contract.memberRoutes.leave, SIGNED_IN],
  [
    contract.memberRoutes.adjustWallet,
    MANAGER,
    () => ({body: {kind: 'credit', amount: 100, note: 'Bonus', requestId: randomUUID()}}),
  ],
  [contract.clubLedgerRoutes.getTotals, MANAGER],
  [contract.clubLedgerRoutes.listEntries, MANAGER],
  [contract.eventEditorRoutes.list, MANAGER, withUpcoming],
  [
    contract.eventEditorRoutes.save,
    MANAGER,
    ({server}) => ({body: {...EVENT, days: createDays(server)}}),
  ],
  [contract.eventEditorRoutes.cancel, MANAGER],
];

export const ROUTE_CASES = ROUTE_ROWS.map(([route, audience, createOverrides]) => ({
  name: `${route.method} ${route.path}`,
  route,
  audience,
  createInput(scenario) {
    const overrides = createOverrides?.(scenario);
    return {...overrides, params: {...scenario.params, ...overrides?.params}};
  },
}));

/** Rows of `[type, audience, fields]`. */
const INTENT_ROWS = [
  ['watch', MEMBERS],
  ['unwatch', SIGNED_IN],
  ['sit', MEMBERS, {buyIn: 400, seatIndex: 3, postsBigBlind: true}],
  ['act', OWNER, {...TURN, action: {type: 'raise', to: 20}}],
  ['requestExtraTime', OWNER, TURN],
  ['setPreAction', OWNER, {...TURN, street: 'flop', preAction: {type: 'call', amount: 10}}],
  ['setSitOutNextHand', OWNER, {isEnabled: true}],
  ['setPostBigBlind', OWNER, {isEnabled: false}],
  ['sitIn', OWNER],
  ['rebuy', OWNER, {amount: 400}],
  ['addChips', OWNER, {amount: 100}],
  ['leave', OWNER],
];

export const INTENT_CASES = INTENT_ROWS.map(([type, audience, fields]) => ({
  name: type,
  audience,
  createInput: ({params}) => ({type, tableId: params.tableId, requestId: randomUUID(), ...fields}),
}));
