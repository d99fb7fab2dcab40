// react-native-fs encodes text in JavaScript, which takes seconds for a large town.
import {
  documentDirectory,
  getInfoAsync,
  moveAsync,
  readAsStringAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';
import {Platform} from 'react-native';
import type {TextStore} from './textStore';

const pathOf = (name: string) => `${documentDirectory}${name}.json`;

export const fileStore: TextStore = {
  async read(name) {
    const {exists} = await getInfoAsync(pathOf(name));
    return exists ? readAsStringAsync(pathOf(name)) : null;
  },
  async write(name, text) {
    // On iOS the write is atomic and the move is not; on Android it is the other way round.
    if (Platform.OS === 'ios') {
      return writeAsStringAsync(pathOf(name), text);
    }
    const draft = pathOf(`${name}.draft`);
    await writeAsStringAsync(draft, text);
    await moveAsync({from: draft, to: pathOf(name)});
  },
};
