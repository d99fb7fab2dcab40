import {useTranslation} from 'react-i18next';
import {BluetoothBanner} from '../../parts/BluetoothBanner';
import {ContentScreen, RefreshableColumn} from '../../parts/ContentScreen';
import {LocationBanner} from '../../parts/LocationBanner';
import {useAppSelector, useTown} from '../../state/hooks';
import {selectRallyCards, selectTargets} from '../../state/stamps/selectors';
import {Banner} from '../../ui/Banner';
import {EmptyState} from '../../ui/EmptyState';
import {NearestStamp} from './NearestStamp';
import {RallyPanel} from './RallyPanel';
import {ScreenOffSwitch} from './ScreenOffSwitch';

export function RallyScreen() {
  const {t} = useTranslation();
  const cards = useAppSelector(selectRallyCards);
  const targets = useAppSelector(selectTargets);
  const hasStamps = useAppSelector(state => state.stamps.length > 0);
  const {sample} = useTown();
  const isCollecting = targets.byId.size > 0;
  const panels = (active: boolean) =>
    cards
      .filter(card => (card.phase === 'active') === active)
      .map(card => <RallyPanel key={card.rally.id} card={card} />);
  return (
    <ContentScreen
      title={t('rally.title')}
      ground={cards.length ? 'grey' : 'white'}>
      <RefreshableColumn>
        {cards.length === 0 && (
          <EmptyState
            icon="ribbon-outline"
            title={t('rally.none')}
            hint={t('rally.noneHint')}
          />
        )}
        {isCollecting && <LocationBanner />}
        {targets.byBeacon.size > 0 && <BluetoothBanner />}
        {targets.hasPlaces && <NearestStamp />}
        {isCollecting && sample && !hasStamps && (
          <Banner
            tone="good"
            icon="flask-outline"
            message={t('rally.trialHint')}
          />
        )}
        {panels(true)}
        {isCollecting && <ScreenOffSwitch />}
        {panels(false)}
      </RefreshableColumn>
    </ContentScreen>
  );
}
