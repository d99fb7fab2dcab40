import {textIn} from '@town-guide/core/text/language';
import type {Aim} from '@town-guide/core/walk/outlook';
import {walkedLine} from '@town-guide/core/walk/position';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CourseMap} from '../../parts/course/CourseMap';
import {extentOf} from '../../parts/course/coursePins';
import {useStopPins} from '../../parts/course/useStopPins';
import {MapButton} from '../../parts/map/LocateButton';
import type {Camera, MapLine} from '../../parts/map/types';
import {useLanguage} from '../../state/hooks';
import type {CurrentWalk} from '../../state/walk/selectors';
import {useTextScale} from '../../styles/typography';

const WALKING_ZOOM = 17;
/** Further from the route than this, the walker alone on the map would say nothing. */
const IN_SIGHT_M = 80;

type Props = CurrentWalk & {
  aim: Aim | null;
  onStopPress: (index: number) => void;
};

export function WalkMap({guide, walk: {track}, aim, onStopPress}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  // The offline message inside it grows with the text.
  const minHeight = 50 + 130 * useTextScale();
  const {course, route, stops} = guide;
  const [mode, setMode] = useState<'following' | 'whole' | 'dragged'>(
    'following',
  );
  const pins = useStopPins(guide, aim?.stop?.index ?? null, track.reached);
  const extent = useMemo(
    () => extentOf(course.routeLine, stops),
    [course, stops],
  );
  const reversed = track.position?.reversed;
  const points = useMemo(
    () => (reversed ? [...course.routeLine].reverse() : course.routeLine),
    [course, reversed],
  );
  const here = track.gate.believed;
  const beeline =
    aim && (!route || aim.kind === 'start' || aim.kind === 'route')
      ? aim
      : null;

  const lines: MapLine[] = [{id: 'route', points, look: 'route', arrows: true}];
  if (route && track.position) {
    lines.push({
      id: 'walked',
      points: walkedLine(route, track.position),
      look: 'walked',
    });
  }
  if (here && beeline) {
    lines.push({
      id: 'beeline',
      points: [here, beeline.point].map(({lat, lng}) => [lat, lng]),
      look: 'guide',
    });
  }

  function camera(): Camera {
    if (!here || mode === 'whole') {
      return {fit: extent};
    }
    return beeline?.way && beeline.way.meters > IN_SIGHT_M
      ? {fit: [here, beeline.point]}
      : {center: here, zoom: WALKING_ZOOM};
  }

  const isFollowing = mode === 'following';
  return (
    <CourseMap
      name={textIn(language, course, 'name')}
      camera={camera()}
      loose={mode === 'dragged'}
      lines={lines}
      pins={pins}
      position={here}
      onPinPress={id => onStopPress(Number(id))}
      onUserMove={() => setMode('dragged')}
      style={[styles.map, {minHeight}]}>
      {here && (
        <MapButton
          icon={isFollowing ? 'expand-outline' : 'navigate'}

          label={t(isFollowing ? 'walk.wholeCourse' : 'map.locate')}
          onPress={() => setMode(isFollowing ? 'whole' : 'following')}
        />
      )}
    </CourseMap>
  );
}

const styles = StyleSheet.create({map: {flexGrow: 1}});
