import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space, TOUCH_TARGET} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';

type Props = {
  count: number;
  ofEvents: boolean;
  order: 'distance' | 'name' | 'soonest';
  unknownHours: number;
  /** Given once the visitor has walked away from where the list was sorted. */
  onSortFromHere?: () => void;
};

/** The button's room is always kept, so that its arrival moves no row. */
export function ResultLine({
  count,
  ofEvents,
  order,
  unknownHours,
  onSortFromHere,
}: Props) {
  const {t} = useTranslation();
  const hasRoomForLabel = useTextScale() < 1.2;
  return (
    <View role="status">
      {count > 0 && (
        <View style={styles.line}>
          <AppText
            variant="detail"
            color="hint"
            bold
            style={[styles.count, !hasRoomForLabel && styles.besideIcon]}>
            {t(ofEvents ? 'places.eventCount' : 'places.count', {
              count,
              order: t(`places.orders.${order}`),
            })}
          </AppText>
          {onSortFromHere && (
            <Touchable
              aria-label={t('places.sortFromHere')}
              onPress={onSortFromHere}
              style={[styles.sort, !hasRoomForLabel && styles.inCorner]}>
              <Icon
                name="swap-vertical"
                size={hasRoomForLabel ? 16 : 24}
                color={colors.link}
              />
              {hasRoomForLabel && (
                <AppText variant="detail" color="link" bold>
                  {t('places.sortFromHere')}
                </AppText>
              )}
            </Touchable>
          )}
        </View>
      )}
      {unknownHours > 0 && (
        <AppText variant="caption" style={styles.note}>
          {t('places.unknownHours', {count: unknownHours})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center'},
  count: {flex: 1},
  besideIcon: {marginRight: TOUCH_TARGET},
  sort: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  inCorner: {position: 'absolute', right: 0},
  note: {paddingBottom: space.xs},
});
