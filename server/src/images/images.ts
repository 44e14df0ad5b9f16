import {and, eq} from 'drizzle-orm';
import sharp from 'sharp';
import {getDate} from '../clock';
import type {Context} from '../context';
import {getOnlyRow, requireRow} from '../database/rows';
import {RequestError} from '../requestError';
import {images} from './schema';

const IMAGE_SIZE_PIXELS = 320;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

/** Applies the EXIF orientation and crops to a square. sharp drops all metadata, GPS included. */
async function normalizeImage(upload: Buffer): Promise<Buffer> {
  const image = sharp(upload, {autoOrient: true});
  const {format} = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new Error(`format ${format} is not one of ${ACCEPTED_FORMATS.join(', ')}`);
  }
  return image.resize(IMAGE_SIZE_PIXELS, IMAGE_SIZE_PIXELS).webp().toBuffer();
}

/** Returns the new image's id. */
export async function storeImage(
  context: Context,
  uploaderId: string,
  upload: Buffer,
): Promise<string> {
  const data = await normalizeImage(upload).catch((error: Error) => {
    throw new RequestError('image_unsupported', `The image cannot be read: ${error.message}`);
  });
  const rows = await context.database
    .insert(images)
    .values({uploaderId, data, createdAt: getDate(context.clock)})
    .returning({id: images.id});
  return getOnlyRow(rows).id;
}

export async function loadImage(context: Context, imageId: string): Promise<Buffer> {
  const rows = await context.database
    .select({data: images.data})
    .from(images)
    .where(eq(images.id, imageId));
  return requireRow(rows, `Image ${imageId}`).data;
}

/** A reference to another user's photo would keep it stored after that account is deleted. */
export async function requireOwnImage(
  context: Context,
  imageId: string,
  userId: string,
): Promise<void> {
  const rows = await context.database
    .select({id: images.id})
    .from(images)
    .where(and(eq(images.id, imageId), eq(images.uploaderId, userId)));
  requireRow(rows, `Image ${imageId} of user ${userId}`);
}
