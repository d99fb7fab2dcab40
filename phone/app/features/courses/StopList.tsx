import {formatDistance} from '@town-guide/core/geo/distance';
import type {Guide} from '@town-guide/core/walk/guide';
import {legsOf, type Leg} from '@town-guide/core/walk/legs';
import {Fragment, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewInstance} from 'react-native';
import {StopNumber} from '../../parts/course/StopNumber';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {StopRow} from './StopRow';

const SHORTEST_LEG_M = 15;

function LegLine({
  leg,
  isStraight,
}: {
  leg: Leg | null | undefined;
  isStraight?: boolean;
}) {
  const {t} = useTranslation();
  return (
    <View style={styles.leg}>
      {leg && leg.meters >= SHORTEST_LEG_M && (
        <AppText variant="caption">
          {t(isStraight ? 'courses.straightLeg' : 'courses.leg', {
            distance: formatDistance(Math.round(leg.meters / 10) * 10),
            minutes: Math.max(1, leg.minutes),
          })}
        </AppText>
      )}
    </View>
  );
}

function End({look}: {look: 'start' | 'finish'}) {
  const {t} = useTranslation();
  return (
    <View style={styles.end}>
      <StopNumber look={look} />
      <AppText variant="detail" color="title" bold>
        {t(`courses.${look}`)}
      </AppText>
    </View>
  );
}

type Props = {
  guide: Guide;
  selected: number | null;
  onSelect: (index: number) => void;
  /** Hands over each row, so that the page can scroll to it. */
  rowRef: (index: number, row: ViewInstance | null) => void;
};

export function StopList({guide, selected, onSelect, rowRef}: Props) {
  const {toStops, toFinish} = useMemo(() => legsOf(guide), [guide]);
  const {route, stops} = guide;
  return (
    <View style={styles.list}>
      {route && <View style={styles.rail} />}
      {route && <End look="start" />}
      {stops.map(stop => (
        <Fragment key={stop.index}>
          {(route || stop.index > 0) && (
            <LegLine leg={toStops[stop.index]} isStraight={!route} />
          )}
          <View collapsable={false} ref={row => rowRef(stop.index, row)}>
            <StopRow
              stop={stop}
              selected={stop.index === selected}
              onSelect={() => onSelect(stop.index)}
            />
          </View>
        </Fragment>
      ))}
      {route && <LegLine leg={toFinish} />}
      {route && <End look="finish" />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -space.s},
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
    paddingLeft: 9,
    paddingVertical: space.xs,
  },
  leg: {
    minHeight: space.l,
    paddingLeft: 50,
    paddingVertical: space.xs,
  },
  rail: {
    position: 'absolute',
    top: space.xl,
    bottom: space.xl,
    left: 22.5,
    width: 3,
    backgroundColor: colors.accent,
  },
});
