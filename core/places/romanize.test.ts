import {romanizedName} from './romanize';

test.each([
  ['焼津神社', 'ヤイヅジンジャ', 'Yaizu Jinja'],
  ['亀の井ホテル焼津', 'カメノイホテルヤイヅ', 'Kamenoi Hoteru Yaizu'],
  ['まぐろ一本', 'マグロイッポン', 'Maguro Ippon'],
  ['ラーメン', undefined, 'Ramen'],
  ['カフェ　セレサ', '', 'Kafe Seresa'],
  ['長久寺', undefined, null],
  ['Pao Story', 'パオストーリー', null],
])('%s read %s is %s', (name, reading, expected) => {
  expect(romanizedName({name, reading})).toBe(expected);
});
