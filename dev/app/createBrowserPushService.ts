import type {LocalNotice, PushService} from '../../src/platform/types';
import {createTapEmitter} from './createTapEmitter';

/** setTimeout fires immediately when its delay exceeds a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Notices are shown and scheduled by the page, so they require an open tab. */
export function createBrowserPushService(): PushService {
  const isSupported = typeof Notification !== 'undefined';
  const taps = createTapEmitter();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const notifications = new Map<string, Notification>();

  function withdrawNotice(id: string) {
    clearTimeout(timers.get(id));
    timers.delete(id);
    notifications.get(id)?.close();
    notifications.delete(id);
  }

  function displayNotice({id, title, body, link}: LocalNotice) {
    if (!isSupported || Notification.permission !== 'granted') {
      return;
    }
    const notification = new Notification(title, {body, tag: id, icon: '/icon-192.png'});
    notification.onclick = () => {
      window.focus();
      withdrawNotice(id);
      taps.emit(link);
    };
    notifications.set(id, notification);
  }

  return {
    register: async () => isSupported && (await Notification.requestPermission()) === 'granted',
    onMessage: taps.subscribe,
    showLocal(notice) {
      withdrawNotice(notice.id);
      const delayMs = notice.at === undefined ? 0 : notice.at - Date.now();
      if (delayMs <= 0) {
        displayNotice(notice);
      } else if (delayMs <= MAX_TIMEOUT_MS) {
        timers.set(
          notice.id,
          setTimeout(() => displayNotice(notice), delayMs),
        );
      }
      return () => withdrawNotice(notice.id);
    },
  };
}
