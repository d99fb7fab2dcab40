import {dawn, INDIGO, noon, spring} from '../art/palettes';
import {emblems, publicHall, station} from '../art/streetScenes';
import {open, type SampleSpot} from './sampleSpot';

export const living = {
  information: {
    name: ['凪ノ浦駅 観光案内所', 'Station Visitor Centre'],
    reading: 'なぎのうらえきかんこうあんないじょ',
    summary: [
      '地図、貸し自転車、荷物預かり。旅はここから。',
      'Maps, bicycles and luggage storage. Start here.',
    ],
    body: [
      '木造駅舎の中にあります。スタンプラリーの景品交換もこちらの窓口です。英語でもご案内できます。',
      'Inside the wooden station. This is also where you collect your stamp rally prize. English is spoken.',
    ],
    place: ['ekimae', 100, 486],
    pictures: [station],
    hours: open('8:30-18:00'),
    phone: 21,
  },
  townHall: {
    name: ['凪ノ浦町役場', 'Town Hall'],
    reading: 'なぎのうらちょうやくば',
    summary: [
      '転入の届け出、証明書、ごみ出しの相談。',
      'Moving in, certificates and rubbish collection.',
    ],
    body: [
      '住民窓口は一階です。燃やすごみは月曜と木曜、資源は水曜の朝8時までに出してください。',
      'The residents’ desk is on the ground floor. Put out burnable rubbish on Mondays and Thursdays and recycling on Wednesdays, by eight.',
    ],
    place: ['honmachi', -94, 216],
    pictures: [() => publicHall(noon, '#e9dfc8', INDIGO, emblems.waves, 2)],
    hours: open('8:30-17:15', 'Saturday', 'Sunday'),
    phone: 51,
  },
  clinic: {
    name: ['町立診療所', 'Town Clinic'],
    reading: 'ちょうりつしんりょうじょ',
    summary: [
      '内科と小児科。旅行中の方も受診できます。',
      'For adults and children, visitors included.',
    ],
    body: [
      '保険証かパスポートをお持ちください。時間外は電話で当番医をご案内します。',
      'Bring your insurance card or passport. Out of hours, phone to hear which doctor is on call.',
    ],
    place: ['ekimae', 700, 316],
    pictures: [
      () => publicHall(spring, '#dcefe4', '#3f9a7a', emblems.heart, 5),
    ],
    hours: open('9:00-12:00 14:00-18:00', 'Sunday'),
    phone: 52,
  },
  library: {
    name: ['うみべの図書館', 'Seaside Library'],
    reading: 'うみべのとしょかん',
    summary: [
      '海の見える閲覧室は、どなたでも。',
      'A reading room with a sea view, open to all.',
    ],
    body: [
      '旧小学校の校舎を使った図書館です。無料のWi-Fiと授乳室があります。',
      'It fills the old primary school, and has free Wi-Fi and a room for feeding babies.',
    ],
    place: ['minato', -236, -296],
    pictures: [() => publicHall(dawn, '#a9cfdc', '#7a4f36', emblems.book, 8)],
    hours: open('9:00-19:00', 'Monday'),
    phone: 53,
  },
  shelter: {
    name: ['城山体育館（避難所）', 'Shiroyama Gym (Evacuation Shelter)'],
    reading: 'しろやまたいいくかん',
    summary: [
      '地震や津波のときの指定避難所です。',
      'The shelter in an earthquake or tsunami.',
    ],
    body: [
      '強い揺れを感じたら、線路より山側へ。水と毛布を備えています。',
      'After a strong tremor, head uphill past the railway. Water and blankets are stored here.',
    ],
    place: ['shiroyama', 210, 716],
    pictures: [],
    phone: 54,
  },
  toilets: {
    name: ['港公園 公衆トイレ', 'Harbour Park Toilets'],
    reading: 'みなとこうえんこうしゅうといれ',
    summary: [
      '車いす対応。おむつ替え台があります。',
      'Wheelchair accessible, with a changing table.',
    ],
    body: [
      'となりに給水所があります。',
      'There is a drinking fountain next door.',
    ],
    place: ['minato', -130, -210],
    pictures: [],
    hours: open('0:00-24:00'),
  },
} satisfies Record<string, SampleSpot>;
