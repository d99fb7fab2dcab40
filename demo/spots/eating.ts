import {dusk, MATCHA, noon, VERMILION} from '../art/palettes';
import {ramen, seafoodBowl, soba, sushi} from '../art/meals';
import {bread, coffee, teaHouse} from '../art/wares';
import {shopfront} from '../art/streetScenes';
import {open, type SampleSpot} from './sampleSpot';

export const eating = {
  canteen: {
    name: ['みなと食堂', 'Harbour Canteen'],
    reading: 'みなとしょくどう',
    summary: [
      'その朝の水揚げをのせた海鮮丼。',
      'The morning’s catch on a bowl of rice.',
    ],
    body: [
      '漁協が営む食堂です。名物の凪ノ浦丼は1,400円。生しらすは漁のあった日だけの味です。',
      'Run by the fishing co-operative. The Naginoura bowl is ¥1,400, with raw whitebait on days when the boats go out.',
    ],
    place: ['minato', 290, -362],
    pictures: [seafoodBowl],
    hours: open('7:00-14:30', 'Wednesday'),
    phone: 41,
  },
  soba: {
    name: ['手打ちそば 石臼', 'Millstone Soba'],
    reading: 'てうちそばいしうす',
    summary: [
      '築140年の町家でたぐる十割そば。',
      'Pure buckwheat noodles in a 140-year-old townhouse.',
    ],
    body: [
      '一口目は西浜の塩でどうぞ。昆布だしのつゆも選べます。そばがなくなりしだい閉店します。',
      'Try the first mouthful with local salt alone. There is a vegetarian kelp broth too. They close when the noodles run out.',
    ],
    place: ['honmachi', 304, 150],
    pictures: [soba, () => shopfront(noon, MATCHA, 3)],
    hours: open('11:00-14:30 17:30-20:00', 'Thursday'),
    phone: 42,
  },
  cafe: {
    name: ['蔵カフェ ひだまり', 'Sunny Spot Café'],
    reading: 'くらかふぇひだまり',
    summary: [
      '塩蔵で味わう自家焙煎と、固めのプリン。',
      'House-roasted coffee and firm custard in an old salt store.',
    ],
    body: [
      '厚い土壁のおかげで、夏は涼しく冬は暖か。二階の窓から三重塔が見えます。',
      'Thick earthen walls keep it cool in summer and warm in winter. The upstairs window frames the pagoda.',
    ],
    place: ['honmachi', 40, 16],
    pictures: [coffee],
    hours: open('8:00-19:00'),
    phone: 43,
  },
  ramen: {
    name: ['らーめん 灯', 'Lamplight Ramen'],
    reading: 'らーめんあかり',
    summary: [
      '鯛のだしの塩らーめん。深夜まで。',
      'Salt ramen in sea-bream broth, until late.',
    ],
    body: [
      'カウンター九席の小さな店。夜の漁に出る人たちのために、遅くまで開けています。',
      'Nine seats at a counter, kept open late for the crews of the night boats.',
    ],
    place: ['ekimae', 84, 350],
    pictures: [ramen],
    hours: open('11:30-14:00 18:00-26:00', 'Sunday'),
    phone: 44,
  },
  sushi: {
    name: ['鮨 いさり火', 'Fishing Fire Sushi'],
    reading: 'すしいさりび',
    summary: [
      '湾でとれた魚だけを握ります。',
      'Only what was caught in the bay.',
    ],
    body: [
      '昼のにぎりは2,200円から。夜は電話でのご予約をおすすめします。',
      'Lunch sets start at ¥2,200. For the evening, it is best to phone ahead.',
    ],
    place: ['minato', 116, -230],
    pictures: [sushi, () => shopfront(dusk, VERMILION, 4)],
    hours: open('11:30-14:00 17:00-22:00', 'Monday'),
    phone: 45,
  },
  bakery: {
    name: ['かもめベーカリー', 'Seagull Bakery'],
    reading: 'かもめべーかりー',
    summary: [
      '散歩のおともに、焼きたてのみかんパン。',
      'Warm mandarin buns to take on your walk.',
    ],
    body: [
      '始発列車の前から窯に火が入ります。塩バターパンの焼き上がりは8時と11時です。',
      'The oven is lit before the first train. Salt-butter rolls come out at eight and eleven.',
    ],
    place: ['ekimae', -20, 454],
    pictures: [bread],
    hours: open('6:30-16:00', 'Tuesday'),
    phone: 46,
  },
  teaHouse: {
    name: ['岬の茶屋', 'Cape Tea House'],
    reading: 'みさきのちゃや',
    summary: [
      '灯台の手前で、みかんのかき氷をひと休み。',
      'Mandarin shaved ice, just short of the lighthouse.',
    ],
    body: [
      '海に張り出した縁側が特等席。寒い季節はおしるこに替わります。電話はありません。',
      'The best seats are on the deck above the water. In cold months there is sweet bean soup instead. They have no phone.',
    ],
    place: ['misaki', 1082, -860],
    pictures: [teaHouse],
    hours: open('10:00-18:00'),
  },
} satisfies Record<string, SampleSpot>;
