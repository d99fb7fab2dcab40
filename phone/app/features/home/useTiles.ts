import {useNavigation} from '@react-navigation/native';
import {categories} from '@town-guide/core/schemas/spot';
import {useTranslation} from 'react-i18next';
import type {TabRoutes} from '../../config/routes';
import {categoryLooks} from '../../styles/tokens';
import type {Tile} from './TileGrid';

export function useTiles(unread: number) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const openTab = (screen: keyof TabRoutes) => () => navigate('Tabs', {screen});

  const places: Tile[] = categories.map(category => ({
    ...categoryLooks[category],
    label: t(`common.categories.${category}`),
    onPress: () => navigate('Category', {category}),
  }));
  const inbox = {
    label: t('home.tiles.inbox'),
    spokenLabel:
      unread > 0 ? t('home.unread', {unread}) : t('home.tiles.inbox'),
    icon: 'notifications-outline',
    count: unread,
    onPress: () => navigate('Inbox'),
  } satisfies Tile;
  const more: Tile[] = [
    {
      label: t('home.tiles.walking'),
      icon: 'footsteps-outline',
      onPress: openTab('Courses'),
    },
    {
      label: t('home.tiles.rally'),
      icon: 'ribbon-outline',
      onPress: openTab('Rally'),
    },
    {
      label: t('home.tiles.coupons'),
      icon: 'ticket-outline',
      onPress: () => navigate('Coupons'),
    },
    {
      label: t('home.tiles.pamphlets'),
      icon: 'book-outline',
      onPress: () => navigate('Pamphlets'),
    },
    {
      label: t('home.tiles.notices'),
      icon: 'megaphone-outline',
      onPress: () => navigate('Notices'),
    },
    {
      label: t('home.tiles.access'),
      icon: 'train-outline',
      onPress: () => navigate('Access'),
    },
    {
      label: t('home.tiles.website'),
      icon: 'globe-outline',
      onPress: () => navigate('Website'),
    },
    inbox,
    {
      label: t('home.tiles.settings'),
      icon: 'settings-outline',
      onPress: openTab('Settings'),
    },
  ];
  return {places, more, inbox};
}
