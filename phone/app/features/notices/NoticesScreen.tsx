import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ContentScreen} from '../../parts/ContentScreen';
import {RefreshableList} from '../../parts/RefreshableList';
import {selectNotices} from '../../state/content/selectors';
import {useAppSelector} from '../../state/hooks';
import {EmptyState} from '../../ui/EmptyState';
import {Segments} from '../../ui/Segments';
import {NoticeCard} from './NoticeCard';

export function NoticesScreen() {
  const {t} = useTranslation();
  const [shown, setShown] = useState<'current' | 'archived'>('current');
  const notices = useAppSelector(selectNotices);
  const empty = shown === 'current' ? 'empty' : 'noArchive';
  return (
    <ContentScreen title={t('notices.title')}>
      <RefreshableList
        data={notices[shown]}
        renderItem={({item}) => <NoticeCard notice={item} />}
        ListHeaderComponent={
          <Segments
            labels={{
              current: t('notices.current'),
              archived: t('notices.archive'),
            }}
            value={shown}
            onChange={setShown}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="megaphone-outline"
            title={t(`notices.${empty}`)}
            hint={t(`notices.${empty}Hint`)}
          />
        }
      />
    </ContentScreen>
  );
}
