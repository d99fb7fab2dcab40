import {formatDistance} from '@town-guide/core/geo/distance';
import {compassPoint, type Aim} from '@town-guide/core/walk/outlook';
import {FORGOTTEN_AFTER_MINUTES} from '@town-guide/core/walk/walk';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAimName} from '../../parts/course/WalkBar';
import {useAppSelector} from '../../state/hooks';
import {selectMayLocate} from '../../state/sensors/availability';
import type {CurrentWalk} from '../../state/walk/selectors';
import {colors, radii, space} from '../../styles/tokens';
import {sized, useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';

const STALE_MS = 60_000;

/** No fix is good to the metre, and a figure that flickers is hard to read. */
const roughly = (meters: number) =>
  formatDistance(Math.max(5, Math.round(meters / 5) * 5));

function Emblem({
  icon,
  fill,
  degrees = 0,
}: {
  icon: IconName;
  fill: string;
  degrees?: number;
}) {
  const isCramped = useTextScale() >= 1.5;
  return (
    <View
      style={[
        styles.emblem,
        isCramped && styles.smallEmblem,
        {backgroundColor: fill},
      ]}>
      <View style={{transform: [{rotate: `${degrees}deg`}]}}>
        <Icon
          name={icon}
          size={isCramped ? 24 : 40}
          color={fill === colors.accent ? colors.title : colors.white}
        />
      </View>
    </View>
  );
}

function Notice({
  title,
  hint,
  ...emblem
}: {
  title: string;
  hint?: string;
  icon: IconName;
  fill: string;
}) {
  return (
    <View role="status" style={styles.guidance}>
      <Emblem {...emblem} />
      <View style={styles.words}>
        <AppText variant="title">{title}</AppText>
        {hint && <AppText variant="detail">{hint}</AppText>}
      </View>
    </View>
  );
}

function Heading({aim, stopCount}: {aim: Aim; stopCount: number}) {
  const {t} = useTranslation();
  const name = useAimName(aim);
  const mayLocate = useAppSelector(selectMayLocate);
  const hasRoom = useTextScale() < 1.5;
  const isStale = useAppSelector(
    ({app, walk}) =>
      app.now - (walk?.track.gate.believed?.time ?? 0) > STALE_MS &&
      !walk?.simulated,
  );
  const {kind, stop, way} = aim;
  const isOff = kind === 'route';
  const leads = {
    stop: t('walk.nextStop', {
      number: (stop?.index ?? 0) + 1,
      total: stopCount,
    }),
    start: t('walk.joinHint'),
    finish: t('walk.lastStretch'),
    route: t('walk.offRoute'),
  };
  return (
    <View style={[styles.guidance, isOff && styles.offRoute]}>
      <Emblem
        icon={way ? 'arrow-up' : 'locate'}
        degrees={way?.bearing}
        fill={isOff ? colors.danger : colors.accent}
      />
      <View style={styles.words}>
        <AppText
          variant="detail"
          bold
          color={isOff ? 'danger' : 'body'}
          role={isOff ? 'alert' : undefined}>
          {leads[kind]}
        </AppText>
        <AppText
          variant="title"
          numberOfLines={3}
          style={hasRoom && styles.name}>
          {name}
        </AppText>
        {way && (
          <View style={styles.way}>
            <AppText variant="display" style={hasRoom && styles.distance}>
              {roughly(way.meters)}
            </AppText>
            <AppText variant="heading" color="body">
              {t(`walk.compass.${compassPoint(way.bearing)}`)}
            </AppText>
          </View>
        )}
        {mayLocate && isStale && (
          <AppText variant="detail">{t('walk.locating')}</AppText>
        )}
      </View>
    </View>
  );
}

/** What to do now, large enough to read at arm's length. The arrow points as on the map, north up. */
export function Guidance({walk, guide, aim}: CurrentWalk & {aim: Aim | null}) {
  const {t} = useTranslation();
  if (walk.status !== 'walking') {
    return (
      <Notice
        icon="pause"
        fill={colors.hint}
        title={t(`walk.${walk.status}`)}
        hint={t(`walk.${walk.status}Hint`, {minutes: FORGOTTEN_AFTER_MINUTES})}
      />
    );
  }
  return aim ? (
    <Heading aim={aim} stopCount={guide.stops.length} />
  ) : (
    <Notice icon="flag" fill={colors.good} title={t('walk.arrived')} />
  );
}

const styles = StyleSheet.create({
  guidance: {
    minHeight: 128,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  offRoute: {backgroundColor: colors.dangerWash},
  emblem: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  smallEmblem: {width: 40, height: 40},
  words: {flex: 1},
  name: sized(24, 1.3),
  way: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.m,
  },
  distance: sized(40, 1.25),
});
