import type {Editor, EditorInput} from '@town-guide/core/schemas/editor';
import {newId} from '../content/edit';
import type {Database, Queries} from '../database/database';
import {digest} from '../digest';
import {invalidField, notFound, Refusal} from '../refusal';
import {hashPassword} from './passwords';

export const listEditors = (queries: Queries): Promise<Editor[]> =>
  queries
    .selectFrom('editors')
    .select(['userId', 'email', 'role'])
    .orderBy('email')
    .execute();

const endSessions = (queries: Queries, userId: string) =>
  queries.deleteFrom('sessions').where('userId', '=', userId).execute();

export async function addEditor(
  db: Database,
  {email, role, password}: EditorInput,
): Promise<Editor> {
  const editor = {userId: newId(), email, role};
  const passwordHash = await hashPassword(password);
  const {numInsertedOrUpdatedRows: added} = await db.write(queries =>
    queries
      .insertInto('editors')
      .values({...editor, passwordHash})
      .onConflict(conflict => conflict.doNothing())
      .executeTakeFirstOrThrow(),
  );
  if (!added) {
    throw invalidField('email', {
      en: `${email} already has an account`,
      ja: `${email} は登録済みです`,
    });
  }
  return editor;
}

/** Also signs the editor out everywhere, and lifts a sign-in lock. */
export async function setPassword(
  db: Database,
  email: string,
  password: string,
) {
  const passwordHash = await hashPassword(password);
  await db.writeExclusive(async queries => {
    const editors = await listEditors(queries);
    const editor = editors.find(candidate => candidate.email === email);
    if (!editor) {
      throw new Error(`${email} has no account`);
    }
    await queries
      .updateTable('editors')
      .set({passwordHash})
      .where('userId', '=', editor.userId)
      .execute();
    await endSessions(queries, editor.userId);
    await queries
      .deleteFrom('signInAttempts')
      .where('emailHash', '=', digest(email))
      .execute();
  });
}

export const removeEditor = (db: Database, userId: string) =>
  db.writeExclusive(async queries => {
    const editors = await listEditors(queries);
    const leaving = editors.find(editor => editor.userId === userId);
    if (!leaving) {
      throw notFound();
    }
    if (!editors.some(other => other !== leaving && other.role === 'admin')) {
      throw new Refusal(409, {
        en: 'The last admin cannot be removed',
        ja: '最後の管理者は削除できません',
      });
    }
    await queries.deleteFrom('editors').where('userId', '=', userId).execute();
    await endSessions(queries, userId);
  });
