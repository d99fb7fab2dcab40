import {bilingual} from './bilingual';

export const editorPlace = bilingual({
  en: {
    spot: {
      reading: 'Reading in kana',
      readingHint: 'Helps search, and sorts the list by name.',
      category: 'Category',
      summary: 'Summary',
      summaryHint: 'A line or two. It is also sent when the spot is shared.',
      where: 'Where it is',
      address: 'Address',
      contact: 'Contact',
      phone: 'Phone',
      phoneHint: 'One number. Without it there is no Call button.',
      website: 'Website',
      stamp: 'Stamp by Bluetooth',
      beacon: 'Beacon ID',
      beaconHint:
        'Only if a beacon is set up here. Copy it from the label: namespace and instance, or UUID, major and minor.',
    },
    event: {
      title: 'Event dates',
      eventStart: {
        day: 'Start date',
        time: 'Start time',
      },
      eventEnd: {
        day: 'End date',
        time: 'End time',
      },
      hint: 'On the town’s clock ({{zone}}). A blank time means the whole day. An event leaves the list once it ends.',
    },
    geocode: {
      find: 'Find on the map',
      noAddress: 'Type the address first.',
      noTable:
        'The town’s address table has not been loaded; an admin can load it. For now, set the pin on the map.',
      noMatch:
        'That address is not in the town’s table. Check it, or set the pin on the map.',
      building: 'Found the building: {{matched}}',
      block: 'Found the block: {{matched}}',
      district: 'Found only the middle of the district: {{matched}}',
      guess: 'This is only a guess: {{matched}}',
      tooCoarse: 'That is too rough for a stamp. Move the pin to the entrance.',
      replaceTitle: 'Move the pin to a rough position?',
      replace: 'Move the pin',
    },
    position: {
      preview: 'Map of the position',
      onMap: 'Set on map',
      here: 'I am here',
      tap: 'Tap the map to put the pin there.',
      noBaseMap:
        'Taps work, but no streets are shown until an admin loads a base map.',
      lat: 'Latitude',
      lng: 'Longitude',
      paste:
        'Paste “34.8671, 138.3245” or a map link into either box to fill both.',
      far: 'This is {{distance}} from the town’s centre. Check the numbers.',
      taken: 'Your position, accurate to about {{meters}} m.',
      denied:
        'Location is not allowed. Allow it in the device’s settings, or set the pin on the map.',
      rough:
        'Your position is only roughly known here. Check the pin on the map.',
      notFound:
        'Your position could not be found. Try outdoors, or set the pin on the map.',
    },
    hours: {
      title: 'Hours',
      text: 'Opening hours',
      textHint: 'Visitors read this as you write it.',
      understood: 'The weekly schedule can be filled in from this text.',
      fill: 'Fill it in',
      schedule: 'Weekly schedule',
      scheduleHint: 'Lets the guide say “Open now”.',
      weekHint:
        'Write 9:00-17:00, or 11:00-14:00, 18:00-25:00. Leave a closing day blank.',
      closed: 'Closed',
      copyMonday: 'Copy Monday to every day',
      holidays: 'Public holidays',
      holidayModes: {
        usual: 'As usual',
        closed: 'Closed',
        own: 'Other hours',
      },
      holidayHours: 'Hours on public holidays',
      breaks: 'Closed every year',
      breaksHint: 'Month/day, such as 12/29-1/3, 8/15.',
      monthly: 'Closed on {{weekday}} no. {{week}} of each month',
      rules: {
        staysClosed: 'Stays closed when a closing day is a holiday',
        opens: 'Opens when a closing day is a holiday',
        closesNextDay: 'When a closing day is a holiday, closes the next day',
        closesNextWeekday:
          'When a closing day is a holiday, closes the next weekday',
      },
      dropRules: 'Remove',
    },
    course: {
      route: 'Route',
      routeHint:
        'Load a GPX, KML or GeoJSON file, or tap the line out on the map.',
      preview: 'Map of the route',
      load: 'Load a file',
      which: 'Which route in the file?',
      draw: 'Draw it',
      drawHint: 'Tap the start, then each turn.',
      drawn: '{{distance}} so far. Tap the next turn.',
      undo: 'Undo',
      clear: 'Clear',
      distance: 'Distance (km)',
      minutes: 'Time (minutes)',
      figuresHint:
        'Worked out from the line at an easy pace. Change them if you know better.',
      stops: 'Stops, in walking order',
      suggest: 'Suggest stops along the route',
      noneNear: 'No published spot is within 50 m of the route',
      replaceTitle: 'Replace the stops with these?',
      replace: 'Replace the stops',
      unplaced: 'Has no position, so it is not on the map',
      offLine: '{{distance}} from the route',
    },
  },
  ja: {
    spot: {
      reading: 'ふりがな',
      readingHint: '検索と五十音順の並べ替えに使います。',
      category: 'カテゴリー',
      summary: 'ひとこと紹介',
      summaryHint: '1〜2行で。共有するときの文面にも使われます。',
      where: '場所',
      address: '住所',
      contact: '連絡先',
      phone: '電話番号',
      phoneHint: '1件だけ入力します。空欄なら電話ボタンは出ません。',
      website: 'ウェブサイト',
      stamp: 'Bluetooth でのスタンプ',
      beacon: 'ビーコン ID',
      beaconHint:
        'ビーコンを設置した場合だけ入力します。ラベルの Namespace と Instance、または UUID・major・minor を写してください。',
    },
    event: {
      title: '開催日時',
      eventStart: {
        day: '開始日',
        time: '開始時刻',
      },
      eventEnd: {
        day: '終了日',
        time: '終了時刻',
      },
      hint: 'まちの時刻（{{zone}}）で入力します。時刻が空欄なら終日です。終了すると一覧から消えます。',
    },
    geocode: {
      find: '住所から位置を探す',
      noAddress: '先に住所を入力してください。',
      noTable:
        '住所データが未登録です（管理者が登録できます）。今回は地図で位置を指定してください。',
      noMatch:
        '住所データに見つかりません。住所を確かめるか、地図で位置を指定してください。',
      building: '建物の位置が見つかりました：{{matched}}',
      block: '街区の位置が見つかりました：{{matched}}',
      district: '町名の代表点だけが見つかりました：{{matched}}',
      guess: '推測の位置です：{{matched}}',
      tooCoarse: 'スタンプには精度が足りません。ピンを入口に合わせてください。',
      replaceTitle: 'おおよその位置にピンを動かしますか？',
      replace: 'ピンを動かす',
    },
    position: {
      preview: '位置の地図',
      onMap: '地図で指定',
      here: '現在地にする',
      tap: '地図をタップするとピンが移動します。',
      noBaseMap:
        'タップで指定できますが、管理者が背景地図を読み込むまで道路は表示されません。',
      lat: '緯度',
      lng: '経度',
      paste:
        '「34.8671, 138.3245」や地図のリンクを貼り付けると、両方に入ります。',
      far: 'まちの中心から {{distance}} 離れています。数値を確かめてください。',
      taken: '現在地を入力しました（誤差 約{{meters}} m）。',
      denied:
        '位置情報が許可されていません。端末の設定で許可するか、地図で指定してください。',
      rough: 'ここでは現在地の誤差が大きいため、地図でピンを確かめてください。',
      notFound:
        '現在地を取得できませんでした。屋外で試すか、地図で指定してください。',
    },
    hours: {
      title: '営業時間',
      text: '営業時間・休み',
      textHint: '書いたとおりに表示されます。',
      understood: 'この文から週間予定を入力できます。',
      fill: '入力する',
      schedule: '週間予定',
      scheduleHint: '「営業中」の表示に使います。',
      weekHint:
        '9:00-17:00 や 11:00-14:00, 18:00-25:00 のように入力します。定休日は空欄にします。',
      closed: '休み',
      copyMonday: '月曜日を全曜日にコピー',
      holidays: '祝日',
      holidayModes: {
        usual: '曜日どおり',
        closed: '休み',
        own: '別の時間',
      },
      holidayHours: '祝日の時間',
      breaks: '毎年の休業日',
      breaksHint: '例：12/29-1/3, 8/15',
      monthly: '毎月第{{week}}{{weekday}}曜日は休み',
      rules: {
        staysClosed: '定休日は祝日でも休み',
        opens: '定休日が祝日なら営業',
        closesNextDay: '定休日が祝日なら翌日休み',
        closesNextWeekday: '定休日が祝日なら翌平日休み',
      },
      dropRules: '解除',
    },
    course: {
      route: 'ルート',
      routeHint:
        'GPX・KML・GeoJSON を読み込むか、地図をタップして線を引きます。',
      preview: 'ルートの地図',
      load: 'ファイル読込',
      which: 'どのルートを使いますか？',
      draw: '地図に描く',
      drawHint: '出発点と、曲がり角を順にタップします。',
      drawn: 'ここまで {{distance}}。次の角をタップ',
      undo: '1つ戻す',
      clear: '全部消す',
      distance: '距離（km）',
      minutes: '所要時間（分）',
      figuresHint:
        'ルートからゆっくり歩く速さで計算します。書き換えることもできます。',
      stops: '立ち寄り先（歩く順）',
      suggest: 'ルート沿いのスポットを提案',
      noneNear: 'ルートから 50 m 以内に公開中のスポットはありません',
      replaceTitle: '立ち寄り先を入れ替えますか？',
      replace: '入れ替える',
      unplaced: '位置が未登録のため、地図には出ません',
      offLine: 'ルートから {{distance}} 離れています',
    },
  },
});
