import {sortByDistance, sortByName} from './sorting';
import {aSpot, namesOf} from './testing/aSpot';

test('nearest comes first, and a place with no position last', () => {
  const spots = [
    aSpot('nowhere'),
    aSpot('1.1 km north', {lat: 35.01, lng: 138}),
    aSpot('1.0 km east', {lat: 35, lng: 138.011}),
  ];
  expect(namesOf(sortByDistance(spots, {lat: 35, lng: 138}))).toEqual([
    '1.0 km east',
    '1.1 km north',
    'nowhere',
  ]);
});

test('Japanese names sort as a dictionary has their readings', () => {
  const inOrder = [
    aSpot('Ｂａｒ'),
    aSpot('cafe'),
    aSpot('鰻屋', {reading: 'ウナギヤ'}),
    aSpot('カード'),
    aSpot('外苑', {reading: 'がいえん'}),
    aSpot('（株）かつお'),
    aSpot('観音堂', {reading: 'ｶﾝﾉﾝﾄﾞｳ'}),
    aSpot('一番', {reading: 'わん'}),
    aSpot('亜'),
  ];
  expect(sortByName([...inOrder].reverse(), 'ja')).toEqual(inOrder);
});

test('in English they sort by the English or romanised name', () => {
  const inOrder = [
    aSpot('城', {reading: 'しろ', en: {name: 'Castle'}}),
    aSpot('浜', {reading: 'はま'}),
    aSpot('海', {reading: 'うみ'}),
  ];
  expect(sortByName([...inOrder].reverse(), 'en')).toEqual(inOrder);
});
