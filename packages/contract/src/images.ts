import * as z from 'zod';
import {defineRoute} from './route';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export const imageRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/api/images',
    summary: 'Upload a photo or logo as the multipart field "file"',
    access: 'session',
    response: z.object({id: z.uuid(), url: z.string()}),
  }),
};

/** The URL is relative to the server. */
export function getImageUrl(imageId: string): string;
export function getImageUrl(imageId: string | null): string | null;
export function getImageUrl(imageId: string | null): string | null {
  return imageId === null ? null : `/api/images/${imageId}`;
}
