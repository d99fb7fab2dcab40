import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {disk} from './fakeDisk';
import {setAppState} from './fakeForeground';
import {setNetwork} from './fakeNetwork';
import {resetSensors} from './fakeSensors';
import {runningApps} from './runningApps';

// A screen's code is first transformed when it opens, which is slow on a cold cache.
configure({asyncUtilTimeout: 20_000});

beforeEach(async () => {
  await AsyncStorage.clear();
  disk.clear();
  resetSensors();
  setNetwork('cellular');
  setAppState('active');
});

afterEach(() => {
  runningApps.splice(0).forEach(app => app.stop());
  jest.useRealTimers();
  jest.clearAllMocks();
});
