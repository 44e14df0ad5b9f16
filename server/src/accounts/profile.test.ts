import {accountRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {createPhonePhoto, uploadImage} from '../../../test/support/photos';
import {test} from '../../../test/support/serverTest';
import {startHeadsUpHand} from '../../../test/support/tableScenarios';

async function updateProfile(user, changes) {
  const body = {...user.profile, isAdult: true, ...changes};
  return (await user.call(accountRoutes.saveProfile, {body})).profile;
}

test.for([
  ['AR', '011 4321-5678', '+541143215678'],
  ['AR', '011 15 2345-6789', '+5491123456789'],
  ['BR', '(11) 91234-5678', '+5511912345678'],
  ['GB', '07400 123456', '+447400123456'],
  ['US', '212.555.0142', '+12125550142'],
  ['JP', '０９０－１２３４－５６７８', '+819012345678'],
  ['AR', '+34 612 34 56 78', '+34612345678'],
  ['ES', '00 351 912 345 678', '+351912345678'],
  ['ES', '\u202a612 34 56 78\u202c', '+34612345678'],
])('in %s, the phone %s is stored as %s', async ([country, phone, expected], {server}) => {
  const profile = await updateProfile(await server.createUser(), {country, phone});
  expect(profile.phone).toBe(expected);
});

test.for(['李小龙', 'Дмитрий', 'محمد', 'علی\u200cرضا', 'प्रिया', "O'Brien <b>", '🃏 Joker'])(
  'the name %s is stored unchanged',
  async (displayName, {server}) => {
    const profile = await updateProfile(await server.createUser(), {displayName});
    expect(profile.displayName).toBe(displayName);
  },
);

test('stray spaces in a name are removed', async ({server}) => {
  const profile = await updateProfile(await server.createUser(), {displayName: '  Ana   María '});
  expect(profile.displayName).toBe('Ana María');
});

test.for([
  ['phone', '12345', 'phone_invalid'],
  ['phone', 'call me', 'phone_invalid'],
  ['displayName', '   ', 'required'],
  ['displayName', 'a'.repeat(41), 'text_too_long'],
  ['isAdult', false, 'adult_required'],
])('%s %j is refused as %s', async ([path, value, message], {server}) => {
  await expect(updateProfile(await server.createUser(), {[path]: value})).rejects.toMatchObject({
    issues: [{path, message}],
  });
});

test("another user's photo is refused", async ({server}) => {
  const photo = await uploadImage(server, await server.createUser(), await createPhonePhoto());

  const saving = updateProfile(await server.createUser(), {photoId: photo.id});

  await expect(saving).rejects.toMatchObject({code: 'not_found'});
});

test('a new photo reaches the seat during a hand', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const photo = await uploadImage(server, ana, await createPhonePhoto());

  await updateProfile(ana, {photoId: photo.id});

  await ben.player.flushMessages();
  expect(ben.player.views.get(tableId).seats).toContainEqual(
    expect.objectContaining({userId: ana.id, photoUrl: photo.url}),
  );
});
