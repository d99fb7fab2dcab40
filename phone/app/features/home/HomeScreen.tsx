import {useNavigation} from '@react-navigation/native';
import {kinds} from '@town-guide/core/schemas/content';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {
  ContentScreen,
  RefreshableColumn,
  WhenDownloaded,
} from '../../parts/ContentScreen';
import {selectAccessInfo, selectItems} from '../../state/content/selectors';
import {useAppSelector, useLanguage, useTown} from '../../state/hooks';
import {selectUnreadCount} from '../../state/inbox/inboxSlice';
import {EmptyState} from '../../ui/EmptyState';
import {IconButton} from '../../ui/IconButton';
import {Pill} from '../../ui/Pill';
import {Highlights} from './Highlights';
import {LatestNotice} from './LatestNotice';
import {Logo} from './Logo';
import {TileGrid} from './TileGrid';
import {useTiles} from './useTiles';

export function HomeScreen() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const town = useTown();
  const title = textIn(useLanguage(), town, 'name') || t('common.appName');
  const {places, more, inbox} = useTiles(useAppSelector(selectUnreadCount));
  const isEmpty = useAppSelector(
    state =>
      !selectAccessInfo(state) &&
      kinds.every(kind => selectItems(state, kind).length === 0),
  );
  return (
    <ContentScreen
      alwaysShown
      title={title}
      leading={<Logo />}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('home.search')}
            onPress={() => navigate('Search')}
          />
          <IconButton
            icon={inbox.icon}
            label={inbox.spokenLabel}
            count={inbox.count}
            onPress={inbox.onPress}
          />
        </>
      }>
      <RefreshableColumn>
        <WhenDownloaded>
          {town.sample && (
            <Pill tone="accent" icon="flask-outline" label={t('home.sample')} />
          )}
          {isEmpty && (
            <EmptyState
              icon="leaf-outline"
              title={t('home.empty')}
              hint={t('home.emptyHint')}
            />
          )}
          <LatestNotice />
          <Highlights />
        </WhenDownloaded>
        <TileGrid title={t('home.places')} tiles={places} />
        <TileGrid title={t('home.more')} tiles={more} />
      </RefreshableColumn>
    </ContentScreen>
  );
}
