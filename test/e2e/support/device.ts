import type {Page, WebSocketRoute} from '@playwright/test';

/** Hides or shows the tab. Headless Chromium keeps every page visible by itself. */
export async function setPageVisibility(page: Page, state: 'hidden' | 'visible') {
  await page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Replaces the Notification API. Call it before the page navigates. */
export async function installFakeNotifications(page: Page, permission: 'granted' | 'denied') {
  await page.addInitScript(value => {
    window.shownNotices = new Set();
    window.Notification = class {
      static permission = value;
      static requestPermission = async () => value;
      constructor(title, {body}) {
        window.shownNotices.add(Object.assign(this, {title, body}));
      }
      close() {
        window.shownNotices.delete(this);
      }
    };
  }, permission);
  return {
    listNotices: () =>
      page.evaluate(() => [...window.shownNotices].map(({title, body}) => ({title, body}))),
    tapFirstNotice: () => page.evaluate(() => [...window.shownNotices][0].onclick()),
  };
}

/** Lets a test cut the page's socket and allow it again. Call it before the page navigates. */
export async function interceptSocket(page: Page) {
  let isBlocked = false;
  let openSocket: WebSocketRoute;
  await page.routeWebSocket(/socket\.io/, async socket => {
    if (isBlocked) {
      await socket.close();
    } else {
      openSocket = socket;
      socket.connectToServer();
    }
  });
  return {
    async dropConnection() {
      isBlocked = true;
      await openSocket.close();
    },
    restoreConnection() {
      isBlocked = false;
    },
  };
}

/** Returns a function that counts the different sounds whose playback has started since this call. */
export async function recordStartedSounds(page: Page) {
  const startedSources = await page.evaluateHandle(() => {
    const sources = new Set();
    const {play} = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function recordPlay() {
      await play.call(this);
      sources.add(this.src);
    };
    return sources;
  });
  return () => startedSources.evaluate(sources => sources.size);
}
