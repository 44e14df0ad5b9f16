import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {v4 as createUuid} from 'uuid';
import type {LocalNotice, PushService} from '../../src/platform/types';
import {createTapEmitter} from './createTapEmitter';

const ANDROID_CHANNEL = {
  id: 'play',
  name: 'Turns and tournaments',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function deliverNotice({id, title, body, link, at, timeoutMs}: LocalNotice) {
  const settings = await notifee.getNotificationSettings();
  if (!isAuthorized(settings)) {
    return;
  }
  await notifee.createChannel(ANDROID_CHANNEL);
  const notification: Notification = {
    id,
    title,
    body,
    data: {link, deliveryId: createUuid()},
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_launcher_foreground',
      pressAction: {id: 'default'},
      timeoutAfter: timeoutMs,
    },
    ios: {sound: 'default'},
  };
  if (at === undefined || at <= Date.now()) {
    await notifee.displayNotification(notification);
    return;
  }
  // Android silently drops an exact alarm that lacks the alarm permission.
  const alarmType =
    settings.android.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: at,
    alarmManager: {type: alarmType},
  });
}

/** Call it while the entry module loads: Notifee requires its background handler by then. */
export function createNotifeePushService(): PushService {
  const taps = createTapEmitter();
  let lastTappedDeliveryId: unknown;
  let operationQueue = Promise.resolve();

  // Operations run in order, so that a withdrawal cannot overtake the notice that it withdraws.
  function enqueueOperation(operation: () => Promise<void>) {
    operationQueue = operationQueue.then(operation).catch(console.warn);
  }

  // A cold start can report one tap twice: as an event and as the initial notification.
  function handleTap(notification: Notification | undefined) {
    const {link, deliveryId} = notification?.data ?? {};
    if (typeof link === 'string' && deliveryId !== lastTappedDeliveryId) {
      lastTappedDeliveryId = deliveryId;
      taps.emit(link);
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee.getInitialNotification().then(initial => handleTap(initial?.notification));

  return {
    register: async () => isAuthorized(await notifee.requestPermission()),
    onMessage: taps.subscribe,
    showLocal(notice) {
      enqueueOperation(() => deliverNotice(notice));
      return () => enqueueOperation(() => notifee.cancelNotification(notice.id));
    },
  };
}
