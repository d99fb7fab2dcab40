import {bilingual} from './bilingual';

export const pamphlets = bilingual({
  en: {
    title: 'Pamphlets',
    empty: 'No pamphlets yet',
    emptyHint: 'The town’s maps and brochures will appear here.',
    save: 'Save offline',
    pending: 'It will be kept once it has downloaded',
    saved: 'Saved on this device',
    savedShort: 'Saved',
    remove: 'Remove',
    downloading: 'Downloading',
    failed: 'The pamphlet could not be downloaded',
    failedHint: 'Check your connection and free space, then try again.',
    offline: 'This pamphlet is not saved on this device',
    offlineHint: 'Connect to the internet to read it.',
    older: 'This is the earlier edition. The new one has not arrived yet.',
    viewer: {
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      unreadable:
        'This PDF cannot be shown. It may be damaged or need a password.',
    },
  },
  ja: {
    title: 'パンフレット',
    empty: 'パンフレットはまだありません',
    emptyHint: 'まちの地図やガイドが、\nここに表示されます。',
    save: 'オフライン用に保存',
    pending: 'ダウンロードが終わると保存されます',
    saved: 'この端末に保存済み',
    savedShort: '保存済み',
    remove: '削除',
    downloading: 'ダウンロード中',
    failed: 'パンフレットを取得できませんでした',
    failedHint: '通信状況と空き容量を確認して、もう一度お試しください。',
    offline: 'このパンフレットは保存されていません',
    offlineHint: 'インターネットに接続すると読めます。',
    older: '以前の版を表示しています。新しい版はまだ届いていません。',
    viewer: {
      zoomIn: '拡大',
      zoomOut: '縮小',
      unreadable:
        'この PDF は表示できません。破損しているか、パスワードが必要です。',
    },
  },
});
