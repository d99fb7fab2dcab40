import {cacheDirectory, writeAsStringAsync} from 'expo-file-system/legacy';
import Share from 'react-native-share';
import type {ExportFile} from './types';

// The cache is the folder that the share library lets other apps read on Android.
export const exportFile: ExportFile = async ({name, mediaType, text}) => {
  const url = `${cacheDirectory}${encodeURIComponent(name)}`;
  await writeAsStringAsync(url, text);
  await Share.open({url, type: mediaType, failOnCancel: false});
};
