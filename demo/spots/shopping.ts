import {spring, VERMILION} from '../art/palettes';
import {driedFish, pottery, sweets} from '../art/wares';
import {brewery, dyeYard, farmVan, shopfront} from '../art/streetScenes';
import {open, type SampleSpot} from './sampleSpot';

export const shopping = {
  brewery: {
    name: ['朝凪酒造', 'Morning Calm Brewery'],
    reading: 'あさなぎしゅぞう',
    summary: [
      '城山の湧き水で仕込む、魚に合う辛口。',
      'Dry sake made for fish, from the castle hill’s spring water.',
    ],
    body: [
      '軒先の杉玉が緑になったら新酒の合図です。三種の利き酒は500円。甘酒もあります。',
      'When the cedar ball over the door is green, the new sake is ready. Taste three for ¥500, or try the alcohol-free amazake.',
    ],
    place: ['honmachi', -50, -16],
    pictures: [brewery],
    hours: open('10:00-18:00', 'Wednesday'),
    phone: 31,
  },
  sweets: {
    name: ['御菓子処 千鳥庵', 'Plover Sweets'],
    reading: 'おかしどころちどりあん',
    summary: [
      '三色だんごと、西浜の塩を使った塩大福。',
      'Three-colour dumplings, and rice cakes with a pinch of local salt.',
    ],
    body: [
      '毎朝その日の分だけ作ります。店先の縁台で、お茶と一緒にどうぞ。',
      'Each morning they make only enough for the day. Eat yours with tea on the bench outside.',
    ],
    place: ['honmachi', 116, 130],
    pictures: [sweets, () => shopfront(spring, VERMILION, 2)],
    hours: open('9:00-18:00', 'Tuesday'),
    phone: 32,
  },
  dyer: {
    name: ['藍染工房 なみま', 'Between the Waves Indigo'],
    reading: 'あいぞめこうぼうなみま',
    summary: [
      '海の色の手ぬぐいを、自分で染められます。',
      'Dye your own cloth the colour of the sea.',
    ],
    body: [
      '大漁旗を染めてきた工房です。手ぬぐいの染め体験は約40分、1,500円。エプロンは貸し出します。',
      'The workshop has long dyed the fleet’s flags. Making a hand towel takes forty minutes and costs ¥1,500, apron included.',
    ],
    place: ['honmachi', -316, 110],
    pictures: [dyeYard],
    hours: open('10:00-17:00', 'Monday', 'Tuesday'),
    phone: 33,
  },
  pottery: {
    name: ['うつわ 土と波', 'Clay and Wave Pottery'],
    reading: 'うつわつちとなみ',
    summary: [
      '貝殻の釉薬が青く流れる、ふだん使いの器。',
      'Everyday pots with a running blue glaze made from shells.',
    ],
    body: [
      '米蔵を改装した店に、町の三つの窯の器が並びます。海外への発送もできます。',
      'Work from the town’s three kilns, in a former rice store. They ship abroad.',
    ],
    place: ['honmachi', 380, 16],
    pictures: [pottery],
    hours: open('11:00-18:00', 'Thursday'),
    phone: 34,
  },
  driedFish: {
    name: ['ひもの 浜風屋', 'Sea Breeze Dried Fish'],
    reading: 'ひものはまかぜや',
    summary: [
      '天日と潮風だけで仕上げた干物。',
      'Fish cured by nothing but sun and sea wind.',
    ],
    body: [
      'あじ、さば、かます。買った干物は店先の七輪で焼いて食べられます。',
      'Horse mackerel, mackerel and barracuda. Grill what you buy on the charcoal stove outside.',
    ],
    place: ['minato', 400, -362],
    pictures: [driedFish],
    hours: open('7:00-16:00'),
    phone: 35,
  },
  van: {
    name: ['移動販売 みかん号', 'The Mikan Van'],
    reading: 'いどうはんばいみかんごう',
    summary: [
      '畑から町へ。音楽が聞こえたら手を振って。',
      'From the orchards to your street. Wave when you hear the tune.',
    ],
    body: [
      'みかんと季節の野菜を積んで、町じゅうを回ります。今日の行き先はお電話でおたずねください。',
      'It tours the whole town with mandarins and vegetables. Phone to ask where it is today.',
    ],
    pictures: [farmVan],
    hours: open('10:00-15:00', 'Sunday'),
    phone: 36,
  },
} satisfies Record<string, SampleSpot>;
