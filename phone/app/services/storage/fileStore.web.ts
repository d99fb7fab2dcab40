import {get, set} from 'idb-keyval';
import type {TextStore} from './textStore';

export const fileStore: TextStore = {
  read: async name => (await get<string>(name)) ?? null,
  write: (name, text) => set(name, text),
};
