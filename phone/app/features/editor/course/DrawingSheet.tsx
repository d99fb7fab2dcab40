import {lineMeters, type Route} from '@town-guide/core/course/measure';
import {formatDistance, type Point} from '@town-guide/core/geo/distance';
import type {RouteLine} from '@town-guide/core/schemas/course';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapPin} from '../../../parts/map/types';
import {Button} from '../../../ui/Button';
import {MapSheet} from '../position/MapSheet';
import {roundDegrees} from '../position/positionDraft';
import {SideBySide} from '../shared/SideBySide';
import {useRouteDraft} from './useRouteDraft';

/** The form changes only when the sheet closes, so undoing everything leaves the heights and typed figures as they were. */
export function DrawingSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {route, setRoute, stopPins, camera} = useRouteDraft();
  const [steps, setSteps] = useState<Route[]>([]);
  const [start, setStart] = useState<Route | null>(null);
  const drawn = steps.at(-1) ?? start;
  const {routeLine, elevations} = drawn ?? route;

  const draw = (line: RouteLine) =>
    setSteps([...steps, {routeLine: line, elevations: null}]);
  const extend = ({lat, lng}: Point) =>
    draw([...routeLine, [roundDegrees(lat), roundDegrees(lng)]]);

  /** With nothing left to take back, it shortens the line that was there before. */
  function undo() {
    if (steps.length > 0) {
      setSteps(steps.slice(0, -1));
    } else {
      setStart({
        routeLine: routeLine.slice(0, -1),
        elevations: elevations?.slice(0, -1),
      });
    }
  }

  function finish() {
    if (drawn) {
      setRoute(drawn);
    }
    onClose();
  }

  const ends = [
    routeLine[0],
    routeLine.length > 1 ? routeLine.at(-1) : undefined,
  ].flatMap((end, index): MapPin[] =>
    end
      ? [
          {
            id: `end ${index}`,
            at: {lat: end[0], lng: end[1]},
            look: {kind: index === 0 ? 'start' : 'dot'},
          },
        ]
      : [],
  );

  return (
    <MapSheet
      label={t('editorPlace.course.draw')}
      hint={
        routeLine.length > 0
          ? t('editorPlace.course.drawn', {
              distance: formatDistance(lineMeters(routeLine)),
            })
          : t('editorPlace.course.drawHint')
      }
      camera={camera}
      lines={
        routeLine.length > 1
          ? [{id: 'route', points: routeLine, look: 'route'}]
          : []
      }
      pins={[...ends, ...stopPins]}
      onMapPress={extend}
      onPinPress={id =>
        stopPins.filter(pin => pin.id === id).forEach(pin => extend(pin.at))
      }
      onClose={finish}
      tools={
        <SideBySide narrowest={60}>
          <Button
            look="plain"
            label={t('editorPlace.course.undo')}
            disabled={steps.length === 0 && routeLine.length === 0}
            onPress={undo}
          />
          <Button
            look="plain"
            label={t('editorPlace.course.clear')}
            disabled={routeLine.length === 0}
            onPress={() => draw([])}
          />
        </SideBySide>
      }
    />
  );
}
