import type {Role} from '@town-guide/core/schemas/editor';
import type {FastifyRequest} from 'fastify';
import {editorWithToken} from '../accounts/sessions';
import type {Database} from '../database/database';
import {Refusal} from '../refusal';

export const tokenOf = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The signed-in editor. An admin may do all that an editor may. */
export async function requireRole(
  db: Database,
  request: FastifyRequest,
  role: Role,
) {
  const editor = await editorWithToken(db, tokenOf(request));
  if (!editor) {
    throw new Refusal(401, {
      en: 'Sign in to continue',
      ja: 'サインインしてください',
    });
  }
  if (editor.role !== 'admin' && editor.role !== role) {
    throw new Refusal(403, {
      en: 'Only an admin may do this',
      ja: 'この操作は管理者のみ行えます',
    });
  }
  return editor;
}
