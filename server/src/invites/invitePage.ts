import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {APP_PATHS} from '@feltside/contract';
import escapeHtml from 'escape-html';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {RATE_LIMITS} from '../http/limits';
import {getLinkPreview, type LinkPreview} from './linkPreview';

function renderPreviewTags({title, description, imageUrl}: LinkPreview): string {
  const contentByProperty = {
    'og:site_name': 'Feltside',
    'og:type': 'website',
    'og:title': title,
    'og:description': description,
    'og:image': imageUrl,
    'twitter:card': 'summary',
  };
  return Object.entries(contentByProperty)
    .map(([property, content]) => `<meta property="${property}" content="${escapeHtml(content)}">`)
    .join('');
}

/** Serves the web app at an invite's address, with the tags that messengers make a preview from. */
export function registerInvitePage(
  app: FastifyInstance,
  context: Context,
  webDirectory: string,
): void {
  app.get<{Params: {code: string}}>(
    APP_PATHS.invite,
    {schema: {hide: true}, config: {rateLimit: RATE_LIMITS.inviteLookup}},
    async (request, reply) => {
      const html = await readFile(path.join(webDirectory, 'index.html'), 'utf8');
      const tags = renderPreviewTags(await getLinkPreview(context, request.params.code));
      return (
        reply
          .type('text/html; charset=utf-8')
          .headers({'cache-control': 'no-store', 'x-robots-tag': 'noindex'})
          // A replacement string would expand `$&` in a club's name.
          .send(html.replace('</head>', closingTag => tags + closingTag))
      );
    },
  );
}
