import {
  pointOnProfile,
  type ChartPoint,
  type ElevationProfile,
} from '@town-guide/core/walk/elevation';
import type {Guide} from '@town-guide/core/walk/guide';
import {formatDistance} from '@town-guide/core/geo/distance';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {DrawnPin} from '../../parts/course/DrawnPin';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Panel} from '../../ui/Card';

const HEIGHT = 120;
const inset = {side: 12, top: 16, bottom: 18};

type Props = {profile: ElevationProfile; guide: Guide; selected: number | null};

export function ElevationChart({
  profile,
  guide: {route, stops},
  selected,
}: Props) {
  const {t} = useTranslation();
  const [width, setWidth] = useState(300);
  const length = route?.length ?? 0;
  const place = ({x, y}: ChartPoint) =>
    `${inset.side + x * (width - 2 * inset.side)} ${HEIGHT - inset.bottom - y * (HEIGHT - inset.top - inset.bottom)}`;
  const ridge = `M${profile.points.map(place).join('L')}`;
  return (
    <Panel title={t('courses.elevation')}>
      <AppText variant="detail">
        {t('courses.elevationRange', {
          lowest: Math.round(profile.lowest),
          highest: Math.round(profile.highest),
        })}
      </AppText>
      <View
        aria-hidden
        onLayout={({nativeEvent: {layout}}) =>
          layout.width > 0 && setWidth(layout.width)
        }>
        <Svg width={width} height={HEIGHT}>
          <Path
            d={`${ridge}V${HEIGHT}H${inset.side}Z`}
            fill={colors.accent}
            opacity={0.16}
          />
          <Path
            d={ridge}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {stops.map(
            ({index, pass}) =>
              pass && (
                <G
                  key={index}
                  transform={`translate(${place(pointOnProfile(profile, pass.along / length))}) scale(0.8)`}>
                  <DrawnPin
                    look={{kind: 'number', number: index + 1}}
                    selected={index === selected}
                  />
                </G>
              ),
          )}
        </Svg>
        <View style={styles.axis}>
          <AppText variant="caption">{t('courses.start')}</AppText>
          <AppText variant="caption">{formatDistance(length)}</AppText>
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: inset.side,
  },
});
