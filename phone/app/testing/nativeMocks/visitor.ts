require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-fs', () => require('../fakeDownloads').fsModule);
jest.mock('@sentry/react-native', () => ({captureException: jest.fn()}));
jest.mock('react-native-webview', () => {
  const {createElement, useImperativeHandle} = require('react');
  const controls = {goBack: jest.fn(), reload: jest.fn()};
  function WebView({ref, ...props}) {
    useImperativeHandle(ref, () => controls);
    return createElement('WebView', {testID: 'web-view', ...props});
  }
  return {WebView, controls};
});
