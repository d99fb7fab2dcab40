import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {SectionTitle} from '../../ui/Card';
import {CountBadge} from '../../ui/CountBadge';
import {Icon, type IconName} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';

export type Tile = {
  label: string;
  icon: IconName;
  onPress: () => void;
  ink?: string;
  wash?: string;
  count?: number;
  spokenLabel?: string;
};

export function TileGrid({title, tiles}: {title: string; tiles: Tile[]}) {
  const asRows = useTextScale() > 1.3;
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.grid}>
        {tiles.map(tile => (
          <Touchable
            key={tile.label}
            aria-label={tile.spokenLabel}
            onPress={tile.onPress}
            style={[
              styles.tile,
              asRows && styles.row,
              {backgroundColor: tile.wash ?? colors.ground},
            ]}>
            <Icon
              name={tile.icon}
              size={26}
              color={tile.ink ?? colors.accentText}
            />
            <AppText
              variant="caption"
              color="title"
              bold
              center={!asRows}
              style={styles.label}>
              {tile.label}
            </AppText>
            <View style={styles.corner}>
              <CountBadge count={tile.count ?? 0} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.s},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 74,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.s,
    borderRadius: radii.card,
  },
  row: {
    flexBasis: '100%',
    minHeight: 54,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: space.m,
    paddingHorizontal: space.l,
  },
  label: {flexShrink: 1},
  corner: {position: 'absolute', top: space.xs, right: space.s, width: 40},
});
