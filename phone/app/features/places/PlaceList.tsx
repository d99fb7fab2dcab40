import {useNavigation} from '@react-navigation/native';
import {sortBySoonest} from '@town-guide/core/places/events';
import type {FilteredPlaces} from '@town-guide/core/places/filter';
import {sortByDistance, sortByName} from '@town-guide/core/places/sorting';
import type {Spot} from '@town-guide/core/schemas/spot';
import {memo, useCallback, useEffect, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet, View, type FlatList} from 'react-native';
import {LocationBanner} from '../../parts/LocationBanner';
import {MapBanner, type MapTrouble} from '../../parts/map/MapMessage';
import {useRefresh} from '../../parts/Refresh';
import {useLanguage, useTown} from '../../state/hooks';
import {space} from '../../styles/tokens';
import {LongList} from '../../ui/LongList';
import {columnStyle} from '../../ui/Screen';
import {NoPlaces} from './NoPlaces';
import {PlaceRow} from './PlaceRow';
import {ResultLine} from './ResultLine';
import type {Wish} from './usePlaces';
import {useSortOrigin} from './useSortOrigin';

type Props = {
  places: FilteredPlaces;
  wish: Wish;
  onWish: (wish: Wish) => void;
  /** Set when the list stands in for the map. */
  mapTrouble: MapTrouble | null;
};

export const PlaceList = memo(function List({
  places,
  wish,
  onWish,
  mapTrouble,
}: Props) {
  const {navigate} = useNavigation();
  const language = useLanguage();
  const {timeZone} = useTown();
  const {refreshing, onRefresh} = useRefresh();
  const {origin, stale, sortFromHere, touch} = useSortOrigin(wish);
  const bySoonest = wish.category === 'event' && wish.soonestFirst;

  const spots = useMemo(
    () =>
      places.ranks.flatMap(rank => {
        const sorted = origin
          ? sortByDistance(rank, origin)
          : sortByName(rank, language);
        return bySoonest ? sortBySoonest(sorted, Date.now(), timeZone) : sorted;
      }),
    [places, origin, language, bySoonest, timeZone],
  );

  const list = useRef<FlatList<Spot>>(null);
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [wish],
  );

  const open = useCallback((id: string) => navigate('Spot', {id}), [navigate]);
  const renderRow = useCallback(
    ({item}: {item: Spot}) => <PlaceRow spot={item} onOpen={open} />,
    [open],
  );

  return (
    <LongList
      ref={list}
      data={spots}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onTouchStart={touch}
      onScroll={({nativeEvent}) => nativeEvent.contentOffset.y > 0 && touch()}
      refreshing={refreshing}
      onRefresh={() => {
        sortFromHere();
        void onRefresh();
      }}
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={[columnStyle, styles.header]}>
          {mapTrouble && <MapBanner trouble={mapTrouble} />}
          {spots.length > 0 && <LocationBanner />}
          <ResultLine
            count={spots.length}
            ofEvents={wish.category === 'event'}
            order={bySoonest ? 'soonest' : origin ? 'distance' : 'name'}
            unknownHours={places.unknownHours}
            onSortFromHere={stale && !bySoonest ? sortFromHere : undefined}
          />
        </View>
      }
      ListEmptyComponent={<NoPlaces wish={wish} onWish={onWish} />}
    />
  );
});

const styles = StyleSheet.create({
  content: {paddingBottom: space.l},
  header: {gap: space.xs, paddingHorizontal: space.l},
});
