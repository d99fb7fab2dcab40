import {cherryBank, garden, hotSpring, waterfall} from '../art/hillScenes';
import {cape, harbour, pineBeach, terraces} from '../art/seaScenes';
import {dusk, INDIGO, noon} from '../art/palettes';
import {oldStreet, shopfront} from '../art/streetScenes';
import {open, type SampleSpot} from './sampleSpot';

export const sightseeing = {
  lighthouse: {
    name: ['夕凪岬灯台', 'Cape Yunagi Lighthouse'],
    reading: 'ゆうなぎみさきとうだい',
    summary: [
      '三方を海に囲まれた、町いちばんの夕日の名所。',
      'Sea on three sides, and the best sunset in town.',
    ],
    body: [
      '1898年から湾の入口を照らす白い灯台です。87段のらせん階段を上ると、水平線が丸く見えます。日没の30分前に着くのがおすすめです。',
      'It has lit the mouth of the bay since 1898. Climb the 87 spiral steps and the horizon curves. Aim to arrive half an hour before sunset.',
    ],
    place: ['misaki', 1124, -1010],
    pictures: [() => cape(dusk), () => cape(noon)],
    hours: open('9:00-19:00'),
    phone: 11,
  },
  storehouses: {
    name: ['白壁の蔵通り', 'White Storehouse Street'],
    reading: 'しらかべのくらどおり',
    summary: [
      'なまこ壁の蔵と町家が続く旧街道。',
      'The old highway, lined with plastered storehouses and merchants’ homes.',
    ],
    body: [
      '塩と酒で栄えたころの蔵が三十棟あまり残り、喫茶店や工房として使われています。日が暮れると軒先に提灯がともります。',
      'More than thirty storehouses survive from the days of salt and sake, now cafés and workshops. Lanterns come on under the eaves at dusk.',
    ],
    place: ['honmachi', 170, 8],
    pictures: [oldStreet, () => shopfront(dusk, INDIGO, 1)],
    beacon: 3,
  },
  garden: {
    name: ['汐入庭園', 'Shioiri Garden'],
    reading: 'しおいりていえん',
    summary: [
      '朱の太鼓橋と錦鯉。廻船問屋が残した庭。',
      'A red bridge and bright carp in a shipping merchant’s garden.',
    ],
    body: [
      '池をひと回りして20分ほど。縁側では抹茶をいただけます。入園は無料です。',
      'The path round the pond takes twenty minutes, and matcha is served on the veranda. Entry is free.',
    ],
    place: ['ekimae', 337, 370],
    pictures: [garden],
    hours: open('8:30-17:00'),
    phone: 12,
  },
  beach: {
    name: ['千鳥ヶ浜の松原', 'Plover Beach Pines'],
    reading: 'ちどりがはまのまつばら',
    summary: [
      '白い砂と黒松が続く、波の静かな浜。',
      'White sand, black pines and hardly a wave.',
    ],
    body: [
      '潮風から塩田を守るために植えられた松が、今は木陰の散歩道になりました。遠浅で、小さな子どもの水遊びにも向いています。',
      'The pines were planted to shelter the salt pans, and now shade a seaside path. The water is shallow enough for small children.',
    ],
    place: ['nishihama', -690, -402],
    pictures: [pineBeach],
  },
  harbour: {
    name: ['凪ノ浦漁港', 'Naginoura Harbour'],
    reading: 'なぎのうらぎょこう',
    summary: [
      '朝焼けの中、しらす船が帰ってきます。',
      'The whitebait boats come home with the dawn.',
    ],
    body: [
      '水揚げは朝7時ごろ。せりは二階の通路から自由に見学できます。赤い灯台の突堤は釣りの名所です。',
      'The catch is landed around seven, and anyone may watch the auction from the gallery. The pier with the red light is the place to fish.',
    ],
    place: ['minato', 250, -402],
    pictures: [harbour],
    phone: 13,
  },
  falls: {
    name: ['白糸の滝', 'White Thread Falls'],
    reading: 'しらいとのたき',
    summary: [
      '城山の裏手、もみじの谷に落ちる滝。',
      'A waterfall in the maple valley behind the castle.',
    ],
    body: [
      '落差18メートル。城の水源でもありました。滝つぼへの石段はぬれていることが多いので、足元にご注意ください。',
      'It drops 18 metres, and once supplied the castle. The steps to the pool are often wet, so take care.',
    ],
    place: ['shiroyama', 146, 1292],
    pictures: [waterfall],
  },
  terraces: {
    name: ['海見の棚田', 'Sea-View Rice Terraces'],
    reading: 'うみみのたなだ',
    summary: [
      '海へ向かって下りていく百二十枚の田んぼ。',
      'A hundred and twenty paddies stepping down towards the sea.',
    ],
    body: [
      '田植え前は空を映す鏡に、秋は金色の階段になります。あぜ道には入らず、遊歩道からご覧ください。',
      'Mirrors in May, a golden staircase in September. Please keep to the footpath.',
    ],
    place: ['shiroyama', -16, 1050],
    pictures: [terraces],
  },
  hotSpring: {
    name: ['月の湯', 'Moon Hot Spring'],
    reading: 'つきのゆ',
    summary: [
      '歩いたあとは、月を眺める露天風呂へ。',
      'An open-air bath under the moon, for after the walk.',
    ],
    body: [
      'ほんのり塩味の、よく温まる湯です。大人700円、貸しタオルあり。入口の足湯は無料です。',
      'The faintly salty water keeps you warm all the way home. Adults ¥700, towels for hire. The footbath by the door is free.',
    ],
    place: ['shiroyama', -126, 712],
    pictures: [hotSpring],
    hours: open('10:00-22:00'),
    phone: 14,
  },
  cherryBank: {
    name: ['鈴川の桜堤', 'Suzu River Cherry Walk'],
    reading: 'すずかわのさくらづつみ',
    summary: [
      '桜の間を、二両の黄色い列車が渡ります。',
      'A two-car yellow train crosses between the cherry trees.',
    ],
    body: [
      'めがね橋から鉄橋まで続く桜並木です。列車が通るのは毎時10分と40分ごろ。ベンチでお弁当をどうぞ。',
      'The trees run from Spectacles Bridge to the railway. Trains cross at about ten and forty past the hour, and there are benches for a picnic.',
    ],
    place: ['ekimae', -396, 190],
    pictures: [cherryBank],
  },
} satisfies Record<string, SampleSpot>;
