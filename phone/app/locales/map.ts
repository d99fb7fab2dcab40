import {bilingual} from './bilingual';

export const map = bilingual({
  en: {
    offline: 'The map is not available offline',
    noKey: 'The map is not available in this version of the app',
    you: 'Your position',
    locate: 'Show my position',
    locating: 'Looking for your position',
  },
  ja: {
    offline: '地図の表示には通信が必要です',
    noKey: 'このアプリでは地図を表示できません',
    you: '現在地',
    locate: '現在地を表示',
    locating: '現在地を確認しています',
  },
});
