import type {Category} from '@town-guide/core/schemas/spot';
import {startTransition, useCallback, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ContentScreen} from '../../parts/ContentScreen';
import {useMapTrouble} from '../../parts/map/MapMessage';
import {useSensorNeed} from '../../state/sensors/position';
import {space} from '../../styles/tokens';
import {columnStyle} from '../../ui/Screen';
import {SearchField} from '../../ui/SearchField';
import {FilterChips} from './FilterChips';
import {PlaceList} from './PlaceList';
import {PlaceMap} from './PlaceMap';
import {usePlaces, wishFor, type Wish} from './usePlaces';
import {ViewToggle} from './ViewToggle';

/** One search and one set of filters, over a list or a map. */
export function PlaceBrowser({
  entrance,
}: {
  entrance: Category | 'search' | 'map';
}) {
  const {t} = useTranslation();
  const isWholeTown = entrance === 'search' || entrance === 'map';
  const [wish, setWish] = useState(() =>
    wishFor(isWholeTown ? null : entrance),
  );
  const [wantsMap, setWantsMap] = useState(entrance === 'map');
  const mapTrouble = useMapTrouble();
  const onMap = wantsMap && !mapTrouble;
  useSensorNeed(onMap ? 'map' : 'list');

  // Typing shows at once; the results follow when there is time.
  const shownWish = useDeferredValue(wish);
  const places = usePlaces(shownWish);

  const change = useCallback(
    (changes: Partial<Wish>) => setWish(before => ({...before, ...changes})),
    [],
  );
  const category = wish.category && t(`common.categories.${wish.category}`);
  const titles = {search: t('places.search'), map: t('common.tabs.Map')};

  return (
    <ContentScreen
      title={
        isWholeTown ? titles[entrance] : (category ?? t('places.allPlaces'))
      }
      actions={
        <ViewToggle
          onMap={wantsMap}
          onChange={next => startTransition(() => setWantsMap(next))}
        />
      }>
      <View style={styles.fill}>
        <View style={[styles.passThrough, onMap && styles.overMap]}>
          <View style={[columnStyle, styles.controls]}>
            <View style={styles.search}>
              <SearchField
                label={
                  category
                    ? t('places.searchIn', {category})
                    : t('places.searchTown')
                }
                value={wish.query}
                onChange={query => change({query})}
                autoFocus={entrance === 'search'}
                floating={onMap}
              />
            </View>
            <FilterChips
              wish={wish}
              onChange={change}
              onMap={onMap}
              withCategories={
                isWholeTown || wantsMap || wish.category !== entrance
              }
            />
          </View>
        </View>
        {onMap ? (
          <PlaceMap places={places} wish={shownWish} />
        ) : (
          <PlaceList
            places={places}
            wish={shownWish}
            onWish={setWish}
            mapTrouble={wantsMap ? mapTrouble : null}
          />
        )}
      </View>
    </ContentScreen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  overMap: {position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1},
  controls: {paddingBottom: space.s, pointerEvents: 'box-none'},
  passThrough: {pointerEvents: 'box-none'},
  search: {marginHorizontal: space.l, marginTop: space.m},
});
