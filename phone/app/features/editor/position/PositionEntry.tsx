import {formatDistance, metersBetween} from '@town-guide/core/geo/distance';
import {readDegrees, splitPosition} from '@town-guide/core/geo/writtenPosition';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {MapPin} from '../../../parts/map/types';
import {AppText} from '../../../ui/AppText';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {punctuationKeyboard, TextEntry} from '../form/TextEntry';
import {useFormTools} from '../form/tools';
import {SideBySide} from '../shared/SideBySide';
import {MapPreview} from './MapPreview';
import {MapSheet} from './MapSheet';
import type {PositionDraft} from './positionDraft';
import {useCurrentPosition} from './useCurrentPosition';
import {usePosition} from './usePosition';

const DOOR_ZOOM = 17;

/** A point, which can be typed, pasted, tapped on a map or taken from where the editor stands. */
export function PositionEntry({withinTown = true}) {
  const {t} = useTranslation();
  const {control} = useFormContext<PositionDraft>();
  const {town} = useFormTools();
  const {at, moveTo} = usePosition();
  const current = useCurrentPosition(at, moveTo);
  const [adjusting, setAdjusting] = useState(false);

  function takePasted(text: string, before: string) {
    // One more letter is typing, which would be split after the longitude's first digit.
    const isTyping = text.slice(0, -1) === before;
    const [lat = NaN, lng = NaN] =
      (!isTyping && splitPosition(text)?.map(readDegrees)) || [];
    const isPair = !Number.isNaN(lat + lng);
    if (isPair) {
      moveTo({lat, lng});
    }
    return isPair;
  }

  const pins: MapPin[] = at ? [{id: 'pin', at, look: {kind: 'point'}}] : [];
  const camera = at && {
    center: at,
    zoom: withinTown ? DOOR_ZOOM : DOOR_ZOOM - 3,
  };
  const fromCentre =
    at && town.center && withinTown ? metersBetween(town.center, at) : 0;

  return (
    <>
      {at && (
        <MapPreview
          label={t('editorPlace.position.preview')}
          camera={camera}
          pins={pins}
        />
      )}
      {fromCentre > town.radiusKm * 1000 && (
        <Banner
          icon="warning-outline"
          message={t('editorPlace.position.far', {
            distance: formatDistance(fromCentre),
          })}
        />
      )}
      <SideBySide>
        <Button
          look="plain"
          icon="map-outline"
          label={t('editorPlace.position.onMap')}
          onPress={() => setAdjusting(true)}
        />
        <Button
          look="plain"
          icon="locate-outline"
          label={t('editorPlace.position.here')}
          busy={current.busy}
          onPress={current.take}
        />
      </SideBySide>
      {current.status}
      <SideBySide narrowest={120}>
        {(['lat', 'lng'] as const).map(name => (
          <TextEntry
            key={name}
            control={control}
            name={name}
            label={t(`editorPlace.position.${name}`)}
            intercept={takePasted}
            {...punctuationKeyboard}
          />
        ))}
      </SideBySide>
      <AppText variant="caption">{t('editorPlace.position.paste')}</AppText>
      {adjusting && (
        <MapSheet
          label={t('editorPlace.position.onMap')}
          hint={t('editorPlace.position.tap')}
          camera={camera}
          pins={pins}
          onMapPress={moveTo}
          onClose={() => setAdjusting(false)}
        />
      )}
    </>
  );
}
