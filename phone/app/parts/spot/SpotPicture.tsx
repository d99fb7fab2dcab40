import type {Category, Spot} from '@town-guide/core/schemas/spot';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {categoryLooks, colors, radii} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {Picture} from '../../ui/Picture';

/** Hills under a sun in the category's colour, with its icon. Fills whatever holds it. */
export function CategoryStandIn({
  category,
  large,
}: {
  category: Category;
  large?: boolean;
}) {
  const {icon, ink, wash} = categoryLooks[category];
  return (
    <View aria-hidden style={[styles.standIn, {backgroundColor: wash}]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 240 110"
        preserveAspectRatio="xMidYMax slice">
        <Circle cx={158} cy={36} r={10} fill={ink} opacity={0.12} />
        <Path
          d="M0 70Q40 48 84 74T160 78T240 62V110H0Z"
          fill={ink}
          opacity={0.1}
        />
        <Path
          d="M0 96Q50 78 104 92T180 86T240 92V110H0Z"
          fill={ink}
          opacity={0.16}
        />
      </Svg>
      <View style={styles.disc}>
        <Icon name={icon} size={large ? 36 : 22} color={ink} />
      </View>
    </View>
  );
}

type Props = {
  spot: Pick<Spot, 'category' | 'imageUrls'>;
  size?: 'list' | 'full';
  style: StyleProp<ViewStyle>;
};

/** A spot's first picture, or its category's stand-in when it has none or it is broken. */
export function SpotPicture({spot, size = 'list', style}: Props) {
  return (
    <Picture
      url={spot.imageUrls[0]}
      size={size}
      style={style}
      standIn={
        <CategoryStandIn category={spot.category} large={size === 'full'} />
      }
    />
  );
}

const styles = StyleSheet.create({
  standIn: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  disc: {padding: 11, borderRadius: radii.pill, backgroundColor: colors.white},
});
