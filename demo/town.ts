import type {AccessInfoInput} from '@town-guide/core/schemas/accessInfo';
import {townSchema} from '@town-guide/core/schemas/town';
import {CENTER} from './ground';
import {districts, type Bilingual} from './spots/sampleSpot';

export const TIME_ZONE = 'Asia/Tokyo';
export const STAFF_PIN = '246810';

export const townName: Bilingual = ['凪ノ浦町', 'Naginoura'];
export const motto: Bilingual = [
  '海が凪ぐ、城と蔵の港町',
  'A harbour town of castle walls and calm water',
];
export const sampleNote: Bilingual = [
  '凪ノ浦町は架空の町です。場所、歴史、電話番号はすべてサンプルです。',
  'Naginoura is an invented town. Its places, history and phone numbers are all samples.',
];

const topics: Bilingual[] = [
  ['イベント', 'Events'],
  ['お得な情報', 'Offers'],
  ['くらし', 'Daily life'],
  ['防災', 'Emergencies'],
];

export const named = ([name, english]: Bilingual) => ({
  name,
  en: {name: english},
});

export const sampleTown = (baseMapUrl: string) =>
  townSchema.parse({
    name: townName[0],
    timeZone: TIME_ZONE,
    center: CENTER,
    areas: Object.values(districts).map(named),
    topics: topics.map(named),
    dataCredit: sampleNote[0],
    baseMap: {url: baseMapUrl},
    sample: true,
    en: {name: townName[1], dataCredit: sampleNote[1]},
  });

export const accessInfo: AccessInfoInput = {
  body: `## 電車で
海岸線の **凪ノ浦駅** で下車。改札を出てすぐが観光案内所です。

- 中央駅から快速で約45分（30分おき）
- 上りの最終は22時40分です

## 車で
高速道路の **凪ノ浦インター** から南へ約10分。蔵通りは道が狭いため、駐車場をご利用ください。

- 駅前駐車場：80台、1日500円
- 港駐車場：120台、無料

## バスで
- 空港から直行バスで約70分（1日6便）
- 町内は **なぎバス** が駅、蔵通り、港、灯台を40分おきに回ります（1回100円）

${sampleNote[0]}`,
  en: {
    body: `## By train
Take the Coast Line to **Naginoura Station**. The visitor centre is just past the ticket gate.

- About 45 minutes from Central Station by rapid train, every half hour
- The last train back leaves at 22:40

## By car
Ten minutes south of the **Naginoura exit** of the expressway. The old streets are narrow, so please use a car park.

- Station car park: 80 spaces, ¥500 a day
- Harbour car park: 120 spaces, free

## By bus
- About 70 minutes from the airport, six times a day
- In town, the **Nagi Bus** calls at the station, Storehouse Street, the harbour and the lighthouse every 40 minutes (¥100 a ride)

${sampleNote[1]}`,
  },
};
