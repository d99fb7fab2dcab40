import {bilingual} from './bilingual';

export const home = bilingual({
  en: {
    search: 'Search the town',
    unread: 'Notification Box, {{unread}} unread',
    sample: 'Sample town: every place here is invented',
    empty: 'No information published yet',
    emptyHint:
      'Places, courses and notices will appear here as the town adds them.',
    latestNotice: 'Latest notice',
    highlights: 'Worth a visit',
    places: 'Find a place',
    more: 'Around town',
    tiles: {
      walking: 'Walking',
      rally: 'Stamp Rally',
      coupons: 'Coupons',
      pamphlets: 'Pamphlets',
      notices: 'Notices',
      access: 'Access',
      website: 'Website',
      inbox: 'Notification Box',
      settings: 'Settings',
    },
  },
  ja: {
    search: 'まちを検索',
    unread: '通知ボックス、未読{{unread}}件',
    sample: 'サンプルのまちです。場所はすべて架空です',
    empty: '公開中の情報はまだありません',
    emptyHint: 'スポットやコース、お知らせが追加されると、ここに表示されます。',
    latestNotice: '最新のお知らせ',
    highlights: 'おすすめ',
    places: 'スポットを探す',
    more: 'まちを楽しむ',
    tiles: {
      walking: 'ウォーキング',
      rally: 'スタンプラリー',
      coupons: 'クーポン',
      pamphlets: 'パンフレット',
      notices: 'お知らせ',
      access: 'アクセス',
      website: '観光サイト',
      inbox: '通知ボックス',
      settings: '設定',
    },
  },
});
