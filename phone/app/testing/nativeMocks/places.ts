process.env.EXPO_PUBLIC_MAPS_KEY = 'test-key';

// The map's parts become host elements with test ids: `google-map`, `marker` and `polyline`.
jest.mock('react-native-maps', () => {
  const {createElement, useEffect, useImperativeHandle} = require('react');
  const camera = {animateCamera: jest.fn(), setCamera: jest.fn()};
  function GoogleMap({ref, ...props}) {
    useImperativeHandle(ref, () => camera);
    const {onMapReady} = props;
    useEffect(() => onMapReady(), [onMapReady]);
    return createElement('GoogleMap', {testID: 'google-map', ...props});
  }
  return {
    __esModule: true,
    default: GoogleMap,
    camera,
    PROVIDER_GOOGLE: 'google',
    Marker: jest.fn(props =>
      createElement('Marker', {testID: 'marker', ...props}),
    ),
    Polyline: props =>
      createElement('Polyline', {testID: 'polyline', ...props}),
  };
});
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {
    open: jest.fn(async () => ({})),
    shareSingle: jest.fn(async () => ({})),
  },
  Social: {Twitter: 'twitter', Facebook: 'facebook'},
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  __esModule: true,
  default: {setString: jest.fn()},
}));
