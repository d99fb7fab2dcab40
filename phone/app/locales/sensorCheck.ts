import {bilingual} from './bilingual';

export const sensorCheck = bilingual({
  en: {
    intro:
      'Stand where visitors will stand, and see whether a stamp can be had there.',
    position: 'Position',
    noPosition: 'No position yet.',
    accuracy: 'Accuracy ±{{meters}} m, {{seconds}} s ago',
    goodFix: 'Good enough for a stamp',
    poorFix: 'Too rough: a stamp takes ±30 m',
    nearest: 'Nearest spot: {{name}}, {{distance}}',
    beacons: 'Beacons in range',
    listening: 'Listening. None heard yet.',
    unassigned: 'No spot has this id',
    strong: '{{rssi}} dBm, close enough for a stamp',
    faint: '{{rssi}} dBm, too faint for a stamp',
    onIos:
      'An iPhone hears an iBeacon only when a published spot has its UUID.',
    copy: 'Copy {{value}}',
  },
  ja: {
    intro: '来訪者が立つ場所で、スタンプを押せるかどうかを確認できます。',
    position: '現在地',
    noPosition: '現在地はまだ取得できていません。',
    accuracy: '精度 ±{{meters}} m、{{seconds}} 秒前',
    goodFix: 'スタンプに十分な精度',
    poorFix: '精度不足（±30 m 以内が必要）',
    nearest: '最寄りのスポット：{{name}}、{{distance}}',
    beacons: '受信中のビーコン',
    listening: '受信を待っています。',
    unassigned: 'この ID のスポットはありません',
    strong: '{{rssi}} dBm、スタンプを押せます',
    faint: '{{rssi}} dBm、電波が弱く押せません',
    onIos:
      'iPhone は、公開中のスポットに登録された UUID の iBeacon だけを受信します。',
    copy: '{{value}} をコピー',
  },
});
