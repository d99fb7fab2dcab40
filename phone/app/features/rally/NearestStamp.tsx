import {standingAt, type Standing} from '@town-guide/core/stamps/standing';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {standingWords} from '../../parts/stampMark/standingWords';
import {selectItem} from '../../state/content/selectors';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectMayLocate} from '../../state/sensors/availability';
import {usePosition} from '../../state/sensors/position';
import {selectTargets} from '../../state/stamps/selectors';
import {useSecondClock} from '../../state/useSecondClock';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Panel} from '../../ui/Card';
import {Pill} from '../../ui/Pill';
import {StatusRing} from './StatusRing';

/** The live word on the nearest missing stamp: how far, how long, or why not. */
export function NearestStamp() {
  const {t} = useTranslation();
  const language = useLanguage();
  const now = useSecondClock();
  const fix = usePosition('list');
  const mayLocate = useAppSelector(selectMayLocate);
  const {places} = useAppSelector(selectTargets);
  const dwells = useAppSelector(state => state.sensors.track.dwells);
  const target = fix && places.nearest(fix);
  const spot = useAppSelector(
    state => target && selectItem(state, 'spots', target.id),
  );
  if (!mayLocate && !fix) {
    return null;
  }
  const dwell = dwells.find(run => run.spotId === target?.id);
  const standing: Standing = target
    ? standingAt(target, fix, dwell, now)
    : {kind: 'searching'};
  return (
    <Panel style={styles.panel}>
      <StatusRing standing={standing} />
      <View style={styles.words}>
        <AppText variant={standing.kind === 'weak' ? 'label' : 'heading'}>
          {standingWords(standing, t)}
        </AppText>
        {spot && (
          <AppText variant="detail">
            {t('rally.nearest', {name: textIn(language, spot, 'name')})}
          </AppText>
        )}
        {fix?.simulated && (
          <Pill icon="flask-outline" label={t('rally.simulated')} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', alignItems: 'center', paddingVertical: space.m},
  words: {flex: 1},
});
