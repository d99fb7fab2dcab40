import {id} from '@town-guide/core/schemas/fields';
import type {FastifyInstance} from 'fastify';
import {findItem, readTown} from '../../content/read';
import {gonePage, sharePage} from '../../share/sharePage';
import type {TownData} from '../../townData';
import {languageOf} from '../language';

export const shareRoute =
  (publicUrl: string | undefined) =>
  (app: FastifyInstance, {db}: TownData) => {
    app.get<{Params: {id: string}}>('/spots/:id', async (request, reply) => {
      // The sites that draw link cards ask for no language, and get the town's own.
      const language = languageOf(request, 'ja');
      const spotId = id.safeParse(request.params.id).data;
      const spot = spotId && (await findItem(db.read, 'spots', spotId));
      void reply.type('text/html; charset=utf-8');
      if (!spot || !spot.published) {
        return reply.code(404).send(gonePage(language));
      }
      const serverUrl = publicUrl ?? `${request.protocol}://${request.host}`;
      return sharePage(spot, await readTown(db.read), language, serverUrl);
    });
  };
