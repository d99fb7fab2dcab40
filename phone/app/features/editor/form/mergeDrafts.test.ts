import {mergeDrafts} from './mergeDrafts';

const opened = {
  name: 'Pier',
  phone: '',
  pictures: ['a', 'b'],
  en: {name: '', body: ''},
};

test('changes to different fields are both kept', () => {
  const mine = {...opened, pictures: ['a'], en: {name: 'Pier', body: ''}};
  const theirs = {...opened, phone: '110', en: {name: '', body: 'Long'}};
  expect(mergeDrafts(opened, mine, theirs)).toEqual({
    draft: {
      name: 'Pier',
      phone: '110',
      pictures: ['a'],
      en: {name: 'Pier', body: 'Long'},
    },
    clashes: [],
  });
});

test('a field that both changed keeps what was typed here, and is named unless they agree', () => {
  const mine = {
    ...opened,
    name: 'Mine',
    phone: '110',
    en: {name: 'Mine', body: ''},
  };
  const theirs = {
    ...opened,
    name: 'Theirs',
    phone: '110',
    en: {name: 'Theirs', body: ''},
  };
  expect(mergeDrafts(opened, mine, theirs)).toEqual({
    draft: mine,
    clashes: ['name', 'en.name'],
  });
});
