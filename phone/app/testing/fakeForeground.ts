import {AppState} from 'react-native';

const listeners = new Set<(state: string) => void>();

AppState.addEventListener = (event, listener) => {
  if (event === 'change') {
    listeners.add(listener);
  }
  return {remove: () => listeners.delete(listener)};
};

export function setAppState(state: 'active' | 'background' | 'inactive') {
  AppState.currentState = state;
  listeners.forEach(listener => listener(state));
}
