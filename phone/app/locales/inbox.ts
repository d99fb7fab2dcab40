import {bilingual} from './bilingual';

export const inbox = bilingual({
  en: {
    title: 'Notification Box',
    empty: 'No notifications yet',
    emptyHint: 'Messages from the town are kept here.',
    new: 'New',
    markAllRead: 'Mark all read',
    deleteOne: 'Delete “{{title}}”',
  },
  ja: {
    title: '通知ボックス',
    empty: '通知はまだありません',
    emptyHint: 'まちから届いたメッセージが、\nここに残ります。',
    new: 'New',
    markAllRead: 'すべて既読にする',
    deleteOne: '「{{title}}」を削除',
  },
});
