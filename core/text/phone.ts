const DASHES = /[‐-―−ー]/g;
const MOST_DOMESTIC_DIGITS = 11;
const MOST_DIGITS = 13;

const foldDashes = (text: string) =>
  text.normalize('NFKC').replace(DASHES, '-').trim();
const digitsOf = (text: string) => text.replace(/\D/g, '');

/** One typed number as digits and hyphens, or null when the text is anything else. */
export function normalizePhone(text: string): string | null {
  const typed = foldDashes(text).replace(/^\(?\+ ?81[ ()-]*(?:0\)? ?)?/, '0');
  const number = typed.replace(/[ ()-]+/g, '-').replace(/^-|-$/g, '');
  const most = /^0[1-9]/.test(number) ? MOST_DOMESTIC_DIGITS : MOST_DIGITS;
  const {length} = digitsOf(number);
  const twoNumbers = /\d-\d+ +\d+-\d/.test(typed);
  return /^[\d-]+$/.test(number) && length >= 3 && length <= most && !twoNumbers
    ? number
    : null;
}

export type PhoneDoubt = 'notANumber' | 'severalNumbers' | 'zeroRestored';
export type PhoneCell = {phone: string | null; doubt?: PhoneDoubt};

const NO_PHONE = /^(なし|無し?|ナシ|非公開|不明|none|null|n\/?a|[-/×*\s]*)$/i;
const CLOCK_TIME = /\d{1,2} ?: ?\d\d|\d{1,2}時/g;
const FAX = /(?:^|[^/・&])(?:fax|ファッ?クス)\D{0,4}[\d()-]+/gi;
const MARKED_AS_FAX = /[\d()-]{9,16} ?\((?:fax|ファッ?クス)\)/gi;
/** `?` is what a dash becomes when a file passes through the wrong encoding. */
const GAP = String.raw`(?: ?[-.?()] ?-?| )`;
const NUMBER = new RegExp(
  String.raw`(?:\+ ?81[ -]?(?:\(0\))?)?\(?(?:\d{9,}|\d{1,5}${GAP}\d{1,4}${GAP}\d{3,}(?:-\d+)*|\d{3,4}-\d{6,})`,
  'g',
);

/** The number in a spreadsheet cell, which may also hold labels, hours, a fax or a second number. */
export function readPhoneCell(cell: string): PhoneCell {
  const text = foldDashes(cell.slice(0, 500));
  if (NO_PHONE.test(text)) {
    return {phone: null};
  }
  if (/^1\d\d$/.test(text)) {
    return {phone: text};
  }
  // A spreadsheet that takes the number for a quantity drops its first digit.
  if (/^([1-9]\d|[5789]0\d)\d{7}$/.test(text)) {
    return {phone: `0${text}`, doubt: 'zeroRestored'};
  }
  const spoken = text
    .replace(/-\s+(?=\d)/g, '-')
    .replace(CLOCK_TIME, ';')
    .replace(MARKED_AS_FAX, ';')
    .replace(FAX, fax => `${fax.charAt(0)};`);
  const [phone, ...others] = (spoken.match(NUMBER) ?? [])
    .map(number => normalizePhone(number.replace(/[.?]/g, '-')))
    .filter(number => number !== null && digitsOf(number).length >= 10);
  if (!phone) {
    return {phone: null, doubt: 'notANumber'};
  }
  return others.length > 0 ? {phone, doubt: 'severalNumbers'} : {phone};
}
