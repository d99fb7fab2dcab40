import type {Point} from '@town-guide/core/geo/distance';
import {textIn} from '@town-guide/core/text/language';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ContentScreen, RefreshableColumn} from '../../parts/ContentScreen';
import {MapBanner, useMapTrouble} from '../../parts/map/MapMessage';
import {TownMap} from '../../parts/map/TownMap';
import type {MapPin} from '../../parts/map/types';
import {selectAccessInfo} from '../../state/content/selectors';
import {useAppSelector, useLanguage, useTown} from '../../state/hooks';
import {radii} from '../../styles/tokens';
import {Panel} from '../../ui/Card';
import {EmptyState} from '../../ui/EmptyState';
import {RichText} from './RichText';

export function AccessScreen() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {center} = useTown();
  const info = useAppSelector(selectAccessInfo);
  const body = info && textIn(language, info, 'body');
  return (
    <ContentScreen title={t('access.title')} ground="grey">
      <RefreshableColumn>
        {body ? (
          <Panel>
            <RichText markdown={body} />
          </Panel>
        ) : (
          <EmptyState
            icon="train-outline"
            title={t('access.empty')}
            hint={t('access.emptyHint')}
          />
        )}
        {center && <CentreMap center={center} />}
      </RefreshableColumn>
    </ContentScreen>
  );
}

function CentreMap({center}: {center: Point}) {
  const {t} = useTranslation();
  const trouble = useMapTrouble();
  const pins = useMemo(
    (): MapPin[] => [{id: 'centre', at: center, look: {kind: 'point'}}],
    [center],
  );
  return (
    <Panel title={t('access.centre')}>
      {trouble ? (
        <MapBanner trouble={trouble} />
      ) : (
        <TownMap
          still
          label={t('access.centre')}
          camera={{center, zoom: 14}}
          pins={pins}
          style={styles.map}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  map: {height: 240, borderRadius: radii.card},
});
