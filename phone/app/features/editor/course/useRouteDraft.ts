import {
  measureRoute,
  pointOf,
  type Route,
} from '@town-guide/core/course/measure';
import {hasPosition} from '@town-guide/core/geo/distance';
import {useMemo} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import type {MapLine, MapPin} from '../../../parts/map/types';
import {useSpotsById} from '../form/SpotsEntry';
import type {CourseDraft} from './courseModel';

/** The draft's line and stops, as a map draws them. */
export function useRouteDraft() {
  const {control, setValue, formState} = useFormContext<CourseDraft>();
  const route = useWatch({control, name: 'route'});
  const stopIds = useWatch({control, name: 'stopSpotIds'});
  const spots = useSpotsById();
  const options = {shouldDirty: true, shouldValidate: formState.isSubmitted};

  const stopPins = stopIds.flatMap((id, index): MapPin[] => {
    const spot = spots?.get(id);
    return spot && hasPosition(spot)
      ? [
          {
            id: `stop ${index}`,
            at: {lat: spot.lat, lng: spot.lng},
            look: {kind: 'number', number: index + 1},
            label: `${index + 1} ${spot.name}`,
          },
        ]
      : [];
  });
  const points = useMemo(() => route.routeLine.map(pointOf), [route.routeLine]);
  const lines: MapLine[] =
    points.length > 1
      ? [{id: 'route', points: route.routeLine, look: 'route', arrows: true}]
      : [];
  const fit = [...points, ...stopPins.map(pin => pin.at)];

  function setRoute(
    next: Route,
    figures: {distanceKm: number; minutes: number} = measureRoute(next),
  ) {
    setValue('route', next, options);
    setValue('distanceKm', String(figures.distanceKm), options);
    setValue('minutes', String(figures.minutes), options);
  }

  return {
    route,
    setRoute,
    lines,
    stopPins,
    camera: fit.length > 0 ? {fit} : null,
  };
}
