import {getImageUrl, imageRoutes, MAX_IMAGE_BYTES} from '@feltside/contract';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import * as z from 'zod';
import type {Context} from '../context';
import {RATE_LIMITS} from '../http/limits';
import type {Router} from '../http/router';
import {createFieldError, RequestError} from '../requestError';
import {loadImage, storeImage} from './images';

async function readUpload(request: FastifyRequest): Promise<Buffer | undefined> {
  try {
    const file = await request.file();
    return await file?.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new RequestError('image_too_large', `file exceeds ${MAX_IMAGE_BYTES} bytes`);
    }
    throw new RequestError('invalid_input', 'The body must be multipart/form-data with one file');
  }
}

export function registerImageRoutes(app: FastifyInstance, router: Router, context: Context): void {
  router.add(
    imageRoutes.upload,
    async ({user, request}) => {
      const upload = await readUpload(request);
      if (!upload) {
        throw createFieldError('file', 'required');
      }
      const id = await storeImage(context, user.id, upload);
      return {id, url: getImageUrl(id)};
    },
    {rateLimit: RATE_LIMITS.imageUpload},
  );

  // Image elements send no bearer token, so the random id is the only access control.
  app.get<{Params: {imageId: string}}>(
    getImageUrl(':imageId'),
    {schema: {summary: 'Get a photo or logo as WebP', params: z.object({imageId: z.uuid()})}},
    async (request, reply) => {
      const data = await loadImage(context, request.params.imageId);
      return reply
        .type('image/webp')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .send(data);
    },
  );
}
