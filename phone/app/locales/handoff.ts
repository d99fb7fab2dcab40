import {bilingual} from './bilingual';

export const handoff = bilingual({
  en: {
    call: 'Call',
    directions: 'Directions',
    share: 'Share',
    apps: {line: 'LINE', twitter: 'X (Twitter)', facebook: 'Facebook'},
    otherApps: 'Other apps',
    copyLink: 'Copy link',
    copyNumber: 'Copy number',
    copied: 'Copied',
    copyFailed: 'Could not copy. Select the text instead.',
    noApp: 'No app on this device could open it',
    cannotDial:
      'If this device cannot make calls, dial this number from a phone.',
  },
  ja: {
    call: '電話',
    directions: '経路',
    share: '共有',
    apps: {line: 'LINE', twitter: 'X (Twitter)', facebook: 'Facebook'},
    otherApps: 'ほかのアプリ',
    copyLink: 'URLコピー',
    copyNumber: '番号をコピー',
    copied: 'コピーしました',
    copyFailed: 'コピーできませんでした。文字を選択してコピーしてください。',
    noApp: 'この端末には開けるアプリがありません',
    cannotDial:
      'この端末から発信できない場合は、電話からこの番号におかけください。',
  },
});
