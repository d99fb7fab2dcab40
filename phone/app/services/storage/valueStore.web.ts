import type {TextStore} from './textStore';

export const valueStore: TextStore = {
  read: async name => localStorage.getItem(name),
  write: async (name, text) => localStorage.setItem(name, text),
  watch(onWrite) {
    const listening = new AbortController();
    window.addEventListener(
      'storage',
      ({key, newValue}) => key && newValue && onWrite(key, newValue),
      listening,
    );
    return () => listening.abort();
  },
};
