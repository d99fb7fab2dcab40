import type {Push, PushInput} from '@town-guide/core/schemas/push';
import type {Queries} from '../database/database';
import {invalidField} from '../refusal';
import {newId, type ContentEdit} from './edit';
import {requireLinkTarget} from './references';

const FEED_DAYS = 30;
const FEED_LENGTH = 50;

/** A push whose id was sent before is answered as it was, and not sent again. */
export async function sendPush(
  {queries, revision, updatedAt}: ContentEdit,
  {id = newId(), ...input}: PushInput,
): Promise<Push> {
  const sent = await queries
    .selectFrom('pushes')
    .select('body')
    .where('id', '=', id)
    .executeTakeFirst();
  if (sent) {
    return JSON.parse(sent.body);
  }
  const target = await requireLinkTarget(queries, input);
  if (target && !target.published) {
    throw invalidField('linkId', {
      en: 'Publish this first, or visitors cannot open it',
      ja: 'リンク先が下書きです。先に公開してください',
    });
  }
  const push = {id, ...input, sentAt: updatedAt};
  await queries
    .insertInto('pushes')
    .values({id, body: JSON.stringify(push), sentAt: revision})
    .execute();
  return push;
}

/** The JSON of `GET /pushes/recent`. */
export async function pushFeedJson(queries: Queries) {
  const rows = await queries
    .selectFrom('pushes')
    .select('body')
    .where('sentAt', '>', Date.now() - FEED_DAYS * 24 * 60 * 60 * 1000)
    .orderBy('sentAt', 'desc')
    .limit(FEED_LENGTH)
    .execute();
  return `{"pushes":[${rows.map(row => row.body).join(',')}]}`;
}
