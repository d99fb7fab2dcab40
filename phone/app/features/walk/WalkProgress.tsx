import {formatDistance} from '@town-guide/core/geo/distance';
import type {Course} from '@town-guide/core/schemas/course';
import type {Outlook} from '@town-guide/core/walk/outlook';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../state/hooks';
import {
  selectCourseStamps,
  selectStampsOnWalk,
} from '../../state/walk/selectors';
import {space} from '../../styles/tokens';
import {ProgressBar} from '../../ui/ProgressBar';
import {Figures} from './Figures';

export function WalkProgress({
  course,
  outlook: {left, share},
}: {
  course: Course;
  outlook: Outlook;
}) {
  const {t} = useTranslation();
  const {collected, total} = useAppSelector(
    state => selectCourseStamps(state, course),
    shallowEqual,
  );
  const onWalk = useAppSelector(selectStampsOnWalk);
  const stamps = {
    label: t('walk.stamps'),
    value: total ? `${collected}/${total}` : String(onWalk),
  };
  return (
    <View style={styles.progress}>
      <ProgressBar label={t('walk.progress')} share={share} />
      <Figures
        figures={[
          {
            label: t('walk.distanceLeft'),
            value: formatDistance(Math.round(left.meters / 10) * 10),
          },
          {
            label: t('walk.timeLeft'),
            value: t('courses.minutes', {minutes: left.minutes}),
          },
          ...(total || onWalk ? [stamps] : []),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: space.s, paddingBottom: space.s},
});
