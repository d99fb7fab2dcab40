import {useNavigation} from '@react-navigation/native';
import {kinds, type Kind} from '@town-guide/core/schemas/content';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import type {ScreenProps} from '../../../config/routes';
import {GoneScreen} from '../../../parts/GoneScreen';
import {space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {EmptyState} from '../../../ui/EmptyState';
import {IconButton} from '../../../ui/IconButton';
import {columnStyle} from '../../../ui/Screen';
import {SearchField} from '../../../ui/SearchField';
import {EditorFrame} from '../session/EditorFrame';
import {fresh, queries, useItems} from '../session/queries';
import {Chips} from '../shared/Chips';
import {FailureBanner} from '../shared/FailureBanner';
import {useItemSearch} from '../shared/itemSearch';
import {kindIcons} from '../shared/kindIcons';
import {NotLoaded} from '../shared/Loaded';
import {SideBySide} from '../shared/SideBySide';
import {useRemoval} from '../shared/useRemoval';
import {useTask} from '../shared/useTask';
import {ItemRow} from './ItemRow';

const filters = ['all', 'published', 'drafts'] as const;

export function ListScreen({route: {params}}: ScreenProps<'EditorList'>) {
  return kinds.includes(params.kind) ? (
    <ItemList key={params.kind} kind={params.kind} />
  ) : (
    <GoneScreen />
  );
}

function ItemList({kind}: {kind: Kind}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const items = useItems(kind, fresh);
  const isRedeemed = kind === 'rallies' || kind === 'coupons';
  const counts = queries.useRedemptionsQuery(undefined, {
    ...fresh,
    skip: !isRedeemed,
  });
  const found = useItemSearch(items.data, query);
  const shown = useMemo(
    () =>
      found.filter(
        item => filter === 'all' || item.published === (filter === 'published'),
      ),
    [filter, found],
  );
  const deleting = useTask();
  const {deleteItem} = useRemoval();
  const hasItems = Boolean(items.data?.length);

  function refresh() {
    void items.refetch();
    if (isRedeemed) {
      void counts.refetch();
    }
  }

  const empty = hasItems ? (
    <EmptyState icon="search-outline" title={t('editor.list.noMatch')} />
  ) : (
    <EmptyState
      icon={kindIcons[kind]}
      title={t('editor.list.empty')}
      hint={t(`editor.list.hints.${kind}`)}
    />
  );

  return (
    <EditorFrame
      title={t(`editor.kinds.${kind}`)}
      ground="white"
      actions={
        <IconButton
          icon={items.isFetching ? 'hourglass-outline' : 'refresh-outline'}
          label={t('common.refresh')}
          onPress={refresh}
        />
      }
      footer={
        <>
          <FailureBanner
            failure={
              deleting.failure ?? (items.data && (items.error ?? counts.error))
            }
          />
          <SideBySide narrowest={130}>
            {kind === 'spots' && (
              <Button
                look="plain"

                label={t('editor.list.import')}
                onPress={() => navigation.navigate('EditorImport')}
              />
            )}
            <Button
              label={t(`editor.new.${kind}`)}
              onPress={() => navigation.navigate('EditorForm', {kind})}
            />
          </SideBySide>
        </>
      }>
      <FlatList
        data={shown}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <ItemRow
            kind={kind}
            item={item}
            redemptions={counts.data && (counts.data[item.id] ?? 0)}
            onOpen={() =>
              navigation.navigate('EditorForm', {kind, id: item.id})
            }
            onDelete={() => deleting.run(() => deleteItem(kind, item))}
          />
        )}
        ListHeaderComponent={
          hasItems ? (
            <View style={styles.header}>
              <SearchField
                label={t('editor.list.search')}
                value={query}
                onChange={setQuery}
              />
              <Chips
                label={t('editor.list.show')}
                options={filters}
                labelOf={option => t(`editor.list.${option}`)}
                value={filter}
                onChange={setFilter}
              />
              <AppText variant="caption" role="status">
                {t('editor.list.count', {count: shown.length})}
              </AppText>
            </View>
          ) : undefined
        }
        ListEmptyComponent={items.data ? empty : <NotLoaded query={items} />}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        tabIndex={0}
        contentContainerStyle={[columnStyle, styles.list]}
      />
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  list: {padding: space.l},
  header: {gap: space.xs},
});
