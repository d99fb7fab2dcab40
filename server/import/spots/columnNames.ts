import type {ImportField} from '@town-guide/core/schemas/imports';
import {foldHeadings as names, GEOMETRY} from '../table/table';

/** Headings that make every row of a file an event. */
export const eventNameHeadings = names(
  'イベント名 イベント名称 行事名 催し名 催事名 eventName eventTitle',
);

/** Headings that make an event of each row with a date, whatever its category. */
export const eventDateHeadings = names('開催日 開催日時 eventDate');

/** The headings that each field goes by, the most exact first. */
export const headingsOf: Record<ImportField, string[]> = {
  name: names(`名称 イベント名 イベント名称 行事名 催し名 催事名 施設名 施設名称 施設の名称 店舗名 店舗名称 店名
    スポット名 スポット名称 観光地名 観光スポット名 観光施設名 文化財名 文化財名称 文化財の名称 公園名 医療機関名 病院名
    学校名 避難所名 避難場所名 事業所名 地点名称 地点名 名称_日本語 名前 タイトル name name_ja spotName facilityName
    shopName storeName eventName eventTitle title placeName place spot facility 屋号 施設 場所名 場所名称 会場名 事業者名`),
  reading:
    names(`名称_カナ イベント名_カナ 名称_かな 名称_ふりがな 名称_フリガナ 名称_よみ 施設名_カナ 施設名_かな 施設名_ふりがな
    施設名_フリガナ 店舗名_カナ 店名_カナ 学校名カナ表記 事業者名カナ カタカナ ふりがな フリガナ よみがな ヨミガナ 読み仮名 読み よみ カナ かな reading kana nameKana
    fullNameInKana furigana yomi`),
  category:
    names(`category カテゴリー カテゴリ 区分1 区分 分類 大分類 文化財分類 種別 種類 ジャンル 業種 施設種別 施設分類
    施設区分 指定区分 区分2 中分類 小分類 classification categories genre type kind amenity tourism`),
  summary: names(
    '概要 要約 キャッチコピー キャッチフレーズ summary overview shortDescription tagline',
  ),
  body: names(`説明 説明文 紹介文 紹介 解説 内容 詳細 本文 施設概要 見どころ コメント description body details
    detail about desc comment text`),
  address:
    names(`所在地_連結表記 住所 所在地 住所_連結表記 施設住所 施設所在地 店舗住所 所在地_住所 住所表記 住所1 所在 address
    fullAddress streetAddress addr addr_full address1 location adress`),
  building: names(
    '方書 建物名等_方書 建物名 住所2 所在地2 katagaki building buildingName address2',
  ),
  lat: names(
    '緯度_世界測地系 緯度 北緯 緯度_10進 latitude lat location.lat geo.lat Y座標 y',
  ),
  lng: names(
    '経度_世界測地系 経度 東経 経度_10進 longitude lng lon long location.lng location.lon geo.long X座標 x',
  ),
  position:
    names(`${GEOMETRY} 緯度経度 座標 位置情報 位置 latlng latlon latlong latitudeLongitude coordinates coords
    position wkt gps`),
  phone:
    names(`電話番号 連絡先電話番号 電話 TEL 施設電話番号 代表電話番号 代表電話 問い合わせ先電話番号 問合せ先電話番号 お問い合わせ電話番号
    phone phoneNumber telephone telephoneNumber telNo contactPhone 連絡先 問い合わせ先 問合せ先 お問い合わせ お問い合わせ先 お問合せ先 contact`),
  hours:
    names(`営業時間 開館時間 開園時間 利用時間 利用可能時間 開場時間 開放時間 提供時間 開庁時間 診療時間 拝観時間 開催時間 開設時間
    診療日時特記事項    利用可能日時特記事項 利用可能時間特記事項 hours openingHours businessHours openHours availableDateNote 時間`),
  openDays: names(
    '利用可能曜日 利用可能日 診療曜日 営業曜日 営業日 開館日 開館曜日 availableDate openDays',
  ),
  closedDays:
    names(`休業日 定休日 休館日 休園日 休診日 閉館日 休場日 休み 休日 closedDays closingDays closingDay closed holidays
    holiday regularHoliday`),
  startTime: names(
    '開始時間 利用開始時間 利用可能開始時間 診療開始時間 開始時刻 営業開始時間 開店時間 開館時刻 startTime openingTime openTime opens',
  ),
  endTime: names(
    '終了時間 利用終了時間 利用可能終了時間 診療終了時間 終了時刻 営業終了時間 閉店時間 閉館時間 閉館時刻 endTime closingTime closeTime closes',
  ),
  startDate:
    names(`開始日 開催日 開始日時 開催日時 開催開始日 開催期間 実施日 eventStart startDate eventDate start 日付 日程 日時
    date`),
  endDate: names('終了日 終了日時 開催終了日 eventEnd endDate end'),
  dateNote: names(
    '開始日時特記事項 開催日時特記事項 日時特記事項 dateNote startDateNote',
  ),
  image: names(
    '画像 画像URL 写真 写真URL イメージ image images imageUrl imageUrls photo photos photoUrl picture',
  ),
  webUrl:
    names(`URL ホームページ ホームページURL HP HPアドレス ウェブサイト Webサイト 公式サイト 公式HP 関連URL コンテンツURL リンク webUrl
    website web homepage link referenceObject`),
  beaconId: names('ビーコンID beaconId beacon'),
  nameEn:
    names(`名称_英語 名称_英字 イベント名_英語 施設名_英語 英語名 英語名称 英語表記 name_en nameEnglish englishName
    fullNameInRomaji`),
  summaryEn: names('概要_英語 summary_en summaryEnglish summaryInRomaji'),
  bodyEn: names(
    '説明_英語 description_en descriptionEng descriptionEnglish englishDescription body_en',
  ),
  addressEn: names('住所_英語 所在地_英語 address_en addressEnglish'),
  sourceId: names(
    'ID NO 番号 管理番号 整理番号 施設ID 通し番号 連番 identification sourceId',
  ),
};

/** The newer national columns can give an address in parts only. */
export const addressPartHeadings = names(
  '所在地_都道府県 所在地_市区町村 所在地_町字 所在地_番地以下',
);

/** Older files name the city on every row, so these are an address only beside 番地. */
export const olderAddressPartHeadings = names(
  '都道府県名 都道府県 市区町村名 市区町村 町名 町字 番地',
);

/** The minutes and seconds, where a column holds only the degrees. */
export const finerHeadings = {
  lat: names('緯度_分 緯度_秒'),
  lng: names('経度_分 経度_秒'),
};

/** Columns that visitors want but a spot has no field for. They follow the description, a line each. */
export const details = [
  {ja: '状態', en: 'Status', headings: names('状態 営業状況 開催状況')},
  {
    ja: '場所',
    en: 'Venue',
    headings: names('場所名称 会場 開催場所 場所 placeName venue'),
  },
  {ja: '設置位置', en: 'Where', headings: names('設置位置')},
  {
    ja: '料金',
    en: 'Price',
    headings: names(
      '料金_基本 料金_詳細 料金 入館料 入場料 basicPrice detailPrice price fee admission',
    ),
  },
  {ja: '申込', en: 'Booking', headings: names('参加申込方法 申込方法 booking')},
  {
    ja: 'アクセス',
    en: 'Access',
    headings: names('アクセス方法 アクセス 交通 交通アクセス access'),
  },
  {
    ja: '駐車場',
    en: 'Parking',
    headings: names('駐車場情報 駐車場 parkingInformation parking'),
  },
  {
    ja: 'バリアフリー',
    en: 'Accessibility',
    headings: names(
      'バリアフリー情報 バリアフリー詳細情報_他_備考 accessibility',
    ),
  },
  {
    ja: '備考',
    en: 'Note',
    headings: names('備考 特記事項 注意事項 note notes remark remarks'),
  },
];
