import {foldHeading} from '../table/table';
import {headingsOf} from './columnNames';

/** 名称（英語） is not the name, nor 所在地（町字） the address. */
const CHANGES_THE_MEANING =
  /英|カナ|かな|ガナ|がな|中国|韓国|都道府県|市区町村|町字|番地以下|\b(en|eng|english|kana)\b/i;
/** What the file lists, as in 施設電話番号 and 教育機関_緯度. */
const SUBJECT = /^(?:教育機関|医療機関|施設|店舗|お店|学校|公園|facility)の?/;
const DAYS_OR_SEASON =
  /平日|曜|[土祝休]|[春夏秋冬昼夜]|\d月|午[前後]|ランチ|ディナー|week|summer|winter|lunch|dinner/i;

const known = new Set(Object.values(headingsOf).flat());

/** The heading as written, then without a remark such as （必須）, a number, its subject or a vocabulary's address. */
export function spellingsOf(heading: string) {
  const whole = foldHeading(heading);
  const plain = heading
    .normalize('NFKC')
    .replace(/^https?:.*[#/]/, '')
    .replace(/ #\d+$|[([【※].*/s, '');
  const spellings = CHANGES_THE_MEANING.test(heading)
    ? [whole]
    : [
        whole,
        foldHeading(plain),
        whole.replace(/^(画像|写真|image|photo)(url)?\d+(url)?$/, '$1'),
        whole.replace(/(?<=名称?|所在地|電話番号|url)1$/, ''),
      ];
  return spellings.flatMap(spelling => {
    const shorter = spelling.replace(SUBJECT, '');
    return [spelling, shorter, shorter.replace(SUBJECT, '')];
  });
}

export const isSpotHeading = (cell: string) =>
  spellingsOf(cell).some(spelling => known.has(spelling));

/** The 平日 of 営業時間（平日）, without which its cells would seem to speak of every day. */
export function qualifierOf(heading: string) {
  const remark = /[([【](.+?)[)\]】]/.exec(heading.normalize('NFKC'))?.[1];
  return remark && DAYS_OR_SEASON.test(remark) ? remark : '';
}
