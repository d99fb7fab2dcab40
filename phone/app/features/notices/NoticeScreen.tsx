import type {Notice} from '@town-guide/core/schemas/notice';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScreenProps} from '../../config/routes';
import {ContentScreen, RefreshableColumn} from '../../parts/ContentScreen';
import {WithItem} from '../../parts/WithItem';
import {linkRequested} from '../../state/app';
import {
  useAppDispatch,
  useAppSelector,
  useDates,
  useLanguage,
} from '../../state/hooks';
import {radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Picture} from '../../ui/Picture';
import {selectNoticePicture} from './NoticeCard';

export function NoticeScreen({route}: ScreenProps<'Notice'>) {
  return (
    <WithItem kind="notices" id={route.params.id}>
      {notice => <NoticeBody notice={notice} />}
    </WithItem>
  );
}

function NoticeBody({notice}: {notice: Notice}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const dates = useDates();
  const picture = useAppSelector(state => selectNoticePicture(state, notice));
  const {linkType} = notice;
  return (
    <ContentScreen
      title={t('notices.title')}
      footer={
        linkType !== 'none' && (
          <Button
            label={t(`notices.links.${linkType}`)}
            icon={linkType === 'url' ? 'open-outline' : undefined}
            onPress={() => dispatch(linkRequested(notice))}
          />
        )
      }>
      <RefreshableColumn>
        <View style={styles.top}>
          <AppText variant="detail" color="hint">
            {dates.day(notice.date)}
          </AppText>
          <AppText variant="title" role="heading" aria-level={2}>
            {textIn(language, notice, 'title')}
          </AppText>
        </View>
        {picture && (
          <Picture url={picture} size="full" style={styles.picture} />
        )}
        <AppText selectable>{textIn(language, notice, 'body')}</AppText>
      </RefreshableColumn>
    </ContentScreen>
  );
}

const styles = StyleSheet.create({
  top: {gap: space.xs},
  picture: {height: 200, borderRadius: radii.card},
});
