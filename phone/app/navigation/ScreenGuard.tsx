import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../state/hooks';
import {EmptyState} from '../ui/EmptyState';
import {ErrorBoundary} from '../ui/ErrorBoundary';
import {Screen} from '../ui/Screen';

/** Keeps an error inside the screen that threw it. */
function ScreenGuard({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {reportError} = useServices();
  const fallback = (retry: () => void) => (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashed')}
        hint={t('common.crashedHint')}
        action={{label: t('common.retry'), onPress: retry}}
      />
    </Screen>
  );
  return (
    <ErrorBoundary onError={reportError} fallback={fallback}>
      {children}
    </ErrorBoundary>
  );
}

export const guardedLayout = ({children}: {children: ReactNode}) => (
  <ScreenGuard>{children}</ScreenGuard>
);
