import {bilingual} from './bilingual';

export const redeem = bilingual({
  en: {
    titles: {prize: 'Redeem prize', coupon: 'Use coupon'},
    once: 'Once per person',
    repeatable: 'Use as often as you like',
    stamps: 'Stamps: {{collected}} collected, {{required}} needed',
    simulated: 'Stamps from a simulated position: {{simulated}}',
    handOver: 'Show this screen to the staff.',
    pin: 'Staff PIN',
    submit: 'Redeem',
    redeemed: 'Redeemed',
    lastUsed: 'Last used {{time}}',
    useAgain: 'Use again',
    wrongPin: 'Wrong PIN. Tries left: {{left}}',
    locked: 'Too many wrong PINs. Locked for {{time}}',
    notSaved:
      'Not redeemed: it could not be saved. Free some space on this device and try again.',
    refusals: {
      ended: 'Expired. It was valid until {{day}}.',
      coming: 'Not valid until {{day}}.',
      unearned: 'More stamps are needed for this prize.',
    },
  },
  ja: {
    titles: {prize: '景品交換', coupon: 'クーポンを使う'},
    once: 'お一人さま1回限り',
    repeatable: '何度でも使えます',
    stamps: 'スタンプ {{collected}}個（必要数 {{required}}個）',
    simulated: '擬似的な位置情報で取得したスタンプが{{simulated}}個あります',
    handOver: 'この画面をスタッフにお見せください。',
    pin: 'スタッフ用 PIN',
    submit: '引き換える',
    redeemed: '引き換え済み',
    lastUsed: '前回の利用 {{time}}',
    useAgain: 'もう一度使う',
    wrongPin: 'PIN が違います（あと{{left}}回）',
    locked: 'PIN の誤りが続いたためロック中です（あと {{time}}）',
    notSaved:
      '保存できなかったため、引き換えていません。端末の空き容量を増やして、やり直してください。',
    refusals: {
      ended: '期限切れです（{{day}}まで）。',
      coming: '期間外です（{{day}}から）。',
      unearned: 'スタンプが足りません。',
    },
  },
});
