import {Refusal} from './refusal';

const diskFull = new Refusal(507, {
  en: "The server's disk is full or cannot be written. Nothing was saved.",
  ja: 'サーバーのディスクが一杯か、書き込めません。保存されていません。',
});
const busy = new Refusal(503, {
  en: 'The database is busy with another change. Try again shortly.',
  ja: '別の更新を処理中です。しばらくしてからお試しください。',
});

/** By the error codes of the system, SQLite and PostgreSQL. */
const faults = new Map<unknown, Refusal>([
  ['ENOSPC', diskFull],
  ['EDQUOT', diskFull],
  ['EFBIG', diskFull],
  ['SQLITE_FULL', diskFull],
  ['SQLITE_IOERR_WRITE', diskFull],
  ['53100', diskFull],
  ['SQLITE_BUSY', busy],
]);

/** Plain words for a storage failure that whoever runs the server can mend. */
export const storageFault = (error: Error) =>
  'code' in error ? faults.get(error.code) : undefined;
