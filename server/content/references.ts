import type {Kind} from '@town-guide/core/schemas/content';
import {
  id as idSchema,
  type ContentLink,
} from '@town-guide/core/schemas/fields';
import {linkedKinds} from '@town-guide/core/schemas/linkedKinds';
import type {Queries} from '../database/database';
import {invalidField} from '../refusal';
import {findItems} from './read';

/** The items that a field names. Refuses the field if one is missing. */
export async function requireItems<K extends Kind>(
  queries: Queries,
  kind: K,
  field: string,
  ids: string[],
) {
  const wellFormed = ids.filter(id => idSchema.safeParse(id).success);
  const found = await findItems(queries, kind, wellFormed);
  const missing = ids.find(id => !found.has(id));
  if (missing !== undefined) {
    throw invalidField(field, {
      en: `"${missing}" does not exist, or has been deleted`,
      ja: `「${missing}」は見つかりません。削除された可能性があります`,
    });
  }
  return [...found.values()];
}

/** The item a notice or push opens, if it opens one. */
export async function requireLinkTarget(
  queries: Queries,
  {linkType, linkId}: ContentLink,
) {
  if (linkType === 'url' || linkType === 'none' || linkId === null) {
    return undefined;
  }
  const kind = linkedKinds[linkType];
  return (await requireItems(queries, kind, 'linkId', [linkId]))[0];
}
