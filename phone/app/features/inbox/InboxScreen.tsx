import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {RefreshableList} from '../../parts/RefreshableList';
import {StorageWarning} from '../../parts/StorageWarning';
import {useAppDispatch, useAppSelector, useServices} from '../../state/hooks';
import {allMessagesRead, selectUnreadCount} from '../../state/inbox/inboxSlice';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {MessageRow} from './MessageRow';

export function InboxScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {pushGateway} = useServices();
  const items = useAppSelector(state => state.inbox.items);
  const unread = useAppSelector(selectUnreadCount);
  const [refreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    void pushGateway.poll().finally(() => setRefreshing(false));
  }
  return (
    <Screen
      title={t('inbox.title')}
      footer={
        unread > 0 && (
          <Button
            look="plain"
            icon="checkmark-done"
            label={t('inbox.markAllRead')}
            onPress={() => dispatch(allMessagesRead())}
          />
        )
      }>
      <StorageWarning />
      {/* Here and not at the root, to keep the library out of the browser's first load. */}
      <GestureHandlerRootView>
        <RefreshableList
          data={items}
          renderItem={({item}) => <MessageRow item={item} />}
          refreshing={refreshing}
          onRefresh={refresh}
          ListEmptyComponent={
            <EmptyState
              icon="notifications-outline"
              title={t('inbox.empty')}
              hint={t('inbox.emptyHint')}
            />
          }
        />
      </GestureHandlerRootView>
    </Screen>
  );
}
