import {AppState} from 'react-native';
import {createFakePlatform} from '../../test/support/app/fakePlatform';
import {connectFakeTableServer} from '../../test/support/app/fakeTableServer';
import {TableDriver} from '../../test/support/TableDriver';
import {configureServices} from '../hooks/useStartup';
import {getSocket} from '../services/socket';
import {sendIntent} from '../services/tableSocket';
import {sendBettingIntent} from './tableBetting';
import {getLiveTable, getServerTime, updateLiveTable, useTablesStore} from './tables';
import {watchTable} from './tableSync';

jest.useFakeTimers();

function connectTwoTables(userId = 'p0') {
  const drivers = {main: TableDriver.deal([400, 400]), side: TableDriver.deal([400, 400])};
  configureServices(createFakePlatform());
  return {...drivers, server: connectFakeTableServer(drivers, userId)};
}

test("an update replaces its own table's entry and no other", () => {
  const {main} = connectTwoTables();
  const sideEntry = getLiveTable('side');

  main.play(30);

  expect(getLiveTable('main').view).toEqual(main.getView('p0'));
  expect(getLiveTable('side')).toBe(sideEntry);
});

test('a missed update is repaired with a snapshot', () => {
  const {main, server} = connectTwoTables();
  server.dropsUpdates = true;
  main.play(30);
  server.dropsUpdates = false;

  main.play('call');

  expect(getLiveTable('main')).toMatchObject({view: main.getView('p0'), isStale: false});
});

test('a seat that was freed during a disconnect is removed on reconnecting', () => {
  const {side, server} = connectTwoTables();
  server.disconnect();
  side.apply({type: 'leave', userId: 'p0'});

  server.connect();

  expect(Object.keys(useTablesStore.getState().tables)).toEqual(['main']);
});

test('a watched table gets a new snapshot on reconnecting', () => {
  const {main, server} = connectTwoTables('watcher');
  const stopWatching = watchTable('main');
  server.disconnect();
  main.play(30);

  server.connect();

  expect(getLiveTable('main').view).toEqual(main.getView('watcher'));
  stopWatching();
});

test('a table without a seat leaves the store when its last watcher stops', () => {
  connectTwoTables('watcher');
  const [stopFirst, stopSecond] = [watchTable('main'), watchTable('main')];

  stopFirst();
  expect(getLiveTable('main')).toBeDefined();
  stopSecond();
  expect(getLiveTable('main')).toBeUndefined();
});

test('returning to the foreground asks for the seats again', () => {
  connectTwoTables();
  const emit = jest.spyOn(getSocket(), 'emit').mockReturnThis();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  onAppStateChange('active');

  expect(emit).toHaveBeenCalledWith('table:sync', expect.any(Function));
});

test("server time comes from the server's messages, not from the device", () => {
  const {main} = connectTwoTables();

  jest.advanceTimersByTime(3000);

  expect(getServerTime()).toBe(main.now + 3000);
});

test('a typed amount outlasts a reconnect', () => {
  const {server} = connectTwoTables();
  updateLiveTable('main', {typedAmount: '75'});

  server.disconnect();
  server.connect();

  expect(getLiveTable('main').typedAmount).toBe('75');
});

test('a typed amount ends with its turn', () => {
  const {main} = connectTwoTables();
  updateLiveTable('main', {typedAmount: '75'});

  main.play('call');

  expect(getLiveTable('main').typedAmount).toBeNull();
});

test('an action is dropped while another is pending', async () => {
  const {server} = connectTwoTables();
  const intent = {
    type: 'act',
    tableId: 'main',
    handNumber: 1,
    turnNumber: 1,
    action: {type: 'call'},
  };

  await Promise.all([sendBettingIntent(intent), sendBettingIntent({...intent})]);

  expect(server.handleIntent).toHaveBeenCalledTimes(1);
});

describe('a purchase', () => {
  const intent = {type: 'addChips', tableId: 'main', amount: 100, requestId: 'request-1'};

  test('is resent with the same request id when its reply is lost', async () => {
    const {server} = connectTwoTables();
    server.handleIntent.mockRejectedValueOnce(new Error('operation has timed out'));

    await sendIntent(intent);

    expect(server.handleIntent.mock.calls).toEqual([[intent], [intent]]);
  });

  test('is not resent after a refusal', async () => {
    const {server} = connectTwoTables();
    server.handleIntent.mockResolvedValueOnce({error: 'insufficient_chips'});

    await expect(sendIntent(intent)).rejects.toMatchObject({code: 'insufficient_chips'});
    expect(server.handleIntent).toHaveBeenCalledTimes(1);
  });

  test('is not queued while disconnected', async () => {
    const {server} = connectTwoTables();
    server.disconnect();

    await expect(sendIntent(intent)).rejects.toMatchObject({code: 'network'});
    expect(server.handleIntent).not.toHaveBeenCalled();
  });
});

test('a delayed message does not leave the clock behind', async () => {
  const {main, server} = connectTwoTables();
  const {info, view} = getLiveTable('main');

  server.emit('table:snapshot', {table: info, view, serverTime: main.now - 3000});
  await jest.advanceTimersByTimeAsync(0);

  expect(getServerTime()).toBe(main.now);
});
