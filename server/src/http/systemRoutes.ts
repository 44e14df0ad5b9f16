import {configRoutes} from '@feltside/contract';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {isDatabaseReachable} from '../database/connection';
import type {Router} from './router';

export function registerSystemRoutes(app: FastifyInstance, router: Router, context: Context): void {
  const {settings, database} = context;
  const probeOptions = {logLevel: 'warn', schema: {hide: true}} as const;

  app.get('/health', probeOptions, async () => ({status: 'ok'}));

  app.get('/ready', probeOptions, async (_request, reply) =>
    (await isDatabaseReachable(database))
      ? {status: 'ok'}
      : reply.code(503).send({status: 'database_unavailable'}),
  );

  app.get('/api/openapi.json', {schema: {hide: true}}, async () => app.swagger());

  router.add(configRoutes.get, async () => ({
    publicUrl: settings.PUBLIC_URL,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    appStoreUrl: settings.APP_STORE_URL,
    playStoreUrl: settings.PLAY_STORE_URL,
    mapTileUrl: settings.MAP_TILE_URL,
    mapTileAttribution: settings.MAP_TILE_ATTRIBUTION,
  }));
}
