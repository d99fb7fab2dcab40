import type {Items, Kind} from '@town-guide/core/schemas/content';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectItem} from '../state/content/selectors';
import {syncContent} from '../state/content/sync';
import {useAppDispatch, useAppSelector} from '../state/hooks';
import {EmptyState} from '../ui/EmptyState';
import {Screen, ScrollColumn} from '../ui/Screen';
import {Skeleton} from '../ui/Skeleton';
import {GoneScreen} from './GoneScreen';

type Props<K extends Kind> = {
  kind: K;
  id: string;
  children: (item: Items[K]) => ReactNode;
};

/** Draws an item's screen, or the screen that says why it is not there. */
export function WithItem<K extends Kind>({kind, id, children}: Props<K>) {
  const item = useAppSelector(state => selectItem(state, kind, id));
  return item ? children(item) : <MissingItem key={id} />;
}

/** A link may be newer than the local copy, so only a sync can tell that the item is gone. */
function MissingItem() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<'asking' | 'gone' | 'unreachable'>(
    'asking',
  );
  useEffect(() => {
    if (outcome === 'asking') {
      void dispatch(syncContent()).then(worked =>
        setOutcome(worked ? 'gone' : 'unreachable'),
      );
    }
  }, [dispatch, outcome]);
  if (outcome === 'gone') {
    return <GoneScreen />;
  }
  return (
    <Screen title={t('common.appName')}>
      <ScrollColumn>
        {outcome === 'asking' ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('common.notFetched')}
            hint={t('common.notFetchedHint')}
            action={{
              label: t('common.retry'),
              onPress: () => setOutcome('asking'),
            }}
          />
        )}
      </ScrollColumn>
    </Screen>
  );
}
