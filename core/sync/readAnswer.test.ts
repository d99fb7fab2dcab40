import {perKind} from '../schemas/content';
import {readAnswer} from './readAnswer';

const updatedAt = '2030-01-01T00:00:00.000Z';
const answerWith = (spots: unknown[]) => ({
  ...perKind(() => []),
  updatedAt,
  full: true,
  town: null,
  accessInfo: null,
  removed: [],
  spots,
});
const spots = (count: number) =>
  Array.from({length: count}, (_, index) => ({
    id: `spot-${index}`,
    name: 'Shrine',
    category: index === 150 ? 'unheard of' : 'history',
    updatedAt,
  }));

test('a large answer is read whole, with pauses, and a small one with none', async () => {
  const pause = jest.fn(async () => {});
  await readAnswer(answerWith(spots(20)), pause);
  expect(pause).not.toHaveBeenCalled();

  const answer = await readAnswer(answerWith(spots(1000)), pause);
  expect(pause).toHaveBeenCalledTimes(10);
  expect(answer.spots).toHaveLength(999);
  expect(answer.removed).toEqual([{kind: 'spots', id: 'spot-150'}]);
});

test.each([null, 'text', {}, {id: 1}])(
  'an answer that lists %j as an item is refused',
  item => expect(readAnswer(answerWith([item]))).rejects.toThrow(),
);
