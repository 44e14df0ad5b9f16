import * as z from 'zod';
import {defineRoute} from './route';

const publicConfigSchema = z.object({
  publicUrl: z.string(),
  termsUrl: z.string().optional(),
  privacyUrl: z.string().optional(),
  appStoreUrl: z.string().optional(),
  playStoreUrl: z.string().optional(),
  mapTileUrl: z.string().optional(),
  mapTileAttribution: z.string().optional(),
});

export const configRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/api/config',
    summary: "Get the operator's public settings",
    access: 'public',
    response: publicConfigSchema,
  }),
};
