import {limits} from '@town-guide/core/limits';
import {accessInfoInputSchema} from '@town-guide/core/schemas/accessInfo';
import {
  readAtSchema,
  type RedemptionCounts,
} from '@town-guide/core/schemas/editorApi';
import {pushInputSchema} from '@town-guide/core/schemas/push';
import type {FastifyInstance} from 'fastify';
import {editContent} from '../../content/edit';
import {sendPush} from '../../content/pushes';
import {readAccessInfo, readEditableTown} from '../../content/read';
import {refuseStaleSave} from '../../content/save';
import {storeUpload} from '../../media/uploads';
import {parseOrRefuse} from '../../refusal';
import type {TownData} from '../../townData';
import {openUpload} from '../requests';

/** What editors do besides keeping the lists of items. */
export function editingRoutes(
  app: FastifyInstance,
  {db, mediaFolder}: TownData,
) {
  app.get('/editor/town', () => db.snapshot(readEditableTown));

  app.get('/editor/access', () => readAccessInfo(db.read));

  app.put('/editor/access', async request => {
    const input = parseOrRefuse(accessInfoInputSchema, request.body);
    const {updatedAt} = parseOrRefuse(readAtSchema, request.body);
    return editContent(db, async edit => {
      refuseStaleSave(await readAccessInfo(edit.queries), updatedAt);
      return edit.setAccessInfo(input);
    });
  });

  app.post('/editor/pushes', async (request, reply) => {
    const input = parseOrRefuse(pushInputSchema, request.body);
    const push = await editContent(db, edit => sendPush(edit, input));
    return reply.code(201).send(push);
  });

  app.get('/editor/redemptions', async (): Promise<RedemptionCounts> => {
    const rows = await db.read
      .selectFrom('redemptions')
      .select(({fn}) => ['itemId', fn.countAll<number>().as('count')])
      // Anyone can post a redemption, so ids that name no item are left out.
      .where('itemId', 'in', query =>
        query
          .selectFrom('items')
          .select('items.id')
          .where('items.kind', 'in', ['rallies', 'coupons']),
      )
      .groupBy('itemId')
      .execute();
    return Object.fromEntries(rows.map(({itemId, count}) => [itemId, count]));
  });

  app.post('/media', async (request, reply) => {
    const {chunks} = await openUpload(request, limits.pdfBytes);
    return reply.code(201).send(await storeUpload(mediaFolder, chunks));
  });
}
