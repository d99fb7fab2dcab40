import {bilingual} from './bilingual';

export const sensors = bilingual({
  en: {
    title: 'Location and Bluetooth',
    betweenSentences: ' ',
    allow: 'Allow',
    turnOn: 'Turn on',
    openSettings: 'Open settings',
    notNow: 'Not now',
    names: {
      location: 'Location',
      background: 'Background location',
      bluetooth: 'Bluetooth',
      notifications: 'Notifications',
      rallyAlerts: 'Rally alerts',
    },
    uses: {
      location:
        'Shows how far places are, and stamps your card when you arrive.',
      background: 'Keeps walks and stamps going with the phone in your pocket.',
      bluetooth: 'Finds stamp beacons indoors, where GPS is weak.',
      notifications: 'Tells you of town news, new stamps and events close by.',
      rallyAlerts: 'Tells you of missing stamps, events and sights close by.',
    },
    battery:
      'GPS keeps running in the background, which can drain the battery heavily.',
    backgroundWhen:
      'It runs only during a walk, or while rally alerts are on. Your position never leaves this phone.',
    backgroundHow:
      'When the phone asks, choose to allow location all the time.',
    location: {
      switchedOff: 'Location is switched off in this app.',
      deviceOff: 'Location is turned off on this phone.',
      askable: 'Location is not allowed yet.',
      blocked: 'Location is denied.',
      approximate: 'Only your approximate location is shared.',
    },
    inBrowser: 'Allow it in this site’s settings, beside the address bar.',
    noDistances: 'Distances are not shown.',
    roughDistances: 'Distances are rough.',
    beaconOnly: 'Stamps work only at spots with a beacon.',
    noStamps: 'Stamps cannot be collected.',
    bluetooth: {
      unsupported: 'Beacons cannot be heard on this device.',
      switchedOff: 'Bluetooth is switched off in this app.',
      askable: 'Bluetooth is not allowed yet.',
      blocked: 'Bluetooth is denied.',
      deviceOff: 'Bluetooth is turned off on this phone.',
      needsLocation: 'This phone hears beacons only with precise location on.',
    },
    gpsOnly: 'Stamps work by GPS only.',
    backgroundDenied:
      'The phone’s settings do not allow location all the time, so it stops with the screen off.',
    phoneOnly: 'Only in the phone app.',
    notificationsDenied:
      'Notifications are not allowed, so alerts cannot be shown.',
    channels: {
      news: 'Town news',
      stamps: 'New stamps',
      nearby: 'Nearby places',
      walk: 'Walks',
      sensors: 'Background location',
    },
    service: {
      title: 'Using your location',
      body: 'For walks, stamps and nearby alerts',
      stop: 'Stop',
    },
    lost: {
      title: 'Location has stopped',
      body: 'Walks and GPS stamps are on hold. Open the app to turn it back on.',
    },
    nearby: {
      stamp: 'A stamp is close by',
      event: 'An event is on close by',
      sight: 'A sight is close by',
    },
    check: 'Sensor check',
  },
  ja: {
    title: '位置情報と Bluetooth',
    betweenSentences: '',
    allow: '許可する',
    turnOn: 'オンにする',
    openSettings: '設定を開く',
    notNow: '今はしない',
    names: {
      location: '位置情報',
      background: 'バックグラウンド位置情報',
      bluetooth: 'Bluetooth',
      notifications: '通知',
      rallyAlerts: 'ラリー通知',
    },
    uses: {
      location: 'スポットまでの距離を表示し、到着するとスタンプを押します。',
      background: 'ポケットに入れたままでも、散策とスタンプ集めを続けます。',
      bluetooth: 'GPS が届きにくい屋内で、スタンプのビーコンを見つけます。',
      notifications: 'まちのお知らせ、スタンプ、近くのイベントをお伝えします。',
      rallyAlerts: '近くの未取得スタンプ、イベント、見どころをお知らせします。',
    },
    battery:
      'バックグラウンドで GPS が動き続けるため、電池を大きく消耗することがあります。',
    backgroundWhen:
      '使うのは散策中と、ラリー通知がオンの間だけです。位置情報が端末の外に送られることはありません。',
    backgroundHow: '端末の確認画面では「常に許可」を選んでください。',
    location: {
      switchedOff: 'アプリの設定で位置情報がオフになっています。',
      deviceOff: '端末の位置情報がオフになっています。',
      askable: '位置情報がまだ許可されていません。',
      blocked: '位置情報が許可されていません。',
      approximate: 'おおよその位置情報のみ許可されています。',
    },
    inBrowser: 'アドレスバー横のサイト設定から許可してください。',
    noDistances: '距離は表示されません。',
    roughDistances: '距離は目安です。',
    beaconOnly: 'スタンプはビーコンのあるスポットでのみ押せます。',
    noStamps: 'スタンプは押せません。',
    bluetooth: {
      unsupported: 'この端末ではビーコンを受信できません。',
      switchedOff: 'アプリの設定で Bluetooth がオフになっています。',
      askable: 'Bluetooth がまだ許可されていません。',
      blocked: 'Bluetooth が許可されていません。',
      deviceOff: '端末の Bluetooth がオフになっています。',
      needsLocation: 'この端末では、ビーコンの受信に正確な位置情報が必要です。',
    },
    gpsOnly: 'スタンプは GPS でのみ押せます。',
    backgroundDenied:
      '端末の設定で、位置情報が「常に許可」でないため、画面オフの間は止まります。',
    phoneOnly: 'スマートフォンアプリでのみ使えます。',
    notificationsDenied:
      '通知が許可されていないため、お知らせを表示できません。',
    channels: {
      news: 'まちのお知らせ',
      stamps: 'スタンプ獲得',
      nearby: '近くのスポット',
      walk: '散策',
      sensors: 'バックグラウンド位置情報',
    },
    service: {
      title: '位置情報を使用しています',
      body: '散策、スタンプ、近くのお知らせに使います',
      stop: '停止',
    },
    lost: {
      title: '位置情報が止まりました',
      body: '散策と GPS のスタンプを中断しています。アプリを開いてオンに戻してください。',
    },
    nearby: {
      stamp: '近くにスタンプがあります',
      event: '近くでイベントがあります',
      sight: '近くに見どころがあります',
    },
    check: 'センサーの確認',
  },
});
