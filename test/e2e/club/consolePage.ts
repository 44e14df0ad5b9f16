import {expect, type Locator, type Page} from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

/** Screens lower in the stack stay in the document, hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', {name, exact: true}).click();
}

/** Presses a button, then the button of the same name in its confirmation dialog. */
export async function pressAndConfirm(page: Page, name: string) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), name).click();
}

export async function chooseTimeZone(page: Page, city: string) {
  await getButton(page, /^Time zone:/).click();
  await getField(page, 'Search').fill(city);
  await chooseOption(page, new RegExp(`^${city}`));
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts on the Live seating screen. */
export async function assignSeat(page: Page, playerName: string, fields: Record<string, string>) {
  await getButton(page, new RegExp(playerName)).click();
  await fillFields(page, fields);
  await getButton(page, 'Save and notify').click();
}

/** Starts on the Online tables screen. */
export async function openCashTable(page: Page, tableName: string) {
  await getButton(page, 'New table').first().click();
  await fillFields(page, {'Table name': tableName, 'Small blind': '5', 'Big blind': '10'});
  await chooseOption(page, '60 s');
  await getButton(page, 'Open table').click();
}
