const listeners = new Set<(state: object) => void>();
let type = 'cellular';
const state = () => ({type, isConnected: type !== 'none'});

export function setNetwork(next: 'wifi' | 'cellular' | 'none') {
  type = next;
  listeners.forEach(listener => listener(state()));
}

export const hasNetwork = () => type !== 'none';

const addEventListener = listener => {
  listeners.add(listener);
  listener(state());
  return () => listeners.delete(listener);
};

export const netInfoModule = {
  __esModule: true,
  default: {configure() {}, addEventListener},
};
