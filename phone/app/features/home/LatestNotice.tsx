import {useNavigation} from '@react-navigation/native';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectNotices} from '../../state/content/selectors';
import {useAppSelector, useDates, useLanguage} from '../../state/hooks';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {RowCard} from '../../ui/Card';
import {Icon} from '../../ui/Icon';

export function LatestNotice() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const language = useLanguage();
  const dates = useDates();
  const notice = useAppSelector(state => selectNotices(state).current[0]);
  if (!notice) {
    return null;
  }
  return (
    <RowCard
      onPress={() => navigate('Notice', {id: notice.id})}
      style={styles.card}>
      <Icon name="megaphone" color={colors.accent} />
      <View style={styles.words}>
        <AppText variant="caption">
          {t('home.latestNotice')} · {dates.day(notice.date, 'weekdayDate')}
        </AppText>
        <AppText variant="detail" color="title" bold numberOfLines={2}>
          {textIn(language, notice, 'title')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.outline} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.m},
  words: {flex: 1},
});
