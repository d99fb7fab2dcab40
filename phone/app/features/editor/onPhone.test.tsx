import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {pick} from '@react-native-documents/picker';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {unnamedTown} from '@town-guide/core/schemas/town';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {setGenericPassword} from 'react-native-keychain';
import {tokenStore} from '../../services/keychain/tokenStore';
import {pickFiles} from '../../services/pickers/pickFiles';
import {FakeBackend} from '../../testing/FakeBackend';
import {renderApp} from '../../testing/renderApp';

const press = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function signIn() {
  await type('Email', 'clerk@town.example');
  await type('Password', 'a long password');
  await press('Sign in');
}

async function openNewNotice() {
  const backend = new FakeBackend();
  const notices = [];
  Object.assign(backend.routes, {
    'POST /sessions': () => ({token: 'secret', role: 'editor'}),
    'GET /editor/town': () => unnamedTown,
    'GET /editor/notices': () => notices,
    'POST /editor/notices': ({body}) =>
      notices.push({...body, id: 'new', updatedAt: new Date(0).toISOString()}),
  });
  await tokenStore.clear();
  await renderApp('editor/notices/form', {backend});
  await signIn();
  await type('Title', 'Road closed');
  return {backend, notices};
}

afterEach(() => jest.restoreAllMocks());

test('the token is kept in this device’s keychain, and a 401 removes it but not the form', async () => {
  const {backend, notices} = await openNewNotice();
  expect(setGenericPassword).toHaveBeenCalledWith(
    'editor',
    'secret',
    expect.objectContaining({
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    }),
  );

  backend.trouble = 401;
  await press('Publish');
  await screen.findByText(/Your session has ended/);
  expect(await tokenStore.read()).toBeNull();

  backend.trouble = null;
  await signIn();
  await press('Publish');
  await waitFor(() =>
    expect(notices).toMatchObject([{title: 'Road closed', published: true}]),
  );
  const bearers = backend.requests.filter(
    ({headers}) => headers.Authorization === 'Bearer secret',
  );
  expect(bearers.map(({route}) => route)).toContain('POST /editor/notices');
  expect(bearers.filter(({route}) => !route.includes('/editor/'))).toEqual([]);
});

test.each(['ios', 'android'])(
  'the date picker on %s gives the day that was tapped',
  async system => {
    const {notices} = await openNewNotice();
    jest.replaceProperty(Platform, 'OS', system);
    await press('Date');
    const picker =
      system === 'ios'
        ? screen.getByTestId('date-picker').props
        : DateTimePickerAndroid.open.mock.lastCall[0];
    expect(picker).toMatchObject({mode: 'date', timeZoneName: 'UTC'});
    await act(() => picker.onValueChange({}, new Date('2030-03-31T23:30Z')));
    if (system === 'ios') {
      await press('Done');
    }
    await press('Publish');
    await waitFor(() => expect(notices).toMatchObject([{date: '2030-03-31'}]));
  },
);

test('the pickers give typed parts, nothing on cancel, and the cause of a failure', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [
      {
        uri: 'file:///a.jpg',
        fileName: 'a.jpg',
        type: 'image/jpeg',
        fileSize: 9,
      },
    ],
  });
  expect(await pickFiles('picture', 3)).toEqual([
    {
      name: 'a.jpg',
      size: 9,
      part: {uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg'},
    },
  ]);
  pick.mockResolvedValueOnce([
    {uri: 'content://1', name: 'a.gpx', type: null, size: null},
  ]);
  expect(await pickFiles('data', 1)).toMatchObject([
    {part: {type: 'application/octet-stream'}},
  ]);

  launchImageLibrary.mockResolvedValueOnce({didCancel: true});
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect([await pickFiles('picture', 1), await pickFiles('pdf', 1)]).toEqual([
    [],
    [],
  ]);

  launchImageLibrary.mockResolvedValueOnce({
    errorCode: 'others',
    errorMessage: 'No gallery',
  });
  await expect(pickFiles('picture', 1)).rejects.toThrow('No gallery');
});
