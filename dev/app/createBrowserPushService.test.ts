import {createBrowserPushService} from './createBrowserPushService';

jest.useFakeTimers();

const notice = {id: 'turn-1', title: 'Your turn', body: 'Main table', link: '/tables/1'};
const visibleNotifications = new Set();

class FakeNotification {
  static permission;
  static requestPermission = async () => FakeNotification.permission;

  constructor(title, {body}) {
    Object.assign(this, {title, body});
    visibleNotifications.add(this);
  }

  close() {
    visibleNotifications.delete(this);
  }
}

let push;

beforeEach(() => {
  visibleNotifications.clear();
  FakeNotification.permission = 'granted';
  Object.assign(window, {Notification: FakeNotification, focus: jest.fn()});
  push = createBrowserPushService();
});

afterEach(() => jest.clearAllTimers());

test('displays a notice immediately', () => {
  push.showLocal(notice);

  expect([...visibleNotifications]).toMatchObject([{title: 'Your turn', body: 'Main table'}]);
});

test('displays a scheduled notice at its time', () => {
  push.showLocal({...notice, at: Date.now() + 60_000});

  jest.advanceTimersByTime(59_999);
  expect(visibleNotifications.size).toBe(0);
  jest.advanceTimersByTime(1);
  expect(visibleNotifications.size).toBe(1);
});

test('withdraws a displayed notice', () => {
  const withdrawNotice = push.showLocal(notice);
  withdrawNotice();

  expect(visibleNotifications.size).toBe(0);
});

test('withdraws a scheduled notice', () => {
  const withdrawNotice = push.showLocal({...notice, at: Date.now() + 60_000});
  withdrawNotice();
  jest.runAllTimers();

  expect(visibleNotifications.size).toBe(0);
});

test('delivers the link of a clicked notice', () => {
  const listener = jest.fn();
  push.onMessage(listener);
  push.showLocal(notice);

  const [notification] = visibleNotifications;
  notification.onclick();

  expect(listener).toHaveBeenCalledWith({link: '/tables/1'});
});

test('displays nothing when the permission is denied', async () => {
  FakeNotification.permission = 'denied';

  expect(await push.register()).toBe(false);
  push.showLocal(notice);
  expect(visibleNotifications.size).toBe(0);
});

test('register resolves to false in a browser without the Notification API', async () => {
  delete window.Notification;

  expect(await createBrowserPushService().register()).toBe(false);
});
