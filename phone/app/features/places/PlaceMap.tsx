import {useNavigation} from '@react-navigation/native';
import {cornersOf} from '@town-guide/core/geo/bounds';
import {hasPosition} from '@town-guide/core/geo/distance';
import type {Viewport} from '@town-guide/core/geo/mapView';
import {withoutCrowdedCaptions} from '@town-guide/core/places/captions';
import {clusterSpots, type MapItem} from '@town-guide/core/places/clusters';
import type {FilteredPlaces} from '@town-guide/core/places/filter';
import type {Spot} from '@town-guide/core/schemas/spot';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Locator} from '../../parts/map/Locator';
import {TownMap} from '../../parts/map/TownMap';
import type {Camera, MapPin} from '../../parts/map/types';
import {spotPin} from '../../parts/spot/spotPin';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectPosition} from '../../state/sensors/position';
import {MapNotes} from './MapNotes';
import {SharedPointSheet} from './SharedPointSheet';
import type {Wish} from './usePlaces';

/** Clear of the search field and the chips, and of the notes and the buttons. */
const PADDING = {top: 180, bottom: 100, left: 44, right: 84};

const idOf = (item: MapItem) =>
  'spot' in item ? item.spot.id : `cluster ${item.id}`;

type Props = {places: FilteredPlaces; wish: Wish};

export const PlaceMap = memo(function MapOfPlaces({places, wish}: Props) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const language = useLanguage();
  const position = useAppSelector(selectPosition);
  const [viewport, setViewport] = useState<Viewport>();
  const [sharingAPoint, setSharingAPoint] = useState<Spot[] | null>(null);

  const spots = useMemo(() => places.ranks.flat(), [places]);
  const mapped = useMemo(() => spots.filter(hasPosition), [spots]);
  const clusters = useMemo(() => clusterSpots(mapped), [mapped]);
  const items = useMemo(
    () => (viewport ? clusters.visibleIn(viewport) : []),
    [clusters, viewport],
  );
  const pins = useMemo(() => {
    const pinOf = (item: MapItem): MapPin =>
      'spot' in item
        ? spotPin(item.spot, item.at, language)
        : {
            id: idOf(item),
            at: item.at,
            look: {kind: 'count', count: item.count},
            label: t('places.cluster', {count: item.count}),
          };
    return withoutCrowdedCaptions(items.map(pinOf), viewport?.zoom ?? 0);
  }, [items, language, t, viewport]);

  // A new wish brings its results into view. A sync or the clock leaves the map where it is.
  const fitResults = (turn: number) => ({
    wish,
    camera: {fit: cornersOf(mapped), padding: PADDING, turn},
  });
  const [aim, setAim] = useState<{wish: Wish; camera: Camera}>(() =>
    fitResults(0),
  );
  const nextTurn = (aim.camera.turn ?? 0) + 1;
  if (aim.wish !== wish) {
    setAim(fitResults(nextTurn));
  }
  const moveTo = (camera: Camera) =>
    setAim({wish, camera: {...camera, turn: nextTurn}});

  function openSpot(id: string) {
    setSharingAPoint(null);
    navigate('Spot', {id});
  }

  function pressPin(id: string) {
    Keyboard.dismiss();
    const item = items.find(candidate => idOf(candidate) === id);
    if (!item || 'spot' in item) {
      return item && openSpot(id);
    }
    const inside = clusters.open(item);
    return 'spots' in inside
      ? setSharingAPoint(inside.spots)
      : moveTo({center: item.at, zoom: inside.zoom});
  }

  return (
    <>
      <TownMap
        label={t('places.mapLabel')}
        camera={aim.camera}
        pins={pins}
        position={position}
        onViewport={setViewport}
        onPinPress={pressPin}
        onMapPress={Keyboard.dismiss}
        style={styles.map}>
        <MapNotes
          wish={wish}
          found={spots.length}
          mapped={mapped.length}
          unknownHours={places.unknownHours}
        />
        <Locator
          onFound={center =>
            moveTo({center, zoom: Math.max(16, viewport?.zoom ?? 0)})
          }
        />
      </TownMap>
      {sharingAPoint && (
        <SharedPointSheet
          spots={sharingAPoint}
          onOpen={openSpot}
          onClose={() => setSharingAPoint(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({map: {flex: 1}});
