import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {createNotifeePushService} from './createNotifeePushService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.useFakeTimers();

const notice = {id: 'turn-1', title: 'Your turn', body: 'Main table', link: '/tables/1'};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function setSystemSettings(authorizationStatus, alarm = AndroidNotificationSetting.ENABLED) {
  const settings = {authorizationStatus, android: {alarm}};
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

async function showNotice(push) {
  push.showLocal(notice);
  await flushPromises();
  return notifee.displayNotification.mock.lastCall?.[0];
}

function emitEvent(subscriptionName, type, notification) {
  const [handleEvent] = notifee[subscriptionName].mock.lastCall;
  return handleEvent({type, detail: {notification}});
}

function recordTaps(push) {
  const links = [];
  push.onMessage(({link}) => links.push(link));
  return links;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  setSystemSettings(AuthorizationStatus.AUTHORIZED);
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
])('register resolves the status %s to %s', async (status, expectedResult) => {
  setSystemSettings(AuthorizationStatus[status]);

  expect(await createNotifeePushService().register()).toBe(expectedResult);
});

test('displays a notice immediately', async () => {
  const notification = await showNotice(createNotifeePushService());

  expect(notification).toMatchObject({id: 'turn-1', title: 'Your turn', body: 'Main table'});
});

test('has Android withdraw a notice after its timeoutMs', async () => {
  createNotifeePushService().showLocal({...notice, timeoutMs: 20_000});
  await flushPromises();

  expect(notifee.displayNotification.mock.lastCall[0].android.timeoutAfter).toBe(20_000);
});

test('displays nothing when the permission is denied', async () => {
  setSystemSettings(AuthorizationStatus.DENIED);

  await showNotice(createNotifeePushService());

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, schedules a notice as %s', async (alarmSetting, expectedAlarmType) => {
  setSystemSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting[alarmSetting]);
  const at = Date.now() + 60_000;

  createNotifeePushService().showLocal({...notice, at});
  await flushPromises();

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger).toMatchObject({
    timestamp: at,
    alarmManager: {type: AlarmType[expectedAlarmType]},
  });
});

test('an immediate withdrawal runs after the notice is displayed', async () => {
  const withdrawNotice = createNotifeePushService().showLocal(notice);
  withdrawNotice();
  await flushPromises();

  expect(notifee.cancelNotification).toHaveBeenCalledWith('turn-1');
  expect(notifee.cancelNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.displayNotification.mock.invocationCallOrder[0],
  );
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a tap from %s', async source => {
  const push = createNotifeePushService();
  const links = recordTaps(push);

  await emitEvent(source, EventType.PRESS, await showNotice(push));

  expect(links).toEqual(['/tables/1']);
});

test('ignores a dismissal', async () => {
  const push = createNotifeePushService();
  const links = recordTaps(push);

  await emitEvent('onBackgroundEvent', EventType.DISMISSED, await showNotice(push));

  expect(links).toEqual([]);
});

test('delivers taps on successive notices that share an id', async () => {
  const push = createNotifeePushService();
  const links = recordTaps(push);

  await emitEvent('onBackgroundEvent', EventType.PRESS, await showNotice(push));
  await emitEvent('onBackgroundEvent', EventType.PRESS, await showNotice(push));

  expect(links).toHaveLength(2);
});

describe('a tap that cold-starts the app', () => {
  let notification;

  beforeEach(async () => {
    notification = await showNotice(createNotifeePushService());
    notifee.getInitialNotification.mockResolvedValue({notification});
  });

  test('reaches only the first listener that subscribes later', async () => {
    const push = createNotifeePushService();
    await flushPromises();

    expect(recordTaps(push)).toEqual(['/tables/1']);
    expect(recordTaps(push)).toEqual([]);
  });

  test('is delivered once when it also arrives as an event', async () => {
    const links = recordTaps(createNotifeePushService());

    await emitEvent('onForegroundEvent', EventType.PRESS, notification);
    await flushPromises();

    expect(links).toEqual(['/tables/1']);
  });
});
