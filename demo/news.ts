import type {ContentLink} from '@town-guide/core/schemas/fields';
import {noticeInputSchema} from '@town-guide/core/schemas/notice';
import {pushInputSchema} from '@town-guide/core/schemas/push';
import {shiftDay, type Day} from '@town-guide/core/time/townTime';
import {RALLY_ID} from './offers';
import type {Bilingual} from './spots/sampleSpot';
import {sampleNote} from './town';

type News = {
  title: Bilingual;
  body: Bilingual;
  link?: [ContentLink['linkType'], string];
};

const notices: Record<string, News & {daysAgo: number}> = {
  lanternNews: {
    daysAgo: 0,
    title: ['灯籠まつりまで、あと3日', 'Three days until the Lantern Festival'],
    body: [
      '当日は17時から、めがね橋の周辺が歩行者専用になります。浴衣でお越しの方には灯籠を一つ差し上げます。',
      'The streets round Spectacles Bridge close to cars from 17:00. Come in a yukata and your lantern is free.',
    ],
    link: ['spot', 'lanterns'],
  },
  trailNews: {
    daysAgo: 2,
    title: [
      '城山の遊歩道が全線開通しました',
      'The castle hill path is open again',
    ],
    body: [
      '白糸の滝へ下りる石段の修理が終わりました。城跡から温泉まで、通して歩けます。',
      'The steps down to White Thread Falls have been mended, so you can walk all the way from the ruins to the hot spring.',
    ],
    link: ['course', 'castleHill'],
  },
  bathNews: {
    daysAgo: 4,
    title: ['月の湯が半額になるクーポン', 'Half price at the Moon Hot Spring'],
    body: [
      '受付でクーポンの画面をお見せください。お一人一回かぎりです。',
      'Show the coupon at the front desk. It can be used once.',
    ],
    link: ['coupon', 'hotSpringCoupon'],
  },
  rallyNews: {
    daysAgo: 7,
    title: [
      '城下町スタンプラリーが始まりました',
      'The Old Town Stamp Rally has begun',
    ],
    body: [
      '六か所のうち五か所をめぐると、駅の観光案内所で藍染の手ぬぐいを差し上げます。',
      'Visit five of the six places and collect an indigo hand towel from the visitor centre at the station.',
    ],
    link: ['rally', RALLY_ID],
  },
  drillNews: {
    daysAgo: 11,
    title: ['避難所を確かめておきましょう', 'Know your evacuation shelter'],
    body: [
      '毎月1日の正午に、防災無線の試験放送を行います。この機会に、避難所までの道をご確認ください。',
      'The warning speakers are tested at noon on the first of each month. Take the chance to check your way to the shelter.',
    ],
    link: ['spot', 'shelter'],
  },
  sampleNews: {
    daysAgo: 14,
    title: ['この町はサンプルです', 'This town is a sample'],
    body: sampleNote,
  },
};

const pushes: News[] = [
  {
    title: ['凪ノ浦へようこそ', 'Welcome to Naginoura'],
    body: [
      'はじめての方には、駅から歩ける城下町めぐりがおすすめです。',
      'First time here? The Old Town Loop starts right at the station.',
    ],
    link: ['course', 'oldTown'],
  },
  {
    title: ['まもなく灯籠まつり', 'The Lantern Festival is nearly here'],
    body: [
      '三千の灯籠が鈴川を流れます。',
      'Three thousand lanterns will float down the Suzu River.',
    ],
    link: ['notice', 'lanternNews'],
  },
];

const fieldsOf = ({title, body, link}: News) => ({
  title: title[0],
  body: body[0],
  linkType: link?.[0],
  linkId: link?.[1],
  en: {title: title[1], body: body[1]},
});

export const noticeInputs = (today: Day) =>
  Object.entries(notices).map(([id, notice]) => ({
    id,
    input: noticeInputSchema.parse({
      ...fieldsOf(notice),
      date: shiftDay(today, -notice.daysAgo),
      published: true,
    }),
  }));

export const pushInputs = () =>
  pushes.map((push, index) =>
    pushInputSchema.parse({id: `samplePush${index}`, ...fieldsOf(push)}),
  );
