import type {Page} from '@playwright/test';

/** A point of the map that no control covers at the default viewport size. */
const DRAG_START = {x: 195, y: 480};

export function getMap(page: Page) {
  return page.getByRole('region', {name: 'Map of clubs'});
}

/** A pin by its club's name, or a cluster by a name such as `3 clubs`. */
export function getMarker(page: Page, name: string) {
  return getMap(page).getByRole('button', {name, exact: true});
}

export async function countClubsOnMap(page: Page): Promise<number> {
  const labels = await getMap(page)
    .getByRole('button')
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
  return labels.reduce((sum, label) => sum + Number(/^(\d+) clubs/.exec(label)?.[1] ?? 1), 0);
}

export async function dragMap(page: Page, offset: {x: number; y: number}, {steps = 5} = {}) {
  await page.mouse.move(DRAG_START.x, DRAG_START.y);
  await page.mouse.down();
  await page.mouse.move(DRAG_START.x + offset.x, DRAG_START.y + offset.y, {steps});
  await page.mouse.up();
}
