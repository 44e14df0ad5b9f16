import {expect, type Page} from '@playwright/test';

// The table screen's controls, by their accessible names. While the tap guard is on they are
// disabled, so a plain `click()` waits for it.

export function getTableHeading(page: Page, tableName: string) {
  return page.getByRole('heading', {name: tableName, exact: true});
}

/** A seat's label reads `Ben, 390 chips, Call`. The user's own seat is named `You`. */
export function getSeat(page: Page, playerName: string) {
  return page.getByTestId('felt').getByLabel(new RegExp(`^${playerName}, [\\d,]+ chips?`));
}

/** The cards have labels such as `Ace of hearts`. */
export function getBoardCards(page: Page) {
  return page.getByTestId('board').getByRole('img');
}

export function getMyCards(page: Page) {
  return page.getByTestId('my-cards').getByRole('img');
}

export function getWinningCards(page: Page) {
  return page.getByTestId('felt').getByRole('img', {name: /winning card$/});
}

export function getFoldButton(page: Page) {
  return page.getByRole('button', {name: 'Fold', exact: true});
}

export function getCheckOrCallButton(page: Page) {
  return page.getByRole('button', {name: /^(Check|Call (all-in )?[\d,]+)$/});
}

export function getRaiseButton(page: Page) {
  return page.getByTestId('raise-button');
}

export function getAmountField(page: Page) {
  return page.getByRole('textbox', {name: 'Bet amount'});
}

export async function raiseTo(page: Page, amount: number | string) {
  await getAmountField(page).fill(String(amount));
  await getRaiseButton(page).click();
}

export async function leaveTable(page: Page) {
  await page.getByRole('button', {name: 'Leave table'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Leave', exact: true}).click();
}

export async function expectCardNames(cards: ReturnType<Page['locator']>, names: string[]) {
  await expect
    .poll(() => cards.evaluateAll(elements => elements.map(element => element.ariaLabel)))
    .toEqual(names);
}
