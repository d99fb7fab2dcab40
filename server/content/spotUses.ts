import type {NamedItem, SpotUses} from '@town-guide/core/schemas/editorApi';
import type {Queries} from '../database/database';
import type {ContentEdit} from './edit';
import {isOutOfReach, keepRalliesCompletable} from './rallyRules';
import {listItems} from './read';

async function itemsUsing(queries: Queries, spotId: string) {
  const courses = await listItems(queries, 'courses');
  const rallies = await listItems(queries, 'rallies');
  const coupons = await listItems(queries, 'coupons');
  return {
    courses: courses.filter(course => course.stopSpotIds.includes(spotId)),
    rallies: rallies.filter(rally => rally.spotIds.includes(spotId)),
    coupons: coupons.filter(coupon => coupon.shopSpotId === spotId),
  };
}

const without = (ids: string[], spotId: string) =>
  ids.filter(id => id !== spotId);
const named = ({id, name}: NamedItem) => ({id, name});

export async function readSpotUses(
  queries: Queries,
  spotId: string,
): Promise<SpotUses> {
  const {courses, rallies, coupons} = await itemsUsing(queries, spotId);
  const neededBy = [];
  for (const rally of rallies) {
    const spotIds = without(rally.spotIds, spotId);
    if (await isOutOfReach(queries, {...rally, spotIds})) {
      neededBy.push(named(rally));
    }
  }
  return {
    courses: courses.map(named),
    rallies: rallies.map(named),
    coupons: coupons.map(({id, title}) => ({id, name: title})),
    neededBy,
  };
}

/** Takes a deleted spot out of its courses and rallies, and makes drafts of its coupons. */
export async function dropUsesOf(edit: ContentEdit, spotId: string) {
  // Checked before the rallies change, while they still name the spot.
  await keepRalliesCompletable(edit.queries, new Set([spotId]));
  const {courses, rallies, coupons} = await itemsUsing(edit.queries, spotId);
  for (const course of courses) {
    const stopSpotIds = without(course.stopSpotIds, spotId);
    await edit.put('courses', {
      id: course.id,
      fields: {...course, stopSpotIds},
    });
  }
  for (const rally of rallies) {
    const spotIds = without(rally.spotIds, spotId);
    // Only a draft or an ended rally can fall short here.
    const requiredStamps = Math.min(rally.requiredStamps, spotIds.length) || 1;
    const published = rally.published && spotIds.length > 0;
    await edit.put('rallies', {
      id: rally.id,
      fields: {...rally, spotIds, requiredStamps, published},
    });
  }
  for (const coupon of coupons) {
    await edit.put('coupons', {
      id: coupon.id,
      fields: {...coupon, published: false},
    });
  }
}
