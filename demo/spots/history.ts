import {
  burialMound,
  castle,
  gateRuin,
  milestone,
  stoneBridge,
} from '../art/ruinScenes';
import {battery, saltPans, seaShrine} from '../art/seaScenes';
import {autumn, noon, spring} from '../art/palettes';
import {emblems, manorGate, publicHall, temple} from '../art/streetScenes';
import {open, type SampleSpot} from './sampleSpot';

export const history = {
  castle: {
    name: ['凪ノ浦城跡', 'Naginoura Castle Ruins'],
    reading: 'なぎのうらじょうあと',
    summary: [
      '海を見張った山城。石垣と月見櫓が残ります。',
      'A hilltop fort that watched the sea. Its walls and moon-viewing turret remain.',
    ],
    body: [
      '1580年ごろ、湾に入る船を見張るために築かれました。天守は失われましたが、野面積みの石垣と月見櫓が今も町を見下ろしています。\n\n本丸からは港と灯台が一望でき、春は二百本の桜に包まれます。',
      'Built around 1580 to watch ships entering the bay. The keep is gone, but the rough-stone walls and the moon-viewing turret still look down on the town.\n\nFrom the top you can see the harbour and the lighthouse, and in spring two hundred cherry trees close in around you.',
    ],
    place: ['shiroyama', 560, 1150],
    pictures: [() => castle(spring), () => castle(autumn), gateRuin],
    phone: 1,
  },
  gate: {
    name: ['大手門跡', 'Great Gate Ruins'],
    reading: 'おおてもんあと',
    summary: [
      '杉木立の中、城への入口を守った石垣。',
      'Walls among the cedars that once guarded the way up.',
    ],
    body: [
      'ここから本丸まで、つづら折りの道が続きます。右手の石垣には、石工が刻んだ扇や千鳥の印が十二個隠れています。',
      'The path zigzags from here to the top. Twelve masons’ marks, fans and plovers among them, are hidden in the right-hand wall.',
    ],
    place: ['shiroyama', 480, 820],
    pictures: [gateRuin],
  },
  magistrate: {
    name: ['陣屋跡', 'Magistrate’s Office Ruins'],
    reading: 'じんやあと',
    summary: [
      '塩と廻船を取り仕切った役所の表門。',
      'The gate of the office that ran the salt and shipping trades.',
    ],
    body: [
      '城が廃されたあと、町の政治はここで行われました。けやき造りの表門をくぐると、建物の間取りが敷石で示されています。',
      'After the castle was given up, the town was governed from here. Beyond the zelkova gate, paving stones trace the rooms that once stood inside.',
    ],
    place: ['honmachi', 385, 215],
    pictures: [manorGate],
    hours: open('9:00-17:00'),
    phone: 2,
    beacon: 1,
  },
  pagoda: {
    name: ['潮音寺 三重塔', 'Choonji Pagoda'],
    reading: 'ちょうおんじさんじゅうのとう',
    summary: [
      '船乗りが帰港の目印にした朱の塔。',
      'The vermilion pagoda that sailors steered home by.',
    ],
    body: [
      '高さ24メートル。航海の無事を願う船主たちの寄進で建ちました。風の静かな朝には、境内まで波の音が届きます。',
      'Shipowners paid for its 24 metres in hope of safe voyages. On a still morning you can hear the waves from the grounds.',
    ],
    place: ['honmachi', 458, 90],
    pictures: [temple],
    hours: open('6:00-18:00'),
    phone: 3,
  },
  bridge: {
    name: ['めがね橋', 'Spectacles Bridge'],
    reading: 'めがねばし',
    summary: [
      '川面に映ると丸い眼鏡になる二連の石橋。',
      'Two stone arches that the river turns into a pair of spectacles.',
    ],
    body: [
      '1838年の完成以来、一度も流されたことがありません。満潮の前後、川の流れが止まるころが一番きれいに映ります。',
      'No flood has moved it since 1838. The reflection is best around high tide, when the river stands still.',
    ],
    place: ['honmachi', -424, 0],
    pictures: [() => stoneBridge(noon), () => stoneBridge(spring)],
  },
  museum: {
    name: ['郷土資料館', 'Town Museum'],
    reading: 'きょうどしりょうかん',
    summary: [
      '赤れんがの旧銀行で、町の1500年をたどる。',
      'Fifteen centuries of the town, in a red-brick former bank.',
    ],
    body: [
      '古墳の埴輪から廻船の模型まで約400点を展示。金庫室は古地図の部屋になっています。入館料は大人300円、中学生以下は無料です。',
      'Some 400 objects, from clay tomb figures to model trading ships. The vault now holds the old maps. Adults ¥300, children free.',
    ],
    place: ['ekimae', -250, 316],
    pictures: [
      () => publicHall(autumn, '#b4593d', noon.roof, emblems.clock, 3),
    ],
    hours: open('9:30-17:00', 'Monday'),
    phone: 4,
    beacon: 2,
  },
  mound: {
    name: ['月見塚古墳', 'Tsukimizuka Burial Mound'],
    reading: 'つきみづかこふん',
    summary: [
      '馬の埴輪が出迎える、5世紀の前方後円墳。',
      'A fifth-century keyhole tomb, guarded by clay horses.',
    ],
    body: [
      '全長68メートル。海の道を治めた一族の墓と考えられています。石室は入口から見学でき、秋には一面のすすきが光ります。',
      'It is 68 metres long, and probably held a family that ruled the sea lanes. You can look into the stone chamber, and in autumn the silver grass shines all round.',
    ],
    place: ['nishihama', -1120, 152],
    pictures: [burialMound],
  },
  milestone: {
    name: ['一里塚跡', 'Old Highway Milestone'],
    reading: 'いちりづかあと',
    summary: [
      '旅人が木陰で休んだ、街道の道しるべ。',
      'Where travellers on the old highway rested in the shade.',
    ],
    body: [
      '塚の上のえのきは樹齢およそ300年。ここが町の西の入口でした。',
      'The hackberry on the mound is about 300 years old. This was the western way into town.',
    ],
    place: ['nishihama', -1116, -16],
    pictures: [milestone],
  },
  saltPans: {
    name: ['西浜塩田跡', 'Nishihama Salt Pans'],
    reading: 'にしはまえんでんあと',
    summary: [
      '町に富をもたらした塩づくりの跡。',
      'The remains of the trade that made the town rich.',
    ],
    body: [
      '潮の満ち引きで海水を引き込む仕組みが残っています。夕方には、水を張った区画が空の色に染まります。',
      'The channels still fill and empty with the tide. At dusk, each flooded square takes the colour of the sky.',
    ],
    place: ['nishihama', -930, -398],
    pictures: [saltPans],
  },
  shrine: {
    name: ['沖ノ宮神社', 'Okinomiya Shrine'],
    reading: 'おきのみやじんじゃ',
    summary: [
      '海に立つ鳥居の向こうから朝日が昇ります。',
      'The sun rises through a gate that stands in the sea.',
    ],
    body: [
      '漁の守り神をまつる社です。大潮の干潮には鳥居の足元まで歩いて行けます。',
      'The fishing fleet’s own shrine. At the lowest tides you can walk out to the foot of the gate.',
    ],
    place: ['minato', 640, -400],
    pictures: [seaShrine],
    phone: 5,
  },
  battery: {
    name: ['岬の台場跡', 'Cape Battery Ruins'],
    reading: 'みさきのだいばあと',
    summary: [
      '一度も撃たれなかった幕末の砲台。',
      'A gun battery of the 1850s that never fired a shot.',
    ],
    body: [
      '異国船に備えて、町の人々がひと夏で石を積みました。復元された大砲の先には、今は釣り船が浮かぶだけです。',
      'The townspeople piled these stones in one summer, for fear of foreign ships. The replica cannon now points at nothing but fishing boats.',
    ],
    place: ['misaki', 972, -645],
    pictures: [battery],
  },
} satisfies Record<string, SampleSpot>;
