import {imageRoutes} from '@feltside/contract';
import sharp from 'sharp';

const EXIF_ROTATE_90_CLOCKWISE = 6;

/** A JPEG as a phone stores it: on its side, with a location. Upright, it is red above blue. */
export function createPhonePhoto() {
  return sharp({create: {width: 600, height: 800, channels: 3, background: 'red'}})
    .extend({right: 600, background: 'blue'})
    .withMetadata({orientation: EXIF_ROTATE_90_CLOCKWISE})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '34/1 37/1 15/1'}})
    .jpeg()
    .toBuffer();
}

/** Resolves with the response body: `{id, url}`, or an error's `{code}`. */
export async function uploadImage(server, user, data: Buffer) {
  const body = new FormData();
  body.append('file', new Blob([data], {type: 'image/jpeg'}), 'photo.jpg');
  const response = await fetch(server.url + imageRoutes.upload.path, {
    method: 'POST',
    headers: {authorization: `Bearer ${user.token}`},
    body,
  });
  return response.json();
}
