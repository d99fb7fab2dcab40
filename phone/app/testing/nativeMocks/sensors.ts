jest.mock(
  '@react-native-community/geolocation',
  () => require('../fakeLocation').geolocationModule,
);
jest.mock('react-native-ble-plx', () => require('../fakeBeacons').bleModule);
jest.mock(
  'react-native-permissions',
  () => require('../fakePermissions').permissionsModule,
);
jest.mock(
  '@notifee/react-native',
  () => require('../fakeNotifications').notifeeModule,
);
jest.mock('expo', () => ({
  requireOptionalNativeModule: name =>
    name === 'BeaconRanging' && require('react-native').Platform.OS === 'ios'
      ? require('../fakeBeacons').rangingModule
      : null,
}));
