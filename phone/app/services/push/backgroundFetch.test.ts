import BackgroundFetch from 'react-native-background-fetch';
import {registerBackgroundFetch} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

test('every task is finished, whether it works, fails or runs out of time', async () => {
  const work = jest
    .fn()
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new Error('No disk'));
  registerBackgroundFetch(work);
  const [[, onEvent, onTimeout]] = jest.mocked(BackgroundFetch.configure).mock
    .calls;
  const [[headless]] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock
    .calls;

  await onEvent('worked');
  await expect(headless({taskId: 'failed'})).rejects.toThrow('No disk');
  await headless({taskId: 'late', timeout: true});
  onTimeout('later');
  expect(jest.mocked(BackgroundFetch.finish).mock.calls.flat()).toEqual([
    'worked',
    'failed',
    'late',
    'later',
  ]);
  expect(work).toHaveBeenCalledTimes(2);
});
