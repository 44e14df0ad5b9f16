import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createLiveTable} from '../../../test/support/app/liveTable';
import {renderScreen} from '../../../test/support/app/renderScreen';
import {TableDriver} from '../../../test/support/TableDriver';
import {updatePreferences} from '../../store/preferences';
import {setLiveTable, updateLiveTable, useTablesStore} from '../../store/tables';
import {TurnAlerts} from './TurnAlerts';

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  updatePreferences({soundsEnabled: true});
  useTablesStore.setState(useTablesStore.getInitialState());
});

function renderAlerts() {
  const withdrawNotice = jest.fn();
  const push = {register: jest.fn(async () => true), showLocal: jest.fn(() => withdrawNotice)};
  return {...renderScreen(TurnAlerts, {platform: {push}}).platform, withdrawNotice};
}

/** Starts a turn of 20 seconds. */
function startTurn() {
  const driver = TableDriver.deal([400, 400]);
  jest.setSystemTime(driver.now);
  act(() => setLiveTable(createLiveTable(driver)));
  return driver;
}

function advanceSeconds(seconds) {
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

test('a turn gives one sound and one haptic at once', () => {
  const {sounds, haptics} = renderAlerts();
  startTurn();

  expect(sounds.play.mock.calls).toEqual([['turn']]);
  expect(haptics.trigger.mock.calls).toEqual([['impact']]);
});

test('a warning follows with five seconds left', () => {
  const {sounds, haptics} = renderAlerts();
  startTurn();
  advanceSeconds(14);
  expect(sounds.play).toHaveBeenCalledTimes(1);

  advanceSeconds(1);

  expect(sounds.play).toHaveBeenLastCalledWith('turnWarning');
  expect(haptics.trigger).toHaveBeenLastCalledWith('warning');
});

test('a turn that has been played gets no warning', () => {
  const {sounds} = renderAlerts();
  const driver = startTurn();

  driver.play('call');
  act(() => setLiveTable(createLiveTable(driver)));
  advanceSeconds(20);

  expect(sounds.play).not.toHaveBeenCalledWith('turnWarning');
});

test('a reconnect does not repeat the alert', () => {
  const {sounds} = renderAlerts();
  const driver = startTurn();

  act(() => updateLiveTable('Main', {isStale: true}));
  act(() => setLiveTable(createLiveTable(driver)));

  expect(sounds.play).toHaveBeenCalledTimes(1);
});

test('with sounds off only the haptic remains', () => {
  updatePreferences({soundsEnabled: false});
  const {sounds, haptics} = renderAlerts();
  startTurn();

  expect(sounds.play).not.toHaveBeenCalled();
  expect(haptics.trigger).toHaveBeenCalled();
});

test('a turn in the foreground shows no notice', () => {
  const {push} = renderAlerts();
  startTurn();

  expect(push.showLocal).not.toHaveBeenCalled();
});

test('a background notice is withdrawn at the deadline, even without word from the server', () => {
  AppState.currentState = 'background';
  const {push, withdrawNotice} = renderAlerts();
  startTurn();
  expect(push.showLocal).toHaveBeenCalledWith(expect.objectContaining({link: '/tables/Main'}));

  advanceSeconds(20);

  expect(withdrawNotice).toHaveBeenCalledTimes(1);
});

test("a background notice expires with the turn's remaining time", () => {
  AppState.currentState = 'background';
  const {push} = renderAlerts();

  startTurn();

  expect(push.showLocal).toHaveBeenCalledWith(expect.objectContaining({timeoutMs: 20_000}));
});

test('permission to notify is requested only once the user has a seat', () => {
  const {push} = renderAlerts();
  expect(push.register).not.toHaveBeenCalled();

  startTurn();

  expect(push.register).toHaveBeenCalledTimes(1);
});
