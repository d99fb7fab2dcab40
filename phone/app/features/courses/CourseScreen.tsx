import type {Course} from '@town-guide/core/schemas/course';
import {textIn} from '@town-guide/core/text/language';
import {elevationProfile} from '@town-guide/core/walk/elevation';
import {buildGuide} from '@town-guide/core/walk/guide';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import type {ScreenProps} from '../../config/routes';
import {ContentScreen, RefreshableColumn} from '../../parts/ContentScreen';
import {CourseMap} from '../../parts/course/CourseMap';
import {extentOf} from '../../parts/course/coursePins';
import {useStopPins} from '../../parts/course/useStopPins';
import {WithItem} from '../../parts/WithItem';
import {useAppSelector, useLanguage, useTown} from '../../state/hooks';
import {usePosition} from '../../state/sensors/position';
import {selectStopSpots} from '../../state/walk/selectors';
import {space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {Banner} from '../../ui/Banner';
import {Panel} from '../../ui/Card';
import {CourseActions} from './CourseActions';
import {CourseFacts} from './CourseFacts';
import {ElevationChart} from './ElevationChart';
import {StartButton} from './StartButton';
import {StopList} from './StopList';

/** With less height than this for each unit of text size, the map scrolls with the page. */
const ROOM_FOR_PINNED_MAP = 560;

export function CourseScreen({route}: ScreenProps<'Course'>) {
  return (
    <WithItem kind="courses" id={route.params.id}>
      {course => <CourseDetail key={course.id} course={course} />}
    </WithItem>
  );
}

function CourseDetail({course}: {course: Course}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {sample} = useTown();
  const {height} = useWindowDimensions();
  const isMapPinned = height / useTextScale() >= ROOM_FOR_PINNED_MAP;
  const spots = useAppSelector(state => selectStopSpots(state, course));
  const guide = useMemo(() => buildGuide(course, spots), [course, spots]);
  const profile = useMemo(() => elevationProfile(course), [course]);
  const extent = useMemo(
    () => extentOf(course.routeLine, guide.stops),
    [course, guide],
  );
  const [selected, setSelected] = useState<number | null>(null);
  const [turn, setTurn] = useState(0);
  const pins = useStopPins(guide, selected);
  const position = usePosition('list');
  const page = useRef<ScrollViewInstance>(null);
  const top = useRef<ViewInstance>(null);
  const rows = useRef<(ViewInstance | null)[]>([]);

  function showInList(id: string) {
    setSelected(Number(id));
    if (top.current) {
      rows.current[Number(id)]?.measureLayout(top.current, (_, y) =>
        page.current?.scrollTo({y: y - space.xxl}),
      );
    }
  }
  function showOnMap(index: number) {
    setSelected(index);
    setTurn(turn + 1);
    if (!isMapPinned) {
      page.current?.scrollTo({y: 0});
    }
  }

  const name = textIn(language, course, 'name');
  const body = textIn(language, course, 'body');
  const isPlaced = extent.length > 0;
  const map = isPlaced && (
    <CourseMap
      name={name}
      camera={{fit: extent, turn}}
      lines={[
        {id: 'route', points: course.routeLine, look: 'route', arrows: true},
      ]}
      pins={pins}
      position={position}
      onPinPress={showInList}
      style={isMapPinned ? {height: height * 0.36} : styles.looseMap}
    />
  );
  return (
    <ContentScreen
      title={name}
      ground="grey"
      footer={isPlaced && <StartButton course={course} />}>
      {isMapPinned && map}
      <RefreshableColumn ref={page}>
        <View ref={top} collapsable={false} style={styles.sections}>
          {!isMapPinned && map}
          <Panel>
            <AppText variant="title">{name}</AppText>
            <CourseFacts course={course} />
            {body ? <AppText selectable>{body}</AppText> : null}
            {!guide.route && (
              <Banner
                tone="neutral"
                message={t(isPlaced ? 'courses.noLine' : 'courses.nowhere')}
              />
            )}
            <CourseActions guide={guide} />
            {sample && isPlaced && <StartButton simulated course={course} />}
          </Panel>
          {profile && (
            <ElevationChart
              profile={profile}
              guide={guide}
              selected={selected}
            />
          )}
          {(guide.route || spots.length > 0) && (
            <Panel title={t('courses.route')}>
              <StopList
                guide={guide}
                selected={selected}
                onSelect={showOnMap}
                rowRef={(index, row) => (rows.current[index] = row)}
              />
            </Panel>
          )}
        </View>
      </RefreshableColumn>
    </ContentScreen>
  );
}

const styles = StyleSheet.create({
  sections: {gap: space.l},
  looseMap: {height: 340, marginTop: -space.l, marginHorizontal: -space.l},
});
