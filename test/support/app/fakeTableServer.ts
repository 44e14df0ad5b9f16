/* eslint-env jest */
import {getUpdate, RuleError} from '@feltside/poker';
import {getSocket} from '../../../src/services/socket';
import {useTablesStore} from '../../../src/store/tables';
import {startTableSync} from '../../../src/store/tableSync';
import type {TableDriver} from '../TableDriver';

const CLUB = {id: 'club', name: 'River Room', logoUrl: null};

beforeEach(() => useTablesStore.setState(useTablesStore.getInitialState()));

/**
 * Connects the app's socket to in-memory tables that run the real rules, as the user `userId`.
 * `drivers` is keyed by table id, which is also the table's name.
 */
export function connectFakeTableServer(drivers: Record<string, TableDriver>, userId: string) {
  const socket = getSocket();
  const emit = (eventName, message?) =>
    socket.listeners(eventName).forEach(listener => listener(message));
  const createSnapshot = tableId => ({
    table: {id: tableId, name: tableId, club: CLUB, eventId: 'event'},
    view: drivers[tableId].getView(userId),
    serverTime: drivers[tableId].now,
  });

  const server = {
    emit,
    /** While true, updates are lost on their way to the app. */
    dropsUpdates: false,

    handleIntent: jest.fn(async intent => {
      try {
        if (intent.type === 'watch') {
          emit('table:snapshot', createSnapshot(intent.tableId));
        } else if (intent.type !== 'unwatch') {
          drivers[intent.tableId].apply({...intent, userId});
        }
        return {error: null};
      } catch (error) {
        return {error: error instanceof RuleError ? error.code : 'internal_error'};
      }
    }),

    connect() {
      socket.connected = true;
      const snapshots = Object.keys(drivers).map(createSnapshot);
      emit('table:seats', {
        snapshots: snapshots.filter(({view}) => view.me),
        serverTime: snapshots[0].serverTime,
      });
    },

    disconnect() {
      socket.connected = false;
      emit('disconnect', 'transport close');
    },
  };

  for (const [tableId, driver] of Object.entries(drivers)) {
    const applyCommand = driver.apply.bind(driver);
    driver.apply = command => {
      const transition = applyCommand(command);
      if (socket.connected && !server.dropsUpdates) {
        emit('table:update', {...getUpdate(transition, userId), tableId, serverTime: driver.now});
      }
      return transition;
    };
  }
  jest
    .spyOn(socket, 'emitWithAck')
    .mockImplementation(async (eventName, intent) =>
      eventName === 'connection:check'
        ? {serverTime: Object.values(drivers)[0].now}
        : server.handleIntent(intent),
    );
  startTableSync();
  server.connect();
  return server;
}
