import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** Names the browser's tab, history entry and bookmark after the screen in front. */
export function useWindowTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      document.title = title;
    }, [title]),
  );
}
