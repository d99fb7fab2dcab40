import {isWebLink} from '@town-guide/core/schemas/fields';
import {quote, type Reading} from '../problems';
import {isBlank} from './blank';

const LONGEST_LINK = 2000;
const BARE_HOST = /^(www\.[\w.-]+|[\w.-]+\.(com|net|org|info|jp))(\/|$)/i;

function toLink(text: string) {
  const narrow = /^[ｈｗ]/.test(text) ? text.normalize('NFKC') : text;
  const link = BARE_HOST.test(narrow) ? `https://${narrow}` : narrow;
  if (!isWebLink(link) || !URL.canParse(link)) {
    return null;
  }
  // Raw Japanese and spaces fail to load on iOS.
  const encoded = /^[!-~]+$/.test(link) ? link : new URL(link).href;
  return encoded.length <= LONGEST_LINK ? encoded : null;
}

/** Links that follow a separator, but not one inside another's query. */
const NEXT_LINK = /\n|[\s,;|、，](?=https?:\/\/)/i;

/** The http and https links in a cell. A picture's name may hold spaces; after a page's link they begin a remark. */
export function readLinks(
  cell: string,
  kind: 'page' | 'picture',
): Reading<string[]> {
  if (!cell) {
    return {value: []};
  }
  const parts = cell
    .split(NEXT_LINK)
    .map(part => part.replace(/^.{0,30}?[\s:：(（](?=https?:\/\/)/i, '').trim())
    .map(part => (kind === 'page' ? part.replace(/[\s（][^]*/, '') : part))
    .map(part => part.replace(/[,;|、，]$/, ''))
    .filter(part => !isBlank(part));
  const links = parts.map(toLink);
  const value = links.filter(link => link !== null);
  const refused = parts[links.indexOf(null)];
  return refused === undefined
    ? {value}
    : {
        value,
        doubt: {
          en: `${quote(refused)} is not an http or https link, and was left out`,
          ja: `${quote(refused)} は http・https のリンクではないため、除きました`,
        },
      };
}
