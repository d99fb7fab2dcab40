import {useNavigation} from '@react-navigation/native';
import {formatDistance} from '@town-guide/core/geo/distance';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppSelector, useDates, useLanguage} from '../../state/hooks';
import {SectionTitle} from '../../ui/Card';
import {LinkRow} from '../../ui/Row';

export function PastWalks() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const dates = useDates();
  const records = useAppSelector(state => state.pastWalks.records);
  if (records.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle>{t('courses.yourWalks')}</SectionTitle>
      {records.map(record => (
        <LinkRow
          key={record.id}
          icon={
            record.completed ? 'checkmark-circle-outline' : 'footsteps-outline'
          }
          label={textIn(language, record, 'name')}
          detail={t('courses.pastWalk', {
            day: dates.instant(record.startedAt, 'date'),
            distance: formatDistance(record.meters),
            minutes: record.minutes,
          })}
          onPress={() => navigation.navigate('WalkSummary', {id: record.id})}
        />
      ))}
    </View>
  );
}
