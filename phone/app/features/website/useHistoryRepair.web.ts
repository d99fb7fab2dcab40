import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

const STEP_BACK_MS = 300;

/**
 * A frame's pages go into the tab's history. Leaving the screen steps back only
 * one of them, which would leave this screen's link in the address bar.
 */
export function useHistoryRepair() {
  const screen = useNavigation();
  useEffect(
    () =>
      screen.addListener('beforeRemove', () => {
        // These entries leave out those of frames. Older browsers lack them.
        const here = window.navigation?.currentEntry;
        const before = here && window.navigation.entries()[here.index - 1];
        setTimeout(() => {
          if (
            before &&
            location.pathname.endsWith('/website') &&
            !document.querySelector('iframe')
          ) {
            window.navigation.traverseTo(before.key);
          }
        }, STEP_BACK_MS);
      }),
    [screen],
  );
}
