import {startHeadsUpHand} from '../../support/tableScenarios';
import {dragWithMouse, dragWithTouch, getBubble, getBubbleCenter} from '../support/bubbles';
import {expect, test as baseTest} from '../support/fixtures';
import {getTableHeading} from '../support/tablePage';

const TARGET = {x: 120, y: 520};

const test = baseTest.extend({
  bubble: async ({server, openApp}, provide) => {
    const {ben} = await startHeadsUpHand(server);
    const page = await openApp({user: ben, path: '/play', hasTouch: true});
    await provide(getBubble(page, 'Main Game'));
  },
});

test('a bubble stays where a finger drops it, and then opens with a tap', async ({bubble}) => {
  await dragWithTouch(bubble, TARGET);
  await expect.poll(() => getBubbleCenter(bubble)).toEqual(TARGET);

  await bubble.tap();

  await expect(getTableHeading(bubble.page(), 'Main Game')).toBeVisible();
});

test('a touch drag is not a tap', async ({bubble}) => {
  await dragWithTouch(bubble, TARGET);

  await expect.poll(() => getBubbleCenter(bubble)).toEqual(TARGET);
  await expect(bubble.page()).toHaveURL('/play');
});

test('a swipe with two fingers is not a tap', async ({bubble}) => {
  const page = bubble.page();
  const devTools = await page.context().newCDPSession(page);
  const {x, y} = await getBubbleCenter(bubble);
  const listTouchPoints = (offsetY: number) =>
    [-10, 10].map((offsetX, id) => ({id, x: x + offsetX, y: y + offsetY}));

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: listTouchPoints(0),
  });
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: listTouchPoints(120),
  });
  await devTools.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});

  expect(await getBubbleCenter(bubble)).toEqual({x, y});
  await expect(page).toHaveURL('/play');
});

test('a mouse drag that ends where it began is not a tap', async ({bubble}) => {
  const start = await getBubbleCenter(bubble);

  await dragWithMouse(bubble, TARGET, start);

  await expect.poll(() => getBubbleCenter(bubble)).toEqual(start);
  await expect(bubble.page()).toHaveURL('/play');
});

test('a drag of one quick move ends under the pointer', async ({bubble}) => {
  const {mouse} = bubble.page();
  const start = await getBubbleCenter(bubble);
  await mouse.move(start.x, start.y);

  await mouse.down();
  await mouse.move(TARGET.x, TARGET.y);
  await mouse.up();

  await expect.poll(() => getBubbleCenter(bubble)).toEqual(TARGET);
});

test('a dropped bubble is in the same position after a restart', async ({bubble}) => {
  await dragWithMouse(bubble, TARGET);
  await expect.poll(() => getBubbleCenter(bubble)).toEqual(TARGET);

  await bubble.page().reload();

  await expect.poll(() => getBubbleCenter(bubble)).toEqual(TARGET);
});

test('a bubble dragged to the corner stays whole on a screen that shrinks', async ({bubble}) => {
  await dragWithMouse(bubble, {x: 389, y: 843});
  await expect.poll(() => getBubbleCenter(bubble)).toEqual({x: 346, y: 792});

  await bubble.page().setViewportSize({width: 360, height: 640});

  await expect(bubble).toBeInViewport({ratio: 1});
});

test('Tidy bubbles returns a bubble to its default position', async ({bubble}) => {
  const start = await getBubbleCenter(bubble);
  await dragWithMouse(bubble, TARGET);

  await bubble.page().getByRole('button', {name: 'Tidy bubbles'}).click();

  await expect.poll(() => getBubbleCenter(bubble)).toEqual(start);
});
