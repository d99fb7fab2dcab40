import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../ui/EmptyState';
import {ScrollColumn} from '../../../ui/Screen';
import {Skeleton} from '../../../ui/Skeleton';

export type Query<Data> = {
  data?: Data;
  error?: {message?: string};
  isFetching: boolean;
  refetch: () => unknown;
};

/** Stands in for what has not been read from the server. */
export function NotLoaded({query}: {query: Query<unknown>}) {
  const {t} = useTranslation();
  return query.error && !query.isFetching ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('editor.notLoaded')}
      hint={query.error.message}
      action={{label: t('common.retry'), onPress: query.refetch}}
    />
  ) : (
    <Skeleton />
  );
}

type Props<Data> = {query: Query<Data>; children: (data: Data) => ReactNode};

/** A scrolling column of what the query reads. */
export function LoadedColumn<Data>({query, children}: Props<Data>) {
  return (
    <ScrollColumn>
      {query.data === undefined ? (
        <NotLoaded query={query} />
      ) : (
        children(query.data)
      )}
    </ScrollColumn>
  );
}
