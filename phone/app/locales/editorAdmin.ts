import {bilingual} from './bilingual';

export const editorAdmin = bilingual({
  en: {
    town: {
      title: 'Town settings',
      name: 'Town name',
      website: 'Tourist website',
      zone: 'Time zone',
      zoneHint: 'Dates and opening hours follow it. In Japan, Asia/Tokyo.',
      credit: 'Data credit',
      creditHint: 'Name the source of any open data that you import.',
      centre: 'Town centre',
      radius: 'Town radius (km)',
      radiusHint: 'A spot further out than this gets a warning.',
      areas: {
        title: 'Areas',
        hint: 'Residents choose theirs in Settings. After a renaming they must choose again.',
        numbered: 'Area {{number}}',
        add: 'Add an area',
      },
      topics: {
        title: 'Push topics',
        hint: 'People choose which to follow in Settings. After a renaming they must choose again.',
        numbered: 'Topic {{number}}',
        add: 'Add a topic',
      },
    },
    mapData: {
      title: 'Base map and addresses',
      baseMap: 'Base map',
      baseMapHint:
        'The streets and water that browsers draw under the pins, as a GeoJSON file of up to 20 MB. A new file replaces the old one.',
      credit: 'Map credit',
      creditHint: 'Shown on the map. Write it before you load the file.',
      loadBaseMap: 'Load a base map',
      baseMapLoaded: 'Base map loaded. Shapes: {{features}}',
      addresses: 'Address table',
      addressesHint:
        'Lets editors find a spot’s position from its address. A CSV or JSON file of addresses with latitude and longitude. A new file replaces the old one.',
      loadAddresses: 'Load an address table',
      addressesLoaded: 'Address table loaded. Addresses: {{addresses}}',
    },
    accounts: {
      title: 'Editors',
      add: 'Add an editor',
      lastAdmin: 'The only admin, who cannot be removed',
      removeTitle: 'Remove {{email}}?',
      removeMessage: 'They are signed out at once. What they wrote stays.',
      remove: 'Remove',
      passwordHint:
        'At least 10 characters. No email is sent, so pass it on yourself.',
      role: 'Role',
      roleHint: 'Admins can also change the town’s settings and its editors.',
    },
  },
  ja: {
    town: {
      title: 'まちの設定',
      name: 'まちの名前',
      website: '観光サイト',
      zone: 'タイムゾーン',
      zoneHint: '日付や営業時間の基準です。日本では Asia/Tokyo です。',
      credit: 'データの出典',
      creditHint: 'オープンデータを取り込んだときは、出典を書いてください。',
      centre: 'まちの中心',
      radius: 'まちの半径（km）',
      radiusHint: 'これより遠いスポットには注意を表示します。',
      areas: {
        title: '地区',
        hint: '住民が設定画面で選びます。名前を変えると、選び直しが必要になります。',
        numbered: '地区 {{number}}',
        add: '地区を追加',
      },
      topics: {
        title: '通知のトピック',
        hint: '利用者が設定画面で選びます。名前を変えると、選び直しが必要になります。',
        numbered: 'トピック {{number}}',
        add: 'トピックを追加',
      },
    },
    mapData: {
      title: '地図と住所データ',
      baseMap: '背景地図',
      baseMapHint:
        'ブラウザーでピンの下に描く道路や川です（GeoJSON、20 MB まで）。新しいファイルを読み込むと置き換わります。',
      credit: '地図の出典',
      creditHint:
        '地図上に表示されます。ファイルを読み込む前に入力してください。',
      loadBaseMap: '背景地図を読み込む',
      baseMapLoaded: '背景地図を読み込みました（図形 {{features}}件）',
      addresses: '住所データ',
      addressesHint:
        '住所からスポットの位置を探すのに使います。住所と緯度・経度の CSV か JSON です。新しいファイルを読み込むと置き換わります。',
      loadAddresses: '住所データを読み込む',
      addressesLoaded: '住所データを読み込みました（{{addresses}}件）',
    },
    accounts: {
      title: '編集者',
      add: '編集者を追加',
      lastAdmin: '唯一の管理者（削除できません）',
      removeTitle: '{{email}} を削除しますか？',
      removeMessage: 'すぐにログアウトされます。作成した内容は残ります。',
      remove: '削除',
      passwordHint:
        '10文字以上です。メールは送られないので、本人に直接伝えてください。',
      role: '権限',
      roleHint: '管理者は、まちの設定と編集者の管理もできます。',
    },
  },
});
