import {admitFixes, startFixOrder} from './fixOrder';
import {fixAt} from './testing/rallyFixtures';

/** Delivers each batch at its clock time, and lists the seconds of the fixes let in. */
function admitted(start: number, ...batches: [now: number, fixes: number[]][]) {
  let order = startFixOrder(start * 1000);
  return batches.flatMap(([now, times]) => {
    const fixes = times.map(time => fixAt(time, 0));
    const result = admitFixes(order, fixes, now * 1000);
    order = result.order;
    return [
      ...(result.restarted ? ['restart'] : []),
      ...result.fixes.map(fix => fix.time / 1000),
    ];
  });
}

test('a cached fix from before the watcher started is dropped', () => {
  expect(admitted(100, [100, [70]], [101, [101]])).toEqual([101]);
});

test('a batch delivered late still counts', () => {
  expect(admitted(0, [900, [10, 20, 45]])).toEqual([10, 20, 45]);
});

test('ordering starts afresh when the clock is set back', () => {
  expect(admitted(4000, [4001, [4001]], [402, [401]], [403, [403]])).toEqual([
    4001,
    'restart',
    401,
    403,
  ]);
});

test('one fix dated far ahead does not shut out the rest', () => {
  expect(admitted(0, [1, [99_999]], [2, [2]])).toEqual([99_999, 'restart', 2]);
});

test("a receiver whose time runs ahead of the phone's is left alone", () => {
  expect(admitted(0, [1, [601]], [2, [601, 602]])).toEqual([601, 602]);
});
