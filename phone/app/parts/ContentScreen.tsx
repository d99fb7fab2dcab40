import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {useAppSelector} from '../state/hooks';
import {EmptyState} from '../ui/EmptyState';
import {Screen, ScrollColumn} from '../ui/Screen';
import {Skeleton} from '../ui/Skeleton';
import {CopyStatus} from './CopyStatus';
import {RefreshButton, useRefresh} from './Refresh';
import {StorageWarning} from './StorageWarning';

/** Until the first download, an empty list would wrongly claim that nothing is published. */
export function WhenDownloaded({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {refreshing, onRefresh} = useRefresh();
  const downloaded = useAppSelector(state => state.content !== null);
  const failed = useAppSelector(state => state.sync.failed);
  if (downloaded) {
    return children;
  }
  return failed && !refreshing ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.neverSynced')}
      hint={t('common.neverSyncedHint')}
      action={{label: t('common.retry'), onPress: onRefresh}}
    />
  ) : (
    <Skeleton />
  );
}

type Props = ComponentProps<typeof Screen> & {
  /** For a screen that is of use before the first download. */
  alwaysShown?: boolean;
};

/** A screen that draws from the local copy: it can refresh it, and says when it is stale or missing. */
export function ContentScreen({
  children,
  actions,
  alwaysShown,
  ...screen
}: Props) {
  return (
    <Screen
      {...screen}
      actions={
        <>
          <RefreshButton />
          {actions}
        </>
      }>
      <CopyStatus />
      <StorageWarning />
      {alwaysShown ? children : <WhenDownloaded>{children}</WhenDownloaded>}
    </Screen>
  );
}

/** A scrolling column with pull to refresh. A LongList takes `useRefresh()` as props instead. */
export function RefreshableColumn(props: ComponentProps<typeof ScrollColumn>) {
  return (
    <ScrollColumn
      {...props}
      refreshControl={<RefreshControl {...useRefresh()} />}
    />
  );
}
