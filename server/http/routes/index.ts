import type {FastifyInstance} from 'fastify';
import {adminImportRoutes, editorImportRoutes} from '../../import/routes';
import type {TownData} from '../../townData';
import {administrationRoutes} from './administration';
import {editingRoutes} from './editing';
import {itemRoutes} from './items';
import {sessionRoutes} from './sessions';

export type Routes = (app: FastifyInstance, data: TownData) => void;

/** For editors and admins. The role is checked before the body is read. */
export const editorRoutes: Routes[] = [
  sessionRoutes,
  itemRoutes,
  editingRoutes,
  editorImportRoutes,
];

export const adminRoutes: Routes[] = [administrationRoutes, adminImportRoutes];
