jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {
      WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
    },
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      items.set(service, {username, password}),
    ),
    getGenericPassword: jest.fn(
      async ({service}) => items.get(service) ?? false,
    ),
    resetGenericPassword: jest.fn(async ({service}) => items.delete(service)),
  };
});
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {pdf: 'com.adobe.pdf', allFiles: 'public.item'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: props =>
    require('react').createElement('DateTimePicker', {
      ...props,
      testID: 'date-picker',
    }),
  DateTimePickerAndroid: {open: jest.fn()},
}));
