import {romanizedName} from '@town-guide/core/places/romanize';
import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn, type Language} from '@town-guide/core/text/language';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLanguage} from '../../state/hooks';
import {radii, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {RowCard} from '../../ui/Card';
import {SpotPicture} from './SpotPicture';

/** For a reader of English, how to say a name that has no English. */
export const spokenNameOf = (spot: Spot, language: Language) =>
  language === 'en' && !spot.en?.name ? romanizedName(spot) : null;

type Props = {spot: Spot; onPress: () => void; children?: ReactNode};

/** A spot's picture and name, with `children` under the name. */
export function SpotCard({spot, onPress, children}: Props) {
  const language = useLanguage();
  const room = useWindowDimensions().width / useTextScale();
  const side = room >= 360 ? 110 : room >= 280 ? 88 : 56;
  const spoken = spokenNameOf(spot, language);
  return (
    <RowCard onPress={onPress}>
      <SpotPicture
        spot={spot}
        style={[styles.picture, {width: side, height: side}]}
      />
      <View style={styles.words}>
        <AppText variant="label" numberOfLines={side < 88 ? 3 : 2}>
          {textIn(language, spot, 'name')}
        </AppText>
        {spoken && (
          <AppText variant="caption" numberOfLines={1}>
            {spoken}
          </AppText>
        )}
        {children}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  picture: {borderRadius: radii.picture},
  words: {flex: 1, gap: 2, paddingRight: space.xs},
});
