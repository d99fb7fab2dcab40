import {existsSync} from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {notFound} from '../../refusal';

const FOR_GOOD = 'public, max-age=31536000, immutable';
const hasContentHash = (file: string) =>
  /[0-9a-f]{20}/.test(path.basename(file));

const staticFolder = (root: string, prefix: string) => ({
  root,
  prefix,
  preCompressed: true,
  dotfiles: 'ignore' as const,
  cacheControl: false,
  setHeaders(
    response: {setHeader(name: string, value: string): void},
    file: string,
  ) {
    response.setHeader(
      'cache-control',
      hasContentHash(file) ? FOR_GOOD : 'no-cache',
    );
    response.setHeader('vary', 'accept-encoding');
    if (path.basename(file).startsWith('offline.js')) {
      // Home's address has no closing slash, which puts it outside the worker's own folder.
      response.setHeader('service-worker-allowed', '/app');
    }
  },
});

export async function mediaFiles(app: FastifyInstance, mediaFolder: string) {
  await app.register(fastifyStatic, {
    ...staticFolder(mediaFolder, '/media/'),
    index: false,
    decorateReply: false,
  });
}

export async function browserApp(app: FastifyInstance, webFolder: string) {
  for (const entrance of ['/', '/app']) {
    app.get(entrance, (_request, reply) => reply.redirect('/app/'));
  }
  await app.register(
    async scope => {
      await scope.register(fastifyStatic, staticFolder(webFolder, '/'));
      // Any screen's link gets the app, but a missing script must not get a page.
      scope.setNotFoundHandler((request, reply) => {
        const [link = ''] = request.url.split('?');
        const isScreen =
          ['GET', 'HEAD'].includes(request.method) &&
          !path.extname(link) &&
          existsSync(path.join(webFolder, 'index.html'));
        if (!isScreen) {
          throw notFound();
        }
        return reply.code(200).sendFile('index.html');
      });
    },
    {prefix: '/app'},
  );
}
