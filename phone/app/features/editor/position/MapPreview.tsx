import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {TownMap} from '../../../parts/map/TownMap';
import {radii} from '../../../styles/tokens';

export function MapPreview(map: ComponentProps<typeof TownMap>) {
  return <TownMap still {...map} style={styles.map} />;
}

const styles = StyleSheet.create({
  map: {height: 180, borderRadius: radii.card},
});
