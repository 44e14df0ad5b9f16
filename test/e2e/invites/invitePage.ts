import type {Page} from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, exact: true});
}

export async function enterInvite(page: Page, text: string) {
  await page.getByLabel('Invite code or link').fill(text);
  await getButton(page, 'Open invite').click();
}
