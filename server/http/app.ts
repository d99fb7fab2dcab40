import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import {limits} from '@town-guide/core/limits';
import type {Role} from '@town-guide/core/schemas/editor';
import Fastify, {type FastifyInstance} from 'fastify';
import {notFound} from '../refusal';
import type {Settings} from '../settings';
import type {TownData} from '../townData';
import {answerError} from './errors';
import {requireRole} from './guard';
import {perMinute, tooManyRequests} from './rateLimits';
import {adminRoutes, editorRoutes, type Routes} from './routes';
import {browserApp, mediaFiles} from './routes/files';
import {signInRoute} from './routes/sessions';
import {shareRoute} from './routes/share';
import {syncRoutes} from './routes/sync';
import {visitorRoutes} from './routes/visitors';
import {securityHeaders} from './securityHeaders';

export type AppOptions = Pick<Settings, 'publicUrl' | 'trustProxy'> & {
  webFolder: string;
};

/** Long enough for the largest PDF on a slow line. */
const REQUEST_TIMEOUT_MS = 15 * 60 * 1000;

/** Many clients label every request as JSON, even a DELETE with no body. */
function allowEmptyJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null, undefined),
  );
}

export function createApp(data: TownData, options: AppOptions) {
  const app = Fastify({
    bodyLimit: limits.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustProxy,
    frameworkErrors: answerError,
  });
  allowEmptyJson(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));
  app.register(rateLimit, {
    global: false,
    errorResponseBuilder: tooManyRequests,
  });

  const group = (routes: Routes[], max: number, role?: Role) =>
    async function mount(scope: FastifyInstance) {
      scope.addHook('onRequest', scope.rateLimit({max}));
      scope.addHook('onRequest', async (request, reply) => {
        void reply.header('cache-control', 'no-store');
        if (role) {
          await requireRole(data.db, request, role);
        }
      });
      routes.forEach(add => add(scope, data));
    };

  // Outside the scope below, whose hooks would cost more than these answers do.
  app.register(async scope => syncRoutes(scope, data));
  app.register(async site => {
    await site.register(helmet, securityHeaders);
    await site.register(multipart);
    site.register(group([visitorRoutes], perMinute.visitorWrites));
    site.register(group([shareRoute(options.publicUrl)], perMinute.sharePages));
    site.register(group([signInRoute], perMinute.signIns));
    site.register(group(editorRoutes, perMinute.editorCalls, 'editor'));
    site.register(group(adminRoutes, perMinute.editorCalls, 'admin'));
    await mediaFiles(site, data.mediaFolder);
    await browserApp(site, options.webFolder);
  });
  return app;
}
