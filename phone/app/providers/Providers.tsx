import {useEffect, useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {i18n} from '../locales';
import type {AppStore} from '../state/store';
import {Toasts} from '../ui/Toasts';
import type {Runtime} from './runtime';

type Props = {runtime: Promise<Runtime>; children: ReactNode};

export function Providers({runtime, children}: Props) {
  const [store, setStore] = useState<AppStore>();
  useEffect(
    () => void runtime.then(started => setStore(started.store)),
    [runtime],
  );
  if (!store) {
    return null;
  }
  return (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="dark-content" />
          {children}
          <Toasts />
        </SafeAreaProvider>
      </I18nextProvider>
    </Provider>
  );
}
