import {fetchPicturesAhead} from './content/pictures';
import {keepContentFresh} from './content/sync';
import {
  followConnection,
  followForeground,
  followLanguage,
  tickEachMinute,
} from './lifecycle';
import type {Effect} from './store';

export const effects: Effect[] = [
  followLanguage,
  tickEachMinute,
  keepContentFresh,
  fetchPicturesAhead,

  // Last, so that every listener hears their first reports.
  followConnection,
  followForeground,
];
