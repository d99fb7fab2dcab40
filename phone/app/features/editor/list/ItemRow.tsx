import type {Kind} from '@town-guide/core/schemas/content';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SpotPicture} from '../../../parts/spot/SpotPicture';
import {useDates} from '../../../state/hooks';
import {colors, radii, space} from '../../../styles/tokens';
import {useTextScale} from '../../../styles/typography';
import {AppText} from '../../../ui/AppText';
import {Icon} from '../../../ui/Icon';
import {IconButton} from '../../../ui/IconButton';
import {Picture} from '../../../ui/Picture';
import {Pill} from '../../../ui/Pill';
import {Touchable} from '../../../ui/Touchable';
import {isSpot, nameOf, type Item} from '../shared/itemSearch';
import {kindIcons} from '../shared/kindIcons';

type Props = {
  kind: Kind;
  item: Item;
  redemptions?: number;
  onOpen: () => void;
  onDelete: () => void;
};

function useSummary(item: Item) {
  const {t} = useTranslation();
  const dates = useDates();
  const period = (first: string, last: string) =>
    `${dates.day(first)} – ${dates.day(last)}`;
  if (isSpot(item)) {
    return [t(`common.categories.${item.category}`), item.address]
      .filter(Boolean)
      .join(' · ');
  }
  if ('routeLine' in item) {
    return t('editor.list.course', {
      km: item.distanceKm,
      count: item.stopSpotIds.length,
    });
  }
  if ('startDate' in item) {
    return period(item.startDate, item.endDate);
  }
  if ('validFrom' in item) {
    return period(item.validFrom, item.validTo);
  }
  return 'date' in item
    ? dates.day(item.date)
    : dates.instant(item.updatedAt, 'date');
}

function Thumbnail({kind, item}: Pick<Props, 'kind' | 'item'>) {
  if (isSpot(item)) {
    return <SpotPicture spot={item} style={styles.picture} />;
  }
  const url =
    'imageUrl' in item
      ? item.imageUrl
      : 'coverUrl' in item
        ? item.coverUrl
        : null;
  return (
    <Picture
      url={url}
      size="list"
      style={[styles.picture, styles.washed]}
      standIn={<Icon name={kindIcons[kind]} color={colors.accentText} />}
    />
  );
}

export function ItemRow({kind, item, redemptions, onOpen, onDelete}: Props) {
  const {t} = useTranslation();
  const summary = useSummary(item);
  const hasRoom = useTextScale() < 1.5;
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={styles.opener}>
        {hasRoom && <Thumbnail kind={kind} item={item} />}
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={2}>
            {nameOf(item)}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {summary}
          </AppText>
          <View style={styles.pills}>
            {item.published ? (
              <Pill tone="good" label={t('editor.published')} />
            ) : (
              <Pill icon="create-outline" label={t('editor.draft')} />
            )}
            {redemptions !== undefined && (
              <Pill
                tone="accent"
                label={t('editor.list.redeemed', {count: redemptions})}
              />
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        color={colors.hint}
        label={t('editor.deleteNamed', {name: nameOf(item)})}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
  picture: {width: 64, height: 64, borderRadius: radii.picture},
  washed: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentWash,
  },
  words: {flex: 1, gap: 2},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});
