import {MAX_IMAGE_BYTES} from '@feltside/contract';
import {createPhonePhoto} from '../../support/photos';
import {startHeadsUpHand} from '../../support/tableScenarios';
import {expect, test} from '../support/fixtures';

async function choosePhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Add a photo'}).click();
  await (await fileChooser).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
}

test("a new name and photo reach the player's seat", async ({server, openApp}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const page = await openApp({user: ben, path: '/profile/edit'});
  await page.getByLabel('Display name').fill('李小龙');
  await choosePhoto(page, await createPhonePhoto());
  await expect(page.getByRole('button', {name: 'Change photo'})).toBeVisible();

  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText('李小龙')).toBeVisible();
  await expect
    .poll(() => ana.player.views.get(tableId).seats.find(seat => seat?.userId === ben.id))
    .toMatchObject({name: '李小龙', photoUrl: expect.stringContaining('/api/images/')});
});

test('a photo over 10 MB is refused with the reason', async ({server, openApp}) => {
  const page = await openApp({user: await server.createUser(), path: '/profile/edit'});

  await choosePhoto(page, Buffer.alloc(2 * MAX_IMAGE_BYTES));

  await expect(page.getByText('That photo is over 10 MB')).toBeVisible();
});

test('a file that is not a photo is refused with the reason', async ({server, openApp}) => {
  const page = await openApp({user: await server.createUser(), path: '/profile/edit'});

  await choosePhoto(page, Buffer.from('%PDF-1.7'));

  await expect(page.getByText('Choose a JPEG, PNG or WebP photo')).toBeVisible();
});

test('Back asks before discarding an edit', async ({server, openApp}) => {
  const page = await openApp({user: await server.createUser(), path: '/profile/edit'});
  await page.getByLabel('Display name').fill('Alexandra');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: 'Keep editing'}).click();

  await expect(page.getByLabel('Display name')).toHaveValue('Alexandra');
});

test("a server error is shown in the user's language", async ({server, openApp}) => {
  const page = await openApp({
    user: await server.createUser({language: 'es'}),
    path: '/profile/edit',
  });
  await page.getByLabel('Teléfono').fill('12345');

  await page.getByRole('button', {name: 'Guardar'}).click();

  await expect(page.getByText('Escribe el número completo')).toBeVisible();
});
