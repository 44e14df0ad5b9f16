import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {MAX_IMAGE_BYTES} from '@feltside/contract';
import fastify, {type FastifyInstance} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type {Settings} from '../settings';
import {handleError} from './errorHandler';
import {MAX_BODY_BYTES} from './limits';
import {createLoggerOptions} from './logging';

function getTileOrigins({MAP_TILE_URL}: Settings): string[] {
  // `{s}` is Leaflet's placeholder for a subdomain.
  return MAP_TILE_URL ? [new URL(MAP_TILE_URL).origin.replace('{s}', '*')] : [];
}

/** Creates the Fastify instance with its plugins and without feature routes. */
export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    logger: createLoggerOptions(settings),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...getTileOrigins(settings)],
        mediaSrc: ['data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // TLS ends at the operator's proxy; a plain-HTTP address must keep working.
        upgradeInsecureRequests: null,
      },
    },
    // Tile servers require a Referer header. The origin alone reveals no invite code.
    referrerPolicy: {policy: 'strict-origin'},
  });
  await app.register(rateLimit, {global: false});
  await app.register(multipart, {limits: {fileSize: MAX_IMAGE_BYTES, files: 1, fields: 0}});
  await app.register(swagger, {
    openapi: {
      info: {title: 'Feltside', version: '1.0.0'},
      components: {securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
