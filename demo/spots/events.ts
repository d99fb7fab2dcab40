import {starryHill} from '../art/hillScenes';
import {fireworks} from '../art/seaScenes';
import {exhibition} from '../art/wares';
import {craftFair, lanternNight, morningMarket} from '../art/streetScenes';
import {history} from './history';
import type {SampleSpot} from './sampleSpot';

export const events = {
  lanterns: {
    name: ['鈴川 灯籠まつり', 'River Lantern Festival'],
    reading: 'すずかわとうろうまつり',
    summary: [
      '三千の灯籠が、川から海へ流れていきます。',
      'Three thousand lanterns drift down the river to the sea.',
    ],
    body: [
      '航海の無事を祈って始まった祭りです。灯籠はめがね橋のたもとで一つ500円。願いごとを書いて流せます。',
      'It began as a prayer for those at sea. Buy a lantern for ¥500 by Spectacles Bridge, write a wish on it and set it afloat.',
    ],
    place: ['honmachi', -408, -120],
    pictures: [lanternNight],
    held: {days: [3, 4], from: 18, to: 21},
    phone: 21,
  },
  market: {
    name: ['港の朝市ウィーク', 'Harbour Market Week'],
    reading: 'みなとのあさいちうぃーく',
    summary: [
      'とれたての魚と野菜、四十の屋台。',
      'Forty stalls of fish and vegetables, hours from the sea and the field.',
    ],
    body: [
      'あら汁のふるまいは毎朝7時から、なくなりしだい終了です。買い物袋をお持ちください。',
      'Free fish soup is ladled out from seven each morning until the pot is empty. Bring a bag.',
    ],
    place: ['minato', 150, -396],
    pictures: [morningMarket],
    held: {days: [-1, 6], from: 6, to: 11},
    phone: 13,
  },
  exhibition: {
    name: [
      '企画展「海を渡った埴輪」',
      'Exhibition: Clay Horses from over the Sea',
    ],
    reading: 'きかくてんうみをわたったはにわ',
    summary: [
      '月見塚古墳の出土品を、初めて一堂に。',
      'The finds from the burial mound, together for the first time.',
    ],
    body: [
      '馬の埴輪の土は、海の向こうのものでした。銅鏡や土器とともに、古代の船の道をたどります。会場は郷土資料館の二階です。',
      'The clay of these horses came from across the water. With bronze mirrors and jars, they trace the ancient sea routes. Upstairs at the Town Museum.',
    ],
    place: history.museum.place,
    pictures: [exhibition],
    held: {days: [-12, 45], from: 10, to: 17},
    phone: 4,
  },
  craftFair: {
    name: ['蔵通りクラフト市', 'Storehouse Craft Fair'],
    reading: 'くらどおりくらふといち',
    summary: [
      '器、染めもの、木の道具。作り手が並ぶ二日間。',
      'Two days of pots, cloth and woodwork, sold by their makers.',
    ],
    body: [
      'ふだんは閉じている蔵も開放されます。期間中、蔵通りは歩行者専用になります。',
      'Storehouses that are usually shut open their doors, and the street is closed to cars.',
    ],
    place: ['honmachi', 290, -10],
    pictures: [craftFair],
    held: {days: [10, 11], from: 10, to: 16},
    phone: 21,
  },
  fireworks: {
    name: ['凪ノ浦 海上花火', 'Fireworks over the Bay'],
    reading: 'なぎのうらかいじょうはなび',
    summary: [
      '鏡のような湾に、二千発が映ります。',
      'Two thousand fireworks, and as many again in the still water.',
    ],
    body: [
      '沖の台船から打ち上げます。千鳥ヶ浜と港の突堤が特等席。終了後に臨時列車が出ます。',
      'They are launched from barges offshore. The beach and the harbour piers have the best view, and an extra train runs afterwards.',
    ],
    place: ['minato', -200, -430],
    pictures: [fireworks],
    held: {days: [24, 24], from: 19, to: 21},
    phone: 21,
  },
  stars: {
    name: ['星空さんぽ', 'Stargazing Walk'],
    reading: 'ほしぞらさんぽ',
    summary: [
      'その夜いちばん暗い丘へ、案内人と歩きます。',
      'Follow a guide to the darkest hill of the night.',
    ],
    body: [
      '行き先は雲の様子を見て当日決めます。集合場所はお申し込みの方にお知らせします。定員15名、参加無料。',
      'The place is chosen on the day, by the clouds. Phone to book and we will tell you where to meet. Free, for up to fifteen people.',
    ],
    pictures: [starryHill],
    held: {days: [16, 16], from: 20, to: 22},
    phone: 21,
  },
} satisfies Record<string, SampleSpot>;
