import {editorInputSchema} from '@town-guide/core/schemas/editor';
import {
  readAtSchema,
  townSettingsSchema,
} from '@town-guide/core/schemas/editorApi';
import type {FastifyInstance} from 'fastify';
import {addEditor, listEditors, removeEditor} from '../../accounts/editors';
import {editContent} from '../../content/edit';
import {readEditableTown} from '../../content/read';
import {refuseStaleSave} from '../../content/save';
import {parseOrRefuse} from '../../refusal';
import type {TownData} from '../../townData';
import {idOf} from '../requests';

export function administrationRoutes(app: FastifyInstance, {db}: TownData) {
  app.put('/editor/town', async request => {
    const settings = parseOrRefuse(townSettingsSchema, request.body);
    const {updatedAt} = parseOrRefuse(readAtSchema, request.body);
    return editContent(db, async edit => {
      const stored = await readEditableTown(edit.queries);
      refuseStaleSave(stored, updatedAt);
      const town = {
        ...settings,
        baseMap: stored.baseMap,
        sample: stored.sample,
      };
      await edit.setTown(town);
      return {...town, updatedAt: edit.updatedAt};
    });
  });

  app.get('/editor/editors', () => listEditors(db.read));

  app.post('/editor/editors', async (request, reply) => {
    const input = parseOrRefuse(editorInputSchema, request.body);
    return reply.code(201).send(await addEditor(db, input));
  });

  app.delete('/editor/editors/:id', async (request, reply) => {
    await removeEditor(db, idOf(request));
    return reply.code(204).send();
  });
}
