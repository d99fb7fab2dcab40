import {climbMeters, heightsOf} from '@town-guide/core/course/measure';
import {formatDistance, metersBetween} from '@town-guide/core/geo/distance';
import type {Course} from '@town-guide/core/schemas/course';
import {startOf} from '@town-guide/core/walk/guide';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../state/hooks';
import {selectPosition} from '../../state/sensors/position';
import {
  selectCourseStamps,
  selectHasWalked,
  selectStopSpots,
} from '../../state/walk/selectors';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';
import {Pill} from '../../ui/Pill';

const AT_START_M = 30;

function Fact({
  icon,
  text,
  color = 'title',
}: {
  icon: IconName;
  text: string;
  color?: 'title' | 'link';
}) {
  return (
    <View style={styles.fact}>
      <Icon
        name={icon}
        size={16}
        color={color === 'link' ? colors.link : colors.hint}
      />
      <AppText variant="detail" color={color} style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

/** What one chooses a course by. */
export function CourseFacts({course}: {course: Course}) {
  const {t} = useTranslation();
  const spots = useAppSelector(state => selectStopSpots(state, course));
  const {collected, total} = useAppSelector(
    state => selectCourseStamps(state, course),
    shallowEqual,
  );
  const walked = useAppSelector(state => selectHasWalked(state, course.id));
  const toStart = useAppSelector(state => {
    const [here, start] = [selectPosition(state), startOf(course, spots)];
    const meters = here && start && metersBetween(here, start);
    if (meters === null) {
      return null;
    }
    return meters <= AT_START_M
      ? t('courses.atStart')
      : t('courses.toStart', {distance: formatDistance(meters)});
  });
  const climb = useMemo(() => climbMeters(heightsOf(course) ?? []), [course]);
  return (
    <>
      <View style={styles.row}>
        <Fact
          icon="walk-outline"
          text={t('courses.km', {km: course.distanceKm.toFixed(1)})}
        />
        <Fact
          icon="time-outline"
          text={t('courses.minutes', {minutes: course.minutes})}
        />
        <Fact
          icon="location-outline"
          text={t('courses.stops', {count: spots.length})}
        />
        {heightsOf(course) && (
          <Fact icon="trending-up" text={t('courses.climb', {meters: climb})} />
        )}
      </View>
      {(toStart || total > 0 || walked) && (
        <View style={styles.row}>
          {toStart && <Fact icon="navigate" color="link" text={toStart} />}
          {total > 0 && (
            <Pill
              tone="accent"
              icon="ribbon"
              label={
                collected
                  ? t('courses.someStamps', {collected, total})
                  : t('courses.stamps', {count: total})
              }
            />
          )}
          {walked && (
            <Pill tone="good" icon="checkmark" label={t('courses.walked')} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    rowGap: space.xs,
  },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  words: {flexShrink: 1},
});
