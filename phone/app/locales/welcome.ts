import {bilingual} from './bilingual';

export const welcome = bilingual({
  en: {
    title: 'Walk the town, collect its stamps',
    intro:
      'Allow what you like and skip the rest.\nYou can change it later in Settings.',
    granted: 'Allowed',
    blocked: 'Denied',
    unsupported: 'App only',
    start: 'Continue',
    skip: 'Skip and continue',
  },
  ja: {
    title: 'まちを歩いて、\nスタンプを集めよう',
    intro: '使いたいものだけ許可してください。\nあとから設定で変更できます。',
    granted: '許可済み',
    blocked: '不許可',
    unsupported: 'アプリのみ',
    start: 'はじめる',
    skip: 'スキップしてはじめる',
  },
});
