import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ContentScreen, RefreshableColumn} from '../../parts/ContentScreen';
import {selectItems} from '../../state/content/selectors';
import {useAppSelector} from '../../state/hooks';
import {useSensorNeed} from '../../state/sensors/position';
import {EmptyState} from '../../ui/EmptyState';
import {CourseCard} from './CourseCard';
import {PastWalks} from './PastWalks';
import {TimeFilter} from './TimeFilter';

export function CoursesScreen() {
  const {t} = useTranslation();
  const courses = useAppSelector(state => selectItems(state, 'courses'));
  const [minutes, setMinutes] = useState(Infinity);
  useSensorNeed(courses.length > 0 ? 'list' : null);
  const shortestFirst = [...courses].sort((a, b) => a.minutes - b.minutes);
  const [shortest] = shortestFirst;
  return (
    <ContentScreen title={t('courses.title')}>
      <RefreshableColumn>
        {shortest ? (
          <TimeFilter minutes={minutes} onChange={setMinutes} />
        ) : (
          <EmptyState
            icon="footsteps-outline"
            title={t('courses.none')}
            hint={t('courses.noneHint')}
          />
        )}
        {shortest && shortest.minutes > minutes && (
          <EmptyState
            icon="time-outline"
            title={t('courses.noneFit')}
            hint={t('courses.shortest', {minutes: shortest.minutes})}
            action={{
              label: t('courses.showAll'),
              onPress: () => setMinutes(Infinity),
            }}
          />
        )}
        {shortestFirst
          .filter(course => course.minutes <= minutes)
          .map(course => (
            <CourseCard key={course.id} course={course} />
          ))}
        <PastWalks />
      </RefreshableColumn>
    </ContentScreen>
  );
}
