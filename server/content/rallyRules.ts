import type {Rally} from '@town-guide/core/schemas/rally';
import {canBeStamped} from '@town-guide/core/stamps/canBeStamped';
import {townDay} from '@town-guide/core/time/townTime';
import type {Queries} from '../database/database';
import {Refusal} from '../refusal';
import {findItems, listItems, readTown} from './read';

type RallyTerms = Pick<
  Rally,
  'spotIds' | 'requiredStamps' | 'published' | 'endDate'
>;

/** Whether visitors are offered a rally that has too few spots left to collect. */
export async function isOutOfReach(queries: Queries, rally: RallyTerms) {
  const {timeZone} = await readTown(queries);
  if (!rally.published || rally.endDate < townDay(Date.now(), timeZone)) {
    return false;
  }
  const spots = await findItems(queries, 'spots', rally.spotIds);
  const collectable = [...spots.values()].filter(
    spot => spot.published && canBeStamped(spot),
  );
  return collectable.length < rally.requiredStamps;
}

export async function keepRalliesCompletable(
  queries: Queries,
  changedSpotIds: Set<string>,
) {
  const rallies = changedSpotIds.size
    ? await listItems(queries, 'rallies')
    : [];
  for (const rally of rallies) {
    if (
      rally.spotIds.some(id => changedSpotIds.has(id)) &&
      (await isOutOfReach(queries, rally))
    ) {
      throw new Refusal(409, {
        en: `The rally "${rally.name}" needs ${rally.requiredStamps} stamps and could no longer be completed. Change the rally first.`,
        ja: `スタンプラリー「${rally.name}」（必要スタンプ ${rally.requiredStamps} 個）が達成できなくなります。先にラリーを変更してください。`,
      });
    }
  }
}
