import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {syncContent} from '../state/content/sync';
import {useAppDispatch} from '../state/hooks';
import {IconButton} from '../ui/IconButton';

export function useRefresh() {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await dispatch(syncContent());
    setRefreshing(false);
  }
  return {refreshing, onRefresh};
}

/** A browser has no pull to refresh, so there the top bar has a button. */
export function RefreshButton() {
  const {t} = useTranslation();
  const {refreshing, onRefresh} = useRefresh();
  return Platform.OS === 'web' ? (
    <IconButton
      icon={refreshing ? 'hourglass-outline' : 'refresh-outline'}
      label={t('common.refresh')}
      onPress={onRefresh}
    />
  ) : null;
}
