import {bilingual} from './bilingual';

export const coupons = bilingual({
  en: {
    title: 'Coupons',
    available: 'Available',
    history: 'History',
    until: 'Valid until {{day}}',
    empty: 'No coupons right now',
    emptyHint: 'Offers from the town’s shops will appear here.',
    noHistory: 'No used or expired coupons',
    used: 'Used {{time}}',
    ended: 'Expired {{day}}',
    coming: 'Not valid until {{day}}',
  },
  ja: {
    title: 'クーポン',
    available: '使えるクーポン',
    history: '履歴',
    until: '{{day}}まで有効',
    empty: 'いま使えるクーポンはありません',
    emptyHint: 'まちのお店のクーポンが、\nここに表示されます。',
    noHistory: '利用済み・期限切れのクーポンはありません',
    used: '{{time}} 利用済み',
    ended: '{{day}} 期限切れ',
    coming: '期間外（{{day}}から）',
  },
});
