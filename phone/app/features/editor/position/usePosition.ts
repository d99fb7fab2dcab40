import type {Point} from '@town-guide/core/geo/distance';
import {useFormContext, useWatch} from 'react-hook-form';
import {pointIn, roundDegrees, type PositionDraft} from './positionDraft';

/** The draft's latitude and longitude as one point, or null while they are not one. */
export function usePosition() {
  const {control, setValue, trigger} = useFormContext<PositionDraft>();
  const [lat, lng] = useWatch({control, name: ['lat', 'lng']});
  function moveTo(to: Point) {
    setValue('lat', String(roundDegrees(to.lat)), {shouldDirty: true});
    setValue('lng', String(roundDegrees(to.lng)), {shouldDirty: true});
    void trigger(['lat', 'lng']);
  }
  return {at: pointIn({lat, lng}), moveTo};
}
