import {expect, type Locator, type Page} from '@playwright/test';
import {getTableHeading} from './tablePage';

export function getBubbles(page: Page) {
  return page.getByTestId('bubble');
}

/** A bubble's label reads `Main Game, Your turn, stack 395, Ace of hearts, Ace of diamonds`. */
export function getBubble(page: Page, tableName: string) {
  return getBubbles(page).and(page.getByLabel(new RegExp(`^${tableName}, `)));
}

export async function switchToTable(page: Page, tableName: string) {
  await getBubble(page, tableName).click();
  await expect(getTableHeading(page, tableName)).toBeVisible();
}

/** Waits until the bubble has stopped moving, and returns its centre. */
export async function getBubbleCenter(bubble: Locator) {
  await bubble.click({trial: true});
  const {x, y, width, height} = await bubble.boundingBox();
  return {x: Math.round(x + width / 2), y: Math.round(y + height / 2)};
}

export async function dragWithMouse(bubble: Locator, ...path: {x: number; y: number}[]) {
  const {mouse} = bubble.page();
  const start = await getBubbleCenter(bubble);
  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const {x, y} of path) {
    await mouse.move(x, y, {steps: 4});
  }
  await mouse.up();
}

/** The finger lifts while it is still moving, which a browser treats as a fling. */
export async function dragWithTouch(bubble: Locator, target: {x: number; y: number}) {
  const page = bubble.page();
  const devTools = await page.context().newCDPSession(page);
  const start = await getBubbleCenter(bubble);
  const midpoint = {x: (start.x + target.x) / 2, y: (start.y + target.y) / 2};
  for (const event of [
    {type: 'touchStart', touchPoints: [start]},
    {type: 'touchMove', touchPoints: [midpoint]},
    {type: 'touchMove', touchPoints: [target]},
    {type: 'touchEnd', touchPoints: []},
  ]) {
    await devTools.send('Input.dispatchTouchEvent', event);
  }
}
