import {withoutCrowdedCaptions} from './captions';

/** At zoom 16, a ten-thousandth of a degree is about 5 screen points. */
const pin = (caption: string, east: number, south = 0) => ({
  caption,
  at: {lat: 35 - south / 1e4, lng: 138 + east / 1e4},
});
const captionsOf = (...pins) =>
  withoutCrowdedCaptions(pins, 16).map(own => own.caption);

test('short names fit side by side where long ones do not', () => {
  expect(captionsOf(pin('寺', 0), pin('社', 12))).toEqual(['寺', '社']);
  expect(
    captionsOf(pin('焼津漁業資料館', 0), pin('なんばん記念館', 12)),
  ).toEqual(['焼津漁業資料館', undefined]);
});

test('a name never covers the pin below it', () => {
  expect(captionsOf(pin('寺', 0), pin('社', 0, 9))).toEqual([undefined, '社']);
});
