import {bilingual} from './bilingual';

export const common = bilingual({
  en: {
    appName: 'Town Guide',
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    loading: 'Loading',
    refresh: 'Refresh',
    retry: 'Try again',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    toHome: 'Go to Home',
    gone: 'This information is no longer available',
    crashed: 'This screen could not be shown',
    crashedHint: 'The rest of the guide still works.',
    lastUpdated: 'Last updated {{time}}',
    offlineSince: 'Offline. Last updated {{time}}',
    neverSynced: 'The guide has not been downloaded yet',
    neverSyncedHint:
      'Connect to the internet once. After that it works offline.',
    notFetched: 'This information is not on this device',
    notFetchedHint: 'It may be new. Connect to the internet to check.',
    storageFull:
      'Changes cannot be saved. Free some space on this device; saving is retried by itself.',
    storageLocked:
      'Some saved data could not be opened, and is left untouched. Update or restart the app.',
    categories: {
      event: 'Events',
      sightseeing: 'Sightseeing',
      history: 'History',
      shopping: 'Shopping',
      eating: 'Eating',
      living: 'Living',
    },
    tabs: {
      Courses: 'Courses',
      Map: 'Map',
      Home: 'Home',
      Rally: 'Stamps',
      Settings: 'Settings',
    },
  },
  ja: {
    appName: 'まちガイド',
    back: '戻る',
    cancel: 'キャンセル',
    clear: 'クリア',
    close: '閉じる',
    loading: '読み込み中',
    refresh: '更新',
    retry: '再試行',
    zoomIn: '拡大',
    zoomOut: '縮小',
    toHome: 'ホームへ',
    gone: 'この情報は公開を終了しました',
    crashed: 'この画面を表示できませんでした',
    crashedHint: 'ほかの画面はそのままお使いいただけます。',
    lastUpdated: '最終更新 {{time}}',
    offlineSince: 'オフライン（最終更新 {{time}}）',
    neverSynced: 'ガイドをまだダウンロードしていません',
    neverSyncedHint:
      '一度インターネットに接続すると、その後はオフラインでも使えます。',
    notFetched: 'この情報は端末にありません',
    notFetchedHint:
      '新しい情報かもしれません。インターネットに接続してご確認ください。',
    storageFull:
      '変更を保存できません。端末の空き容量を増やしてください。空きができると自動で保存します。',
    storageLocked:
      '保存データの一部を開けなかったため、そのまま残しています。アプリを更新するか再起動してください。',
    categories: {
      event: 'イベント',
      sightseeing: '観光',
      history: '歴史',
      shopping: '買う',
      eating: '食べる',
      living: '暮らし',
    },
    tabs: {
      Courses: 'コース',
      Map: '地図',
      Home: 'ホーム',
      Rally: 'スタンプ',
      Settings: '設定',
    },
  },
});
