import {expect} from '../support/fixtures';

export function readLocalStorage(page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The query cache is written up to a second after a change. */
export async function waitUntilPersisted(page, text: string) {
  await expect.poll(() => readLocalStorage(page)).toContain(text);
}

export async function waitForServiceWorker(page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
