// Each file in this folder runs before every phone test, and stands in for native modules.
process.env.EXPO_PUBLIC_SERVER_URL = 'https://town.example';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  ...require('@react-native-community/netinfo/jest/netinfo-mock'),
  ...require('../fakeNetwork').netInfoModule,
}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  'expo-file-system/legacy',
  () => require('../fakeDisk').fileSystemModule,
);
jest.mock('expo-image', () => ({
  Image: Object.assign(
    props => require('react').createElement('ExpoImage', props),
    {prefetch: jest.fn(async () => true)},
  ),
}));
jest.mock('@react-native-vector-icons/ionicons/static', () => ({
  Ionicons: 'Ionicons',
}));
