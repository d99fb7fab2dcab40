import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';
import {getReadableVersion, getUniqueId} from 'react-native-device-info';
import type {Device} from './types';

// Left on, its reachability test would call a Google host every minute.
NetInfo.configure({reachabilityShouldRun: () => false});

export const device: Device = {
  appVersion: getReadableVersion(),
  systemId: getUniqueId,
  locale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  watchConnection: onChange =>
    NetInfo.addEventListener(({isConnected, type}) =>
      onChange({
        online: isConnected !== false,
        wifi: type === NetInfoStateType.wifi,
      }),
    ),
};
