import {MAX_IMAGE_BYTES} from '@feltside/contract';
import sharp from 'sharp';
import {expect} from 'vitest';
import {createPhonePhoto, uploadImage} from '../../../test/support/photos';
import {test} from '../../../test/support/serverTest';

async function uploadAsNewUser(server, data) {
  return uploadImage(server, await server.createUser(), data);
}

async function uploadAndDownload(server, data) {
  const {url} = await uploadAsNewUser(server, data);
  const response = await fetch(server.url + url);
  return sharp(await response.arrayBuffer());
}

/** Decoders ignore the bytes after a JPEG's end marker. */
async function createPaddedPhoto(byteCount) {
  return Buffer.concat([await createPhonePhoto()], byteCount);
}

test('a photo is turned upright', async ({server}) => {
  const image = await uploadAndDownload(server, await createPhonePhoto());

  const topRightPixel = {left: 300, top: 10, width: 1, height: 1};
  const [red, , blue] = await image.extract(topRightPixel).raw().toBuffer();

  expect(red).toBeGreaterThan(blue);
});

test('a photo is resized', async ({server}) => {
  const image = await uploadAndDownload(server, await createPhonePhoto());
  expect(await image.metadata()).toMatchObject({width: 320, height: 320});
});

test('location data is removed', async ({server}) => {
  const photo = await createPhonePhoto();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const image = await uploadAndDownload(server, photo);

  expect((await image.metadata()).exif).toBeUndefined();
});

test.for(['png', 'webp'])('a %s image is accepted', async (format, {server}) => {
  const data = await sharp(await createPhonePhoto())
    .toFormat(format)
    .toBuffer();
  expect(await uploadAsNewUser(server, data)).toHaveProperty('id');
});

test('a photo of exactly 10 MB is accepted', async ({server}) => {
  const photo = await createPaddedPhoto(MAX_IMAGE_BYTES);
  expect(await uploadAsNewUser(server, photo)).toHaveProperty('id');
});

test('a photo over 10 MB is refused as too large', async ({server}) => {
  const photo = await createPaddedPhoto(MAX_IMAGE_BYTES + 1);
  expect(await uploadAsNewUser(server, photo)).toMatchObject({code: 'image_too_large'});
});

test.for([
  ['an empty file', ''],
  ['a PDF', '%PDF-1.7'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused as unsupported', async ([, content], {server}) => {
  const reply = await uploadAsNewUser(server, Buffer.from(content));
  expect(reply).toMatchObject({code: 'image_unsupported'});
});

test('a truncated photo is refused as unsupported', async ({server}) => {
  const photo = await createPhonePhoto();
  const reply = await uploadAsNewUser(server, photo.subarray(0, photo.length / 2));
  expect(reply).toMatchObject({code: 'image_unsupported'});
});
