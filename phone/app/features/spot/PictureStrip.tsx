import type {Spot} from '@town-guide/core/schemas/spot';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {CategoryStandIn, SpotPicture} from '../../parts/spot/SpotPicture';
import {COLUMN_WIDTH, radii, space} from '../../styles/tokens';
import {Picture} from '../../ui/Picture';
import {Touchable} from '../../ui/Touchable';
import {PictureViewer} from './PictureViewer';

/** The next picture peeks in, to show that the strip scrolls. */
const SHARE_OF_WIDTH = 0.86;

export function PictureStrip({spot}: {spot: Spot}) {
  const {t} = useTranslation();
  const [viewed, setViewed] = useState<number | null>(null);
  const column =
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.l;
  const urls = spot.imageUrls;
  if (urls.length === 0) {
    return <SpotPicture spot={spot} size="full" style={styles.standIn} />;
  }
  const width = urls.length > 1 ? column * SHARE_OF_WIDTH : column;
  const standIn = <CategoryStandIn category={spot.category} large />;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + space.s}
        decelerationRate="fast"
        style={styles.strip}
        contentContainerStyle={styles.pictures}>
        {urls.map((url, index) => (
          <Touchable
            key={index}
            aria-label={t('spot.picture', {
              number: index + 1,
              total: urls.length,
            })}
            onPress={() => setViewed(index)}>
            <Picture
              url={url}
              size="full"
              standIn={standIn}
              style={[styles.picture, {width}]}
            />
          </Touchable>
        ))}
      </ScrollView>
      {viewed !== null && (
        <PictureViewer
          urls={urls}
          first={viewed}
          standIn={standIn}
          onClose={() => setViewed(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -space.l},
  pictures: {gap: space.s, paddingHorizontal: space.l},
  picture: {height: 220, borderRadius: radii.panel},
  standIn: {height: 140, borderRadius: radii.panel},
});
