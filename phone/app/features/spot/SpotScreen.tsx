import {hasPosition} from '@town-guide/core/geo/distance';
import {shareableSpot} from '@town-guide/core/places/share';
import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn} from '@town-guide/core/text/language';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../config/routes';
import {settings} from '../../config/settings';
import {ContentScreen, RefreshableColumn} from '../../parts/ContentScreen';
import {ShareSheet} from '../../parts/handoff/ShareSheet';
import {WithItem} from '../../parts/WithItem';
import {useLanguage} from '../../state/hooks';
import {useSensorNeed} from '../../state/sensors/position';
import {IconButton} from '../../ui/IconButton';
import {ActionBar} from './ActionBar';
import {FactsSection} from './FactsSection';
import {IntroSection} from './IntroSection';
import {MapSection} from './MapSection';
import {PictureStrip} from './PictureStrip';
import {CouponsSection, CoursesSection} from './RelatedSections';
import {StampSection} from './StampSection';

export function SpotScreen({route}: ScreenProps<'Spot'>) {
  return (
    <WithItem kind="spots" id={route.params.id}>
      {spot => <SpotDetail key={spot.id} spot={spot} />}
    </WithItem>
  );
}

function SpotDetail({spot}: {spot: Spot}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [sharing, setSharing] = useState(false);
  useSensorNeed('list');
  // The top of the page comes first, and the rest follows without holding up a touch.
  const showsRest = useDeferredValue(true, false);
  const placed = hasPosition(spot) ? spot : null;
  return (
    <ContentScreen
      title={textIn(language, spot, 'name')}
      ground="grey"
      actions={
        <IconButton
          icon="share-outline"
          label={t('handoff.share')}
          onPress={() => setSharing(true)}
        />
      }
      footer={
        (spot.phone ?? placed) && (
          <ActionBar phone={spot.phone} destination={placed} />
        )
      }>
      <RefreshableColumn>
        <PictureStrip spot={spot} />
        <IntroSection spot={spot} />
        {showsRest && (
          <>
            <StampSection spot={spot} />
            <FactsSection spot={spot} />
            {placed && <MapSection spot={placed} />}
            <CouponsSection spotId={spot.id} />
            <CoursesSection spotId={spot.id} />
          </>
        )}
      </RefreshableColumn>
      {sharing && (
        <ShareSheet
          item={shareableSpot(spot, language, settings.serverUrl)}
          onClose={() => setSharing(false)}
        />
      )}
    </ContentScreen>
  );
}
