import type {z} from 'zod';
import type {Language} from '../text/language';

/** Schemas name a rule by its key, so the form and the API can each word it for their reader. */
const ruleMessages = {
  required: {en: 'This is required', ja: '入力してください'},
  invalid: {en: 'This value is not valid', ja: '値が正しくありません'},
  latitude: {
    en: 'Latitude runs from -90 to 90',
    ja: '緯度は -90〜90 で入力してください',
  },
  longitude: {
    en: 'Longitude runs from -180 to 180',
    ja: '経度は -180〜180 で入力してください',
  },
  bothCoordinates: {
    en: 'Give both latitude and longitude, or neither',
    ja: '緯度と経度は両方入力するか、両方空にしてください',
  },
  phone: {
    en: 'Use digits and hyphens only, for one number',
    ja: '電話番号は1件を、数字とハイフンで入力してください',
  },
  link: {
    en: 'Links start with http:// or https://',
    ja: 'リンクは http:// または https:// で始めてください',
  },
  linkTarget: {
    en: 'Choose what the link opens',
    ja: 'リンク先を選んでください',
  },
  date: {
    en: 'Write the date as YYYY-MM-DD',
    ja: '日付は YYYY-MM-DD の形式で入力してください',
  },
  dateTime: {
    en: 'Give a date and time with its offset, like 2030-04-01T10:00:00+09:00',
    ja: '日時を正しく入力してください',
  },
  endBeforeStart: {
    en: 'The end cannot come before the start',
    ja: '終了は開始より後にしてください',
  },
  requiredStamps: {
    en: 'Required stamps run from 1 to the number of spots',
    ja: '必要なスタンプ数は 1 からスポット数までです',
  },
  repeatedSpot: {
    en: 'A spot is listed twice',
    ja: '同じスポットが重複しています',
  },
  pin: {
    en: 'A PIN has 6 to 12 digits',
    ja: 'PIN は 6〜12 桁の数字です',
  },
  beaconId: {
    en: 'Use an Eddystone-UID (32 hex digits), or an iBeacon UUID with major and minor',
    ja: 'Eddystone-UID（16進32桁）か、iBeacon の UUID・major・minor を入力してください',
  },
  timeZone: {
    en: 'Use a zone name such as Asia/Tokyo',
    ja: 'Asia/Tokyo のようなタイムゾーン名を入力してください',
  },
  email: {
    en: 'Enter an email address',
    ja: 'メールアドレスを入力してください',
  },
} satisfies Record<string, Record<Language, string>>;

export type RuleName = keyof typeof ruleMessages;

export const rule = (name: RuleName) => ({error: name});

const isRuleName = (message: string): message is RuleName =>
  Object.hasOwn(ruleMessages, message);

export function describeIssue(issue: z.core.$ZodIssue, language: Language) {
  if (isRuleName(issue.message)) {
    return ruleMessages[issue.message][language];
  }
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    return describeBound(issue)[language];
  }
  return language === 'en' ? issue.message : ruleMessages.invalid.ja;
}

function describeBound(
  issue: z.core.$ZodIssueTooBig | z.core.$ZodIssueTooSmall,
): Record<Language, string> {
  const [en, ja] =
    issue.origin === 'string'
      ? [' characters', '文字']
      : issue.origin === 'array'
        ? [' items', '件']
        : ['', ''];
  return issue.code === 'too_big'
    ? {en: `At most ${issue.maximum}${en}`, ja: `${issue.maximum}${ja}までです`}
    : {
        en: `At least ${issue.minimum}${en}`,
        ja: `${issue.minimum}${ja}以上にしてください`,
      };
}

/** The first complaint about each field, keyed by its dotted path. */
export function describeFields(error: z.ZodError, language: Language) {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) {
    fields[issue.path.join('.')] ??= describeIssue(issue, language);
  }
  return fields;
}
