import {
  inputSchemas,
  kinds,
  type Inputs,
  type Kind,
} from '@town-guide/core/schemas/content';
import {readAtSchema} from '@town-guide/core/schemas/editorApi';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {editContent} from '../../content/edit';
import {listItemBodies} from '../../content/read';
import {
  deleteItem,
  refuseStaleSave,
  requireItem,
  saveItem,
} from '../../content/save';
import {readSpotUses} from '../../content/spotUses';
import {digest} from '../../digest';
import {parseOrRefuse} from '../../refusal';
import type {TownData} from '../../townData';
import {PreparedAnswer} from '../preparedAnswer';
import {idOf} from '../requests';

/** One key always names one item, so a save that is repeated after a lost answer makes no second one. */
function idForKey({headers}: FastifyRequest) {
  const key = headers['idempotency-key'];
  return key ? digest(String(key)).slice(0, 16) : undefined;
}

export function itemRoutes(app: FastifyInstance, {db}: TownData) {
  for (const kind of kinds) {
    const parseInput = (body: unknown) =>
      parseOrRefuse<Inputs[Kind]>(inputSchemas[kind], body);

    app.get(`/editor/${kind}`, async (request, reply) => {
      const bodies = await listItemBodies(db.read, kind);
      const list = new PreparedAnswer(`[${bodies.join(',')}]`, 'no-store');
      return list.send(request, reply);
    });

    app.get(`/editor/${kind}/:id`, async request =>
      requireItem(db.read, kind, idOf(request)),
    );

    app.post(`/editor/${kind}`, async (request, reply) => {
      const input = parseInput(request.body);
      const item = await editContent(db, edit =>
        saveItem(edit, kind, input, idForKey(request)),
      );
      return reply.code(201).send(item);
    });

    app.put(`/editor/${kind}/:id`, async request => {
      const id = idOf(request);
      const input = parseInput(request.body);
      const {updatedAt} = parseOrRefuse(readAtSchema, request.body);
      return editContent(db, async edit => {
        refuseStaleSave(await requireItem(edit.queries, kind, id), updatedAt);
        return saveItem(edit, kind, input, id);
      });
    });

    app.delete(`/editor/${kind}/:id`, async (request, reply) => {
      await editContent(db, edit => deleteItem(edit, kind, idOf(request)));
      return reply.code(204).send();
    });
  }

  app.get('/editor/spots/:id/uses', async request =>
    db.snapshot(async queries => {
      const spot = await requireItem(queries, 'spots', idOf(request));
      return readSpotUses(queries, spot.id);
    }),
  );
}
