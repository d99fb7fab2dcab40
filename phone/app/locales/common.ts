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
    toHome: 'Go to Home',
    gone: 'This information is no longer available',
    crashed: 'This screen could not be shown',
    crashedHint: 'The rest of the guide still works.',
    lastUpdated: 'Last updated {{time}}',
    offlineSince: 'Offline. Last updated {{time}}',
    neverSynced: 'The guide has not been downloaded yet',
    neverSyncedHint:
      'Connect to the internet once. After that it works offline.',
    notFetchedHint:
      'Or it is newer than this device’s copy. Connect to the internet to check.',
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
    clear: '消去',
    close: '閉じる',
    loading: '読み込み中',
    refresh: '更新',
    retry: '再試行',
    toHome: 'ホームへ',
    gone: 'この情報は公開を終了しました',
    crashed: 'この画面を表示できませんでした',
    crashedHint: 'ほかの画面はそのままお使いいただけます。',
    lastUpdated: '最終更新 {{time}}',
    offlineSince: 'オフラインです。最終更新 {{time}}',
    neverSynced: 'ガイドをまだダウンロードしていません',
    neverSyncedHint:
      '一度インターネットに接続すると、その後はオフラインでも使えます。',
    notFetchedHint:
      '新しい情報がまだ端末に届いていない場合もあります。インターネットに接続してご確認ください。',
    storageFull:
      '変更を保存できません。端末の空き容量を増やしてください。保存は自動でやり直します。',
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
