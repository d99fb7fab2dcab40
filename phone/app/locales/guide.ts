import {bilingual} from './bilingual';

export const notices = bilingual({
  en: {
    title: 'Notices',
    current: 'Latest',
    archive: 'Archive',
    empty: 'No notices right now',
    emptyHint: 'News from the town will appear here.',
    noArchive: 'No archived notices',
    noArchiveHint: 'Notices move here after 180 days.',
    links: {
      spot: 'See the place',
      course: 'See the course',
      coupon: 'See the coupon',
      rally: 'See the stamp rally',
      notice: 'Read the related notice',
      pamphlet: 'Read the pamphlet',
      url: 'Open the web page',
    },
  },
  ja: {
    title: 'お知らせ',
    current: '新着',
    archive: '過去のお知らせ',
    empty: 'お知らせはありません',
    emptyHint: 'まちからのお知らせが、\nここに表示されます。',
    noArchive: '過去のお知らせはありません',
    noArchiveHint: '180日を過ぎたお知らせは、ここに移ります。',
    links: {
      spot: 'スポットを見る',
      course: 'コースを見る',
      coupon: 'クーポンを見る',
      rally: 'スタンプラリーを見る',
      notice: '関連するお知らせを読む',
      pamphlet: 'パンフレットを読む',
      url: 'ウェブページを開く',
    },
  },
});

export const access = bilingual({
  en: {
    title: 'Access',
    empty: 'No access information yet',
    emptyHint: 'Routes by train, car and bus will appear here.',
    centre: 'Town centre',
  },
  ja: {
    title: 'アクセス',
    empty: 'アクセス情報はまだありません',
    emptyHint: '電車・車・バスでの行き方が、\nここに表示されます。',
    centre: 'まちの中心部',
  },
});

export const website = bilingual({
  en: {
    title: 'Website',
    empty: 'No website yet',
    previous: 'Previous page',
    reload: 'Reload',
    openInBrowser: 'Open in browser',
    offline: 'You are offline',
    stillOffline: 'Still no connection',
    offlineHint: 'The website needs an internet connection.',
    failed: 'The page could not be loaded',
    blankHint: 'If the page stays blank, open it in the browser.',
  },
  ja: {
    title: '観光サイト',
    empty: '観光サイトはまだありません',
    previous: '前のページ',
    reload: '再読み込み',
    openInBrowser: 'ブラウザで開く',
    offline: 'オフラインです',
    stillOffline: 'まだ接続できません',
    offlineHint: '観光サイトの表示には、インターネット接続が必要です。',
    failed: 'ページを読み込めませんでした',
    blankHint: '表示されない場合は、ブラウザで開いてください。',
  },
});
