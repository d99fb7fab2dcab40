import {useTranslation} from 'react-i18next';
import {categoryLooks} from '../../styles/tokens';
import {EmptyState} from '../../ui/EmptyState';
import {isNarrowed, wishFor, type Wish} from './usePlaces';

export function useNoPlacesTitle(wish: Wish) {
  const {t} = useTranslation();
  if (isNarrowed(wish)) {
    return t('places.noMatch');
  }
  return t(wish.category === 'event' ? 'places.noEvents' : 'places.none');
}

export function NoPlaces({
  wish,
  onWish,
}: {
  wish: Wish;
  onWish: (wish: Wish) => void;
}) {
  const {t} = useTranslation();
  const title = useNoPlacesTitle(wish);
  const {category, query} = wish;
  if (!isNarrowed(wish)) {
    return (
      <EmptyState
        icon={category ? categoryLooks[category].icon : 'location'}
        title={title}
        hint={t('places.noneHint')}
      />
    );
  }
  const action =
    category && query.trim()
      ? {
          label: t('places.searchWholeTown'),
          onPress: () => onWish({...wishFor(null), query}),
        }
      : {label: t('places.showAll'), onPress: () => onWish(wishFor(category))};
  return (
    <EmptyState
      icon="search"
      title={title}
      hint={t('places.noMatchHint')}
      action={action}
    />
  );
}
