import {signInSchema} from '@town-guide/core/schemas/editor';
import type {FastifyInstance} from 'fastify';
import {signIn, signOut} from '../../accounts/sessions';
import {parseOrRefuse} from '../../refusal';
import type {TownData} from '../../townData';
import {requireRole, tokenOf} from '../guard';

export function signInRoute(app: FastifyInstance, {db}: TownData) {
  app.post('/sessions', async request =>
    signIn(db, parseOrRefuse(signInSchema, request.body), request.ip),
  );
}

export function sessionRoutes(app: FastifyInstance, {db}: TownData) {
  app.get('/sessions', request => requireRole(db, request, 'editor'));

  app.delete('/sessions', async (request, reply) => {
    await signOut(db, tokenOf(request));
    return reply.code(204).send();
  });
}
