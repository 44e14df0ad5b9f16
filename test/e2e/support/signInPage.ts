import {expect} from '@playwright/test';

export async function requestCode(page, server, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  return server.outbox.mails[0].text.match(/\d{6}/)[0];
}

export async function signIn(page, server, email) {
  const code = await requestCode(page, server, email);
  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)} `);
}

export async function submitProfile(page, phone) {
  await page.getByLabel('Display name').fill('Lucía');
  await page.getByRole('button', {name: /^Country/}).click();
  await page.getByLabel('Search', {exact: true}).fill('argen');
  await page.getByRole('radio', {name: 'Argentina'}).click();
  await page.getByLabel('Phone').fill(phone);
  await page.getByRole('checkbox', {name: 'I am 18 or over'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
}
