import type {BaseMap} from '@town-guide/core/schemas/baseMap';
import type {Map as LeafletMap} from 'leaflet';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useServices, useTown} from '../../../state/hooks';
import {colors, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {drawBaseMap} from './baseMapDrawing';

/** Shared by every map of this visit. A new base map has a new address. */
const fetched = new Map<string, BaseMap>();

function useBaseMap(url: string | undefined) {
  const {http} = useServices();
  const [, setArrived] = useState<string>();
  useEffect(() => {
    if (url && !fetched.has(url)) {
      http.get<Partial<BaseMap>>(url).then(
        ({data: {features}}) => {
          if (Array.isArray(features)) {
            fetched.set(url, {type: 'FeatureCollection', features});
            setArrived(url);
          }
        },
        // The pins, their names and the scale still make a map.
        () => {},
      );
    }
  }, [http, url]);
  return url ? fetched.get(url) : undefined;
}

export function BaseMapLayer({map}: {map: LeafletMap}) {
  const source = useTown().baseMap;
  const baseMap = useBaseMap(source?.url);
  useEffect(() => baseMap && drawBaseMap(map, baseMap), [map, baseMap]);
  return baseMap && source?.credit ? (
    <AppText variant="caption" color="body" style={styles.credit}>
      {source.credit}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '66%',
    paddingHorizontal: space.s,
    borderTopLeftRadius: space.xs,
    fontSize: 10,
    lineHeight: 16,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
});
