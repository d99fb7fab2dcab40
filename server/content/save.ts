import {randomBytes} from 'node:crypto';
import {hashPin} from '@town-guide/core/redemption/staffPin';
import type {Inputs, Items, Kind} from '@town-guide/core/schemas/content';
import {canBeStamped} from '@town-guide/core/stamps/canBeStamped';
import type {Queries} from '../database/database';
import {invalidField, notFound, Refusal} from '../refusal';
import type {ContentEdit, ItemFields} from './edit';
import {isOutOfReach} from './rallyRules';
import {findItem} from './read';
import {requireItems, requireLinkTarget} from './references';
import {dropUsesOf} from './spotUses';

async function pinHashOf(pin: string | null, stored?: {staffPinHash: string}) {
  if (pin !== null) {
    return hashPin(pin, randomBytes(16));
  }
  if (!stored) {
    throw invalidField('staffPin', {
      en: 'Give a staff PIN of 6 to 12 digits',
      ja: '6〜12 桁のスタッフ PIN を入力してください',
    });
  }
  return stored.staffPinHash;
}

type Preparation<K extends Kind> = (
  queries: Queries,
  input: Inputs[K],
  stored: Items[K] | undefined,
) => Promise<ItemFields<K>>;

/** The rules a schema cannot check, because they depend on what is stored. */
const preparations: {[K in Kind]: Preparation<K>} = {
  spots: async (_queries, spot) => spot,
  pamphlets: async (_queries, pamphlet) => pamphlet,
  async courses(queries, course) {
    await requireItems(queries, 'spots', 'stopSpotIds', course.stopSpotIds);
    return course;
  },
  async notices(queries, notice) {
    await requireLinkTarget(queries, notice);
    return notice;
  },
  async coupons(queries, {staffPin, ...coupon}, stored) {
    await requireItems(queries, 'spots', 'shopSpotId', [coupon.shopSpotId]);
    return {...coupon, staffPinHash: await pinHashOf(staffPin, stored)};
  },
  async rallies(queries, {staffPin, ...rally}, stored) {
    const spots = await requireItems(
      queries,
      'spots',
      'spotIds',
      rally.spotIds,
    );
    const unreachable = spots.find(spot => !canBeStamped(spot));
    if (unreachable) {
      throw invalidField('spotIds', {
        en: `"${unreachable.name}" needs coordinates or a beacon to give a stamp`,
        ja: `「${unreachable.name}」には位置かビーコンの登録が必要です`,
      });
    }
    if (await isOutOfReach(queries, rally)) {
      throw invalidField('requiredStamps', {
        en: 'Too few of the spots are published to collect this many stamps',
        ja: '公開中のスポットが必要なスタンプ数に足りません',
      });
    }
    return {...rally, staffPinHash: await pinHashOf(staffPin, stored)};
  },
};

/** Creates the item, or replaces the one with that id. */
export async function saveItem<K extends Kind>(
  edit: ContentEdit,
  kind: K,
  input: Inputs[K],
  id?: string,
) {
  const stored = id ? await findItem(edit.queries, kind, id) : undefined;
  const fields = await preparations[kind](edit.queries, input, stored);
  return edit.put(kind, {id, fields});
}

export async function requireItem<K extends Kind>(
  queries: Queries,
  kind: K,
  id: string,
) {
  const item = await findItem(queries, kind, id);
  if (!item) {
    throw notFound();
  }
  return item;
}

export async function deleteItem(edit: ContentEdit, kind: Kind, id: string) {
  await requireItem(edit.queries, kind, id);
  await edit.remove(kind, id);
  if (kind === 'spots') {
    await dropUsesOf(edit, id);
  }
}

/** `readAt` is the `updatedAt` that the editor's form was filled from; null if there was nothing yet. */
export function refuseStaleSave(
  stored: {updatedAt: string | null} | null,
  readAt: string | null | undefined,
) {
  if (
    stored?.updatedAt &&
    readAt !== undefined &&
    Date.parse(readAt ?? '') !== Date.parse(stored.updatedAt)
  ) {
    throw new Refusal(409, {
      en: 'Someone else saved this after you opened it. Your changes were not saved.',
      ja: '開いた後に別の編集者が保存しました。この変更は保存されていません。',
    });
  }
}
