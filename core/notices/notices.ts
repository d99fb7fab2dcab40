import type {Notice} from '../schemas/notice';
import {shiftDay, type Day} from '../time/townTime';

const ARCHIVE_AFTER_DAYS = 180;

/** Newest first, with those older than 180 days set apart. */
export function sortNotices(notices: Notice[], today: Day) {
  const oldestCurrent = shiftDay(today, -ARCHIVE_AFTER_DAYS);
  const order = (notice: Notice) => notice.date + notice.updatedAt;
  const sorted = [...notices].sort((a, b) => (order(a) < order(b) ? 1 : -1));
  return {
    current: sorted.filter(notice => notice.date >= oldestCurrent),
    archived: sorted.filter(notice => notice.date < oldestCurrent),
  };
}
