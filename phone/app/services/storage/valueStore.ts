import AsyncStorage from '@react-native-async-storage/async-storage';
import type {TextStore} from './textStore';

/** For small values. Android cannot read back one over about 2 MB. */
export const valueStore: TextStore = {
  read: name => AsyncStorage.getItem(name),
  write: (name, text) => AsyncStorage.setItem(name, text),
};
