import {textIn} from '@town-guide/core/text/language';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector, useDates, useLanguage} from '../../state/hooks';
import {selectTargets, type RallyCard} from '../../state/stamps/selectors';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Panel, SectionTitle} from '../../ui/Card';
import {Pill} from '../../ui/Pill';
import {Prize} from './Prize';
import {RallyMap} from './RallyMap';
import {StampGrid} from './StampGrid';
import {StampSheet} from './StampSheet';

function RallyDates({card: {rally, phase}}: {card: RallyCard}) {
  const {t} = useTranslation();
  const {day} = useDates();
  const labels = {
    coming: t('rally.starts', {date: day(rally.startDate)}),
    active: t('rally.until', {date: day(rally.endDate)}),
    ended: t('rally.ended', {date: day(rally.endDate)}),
  };
  return (
    <Pill
      icon="calendar-outline"
      tone={phase === 'active' ? 'accent' : 'neutral'}
      label={labels[phase]}
    />
  );
}

/** One rally: its stamp card, its prize, and the way to what is missing. */
export function RallyPanel({card}: {card: RallyCard}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [showsMap, setShowsMap] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const targets = useAppSelector(selectTargets);
  const {rally, slots, collected} = card;
  const openSlot = slots.find(slot => slot.spotId === openId);
  const hasPlacesLeft =
    card.phase === 'active' &&
    slots.some(
      ({spotId, stamp}) => !stamp && targets.byId.get(spotId)?.lat !== null,
    );
  return (
    <Panel>
      <View style={styles.head}>
        <View style={styles.titles}>
          <SectionTitle>{textIn(language, rally, 'name')}</SectionTitle>
          <RallyDates card={card} />
        </View>
        <AppText
          variant="display"
          color="accentText"
          role="img"
          aria-label={t('rally.count', {collected, total: slots.length})}>
          {collected}
          <AppText variant="heading" color="hint">{`/${slots.length}`}</AppText>
        </AppText>
      </View>
      <StampGrid card={card} onOpen={setOpenId} />
      <Prize card={card} />
      {hasPlacesLeft && (
        <Button
          look="quiet"
          icon="map-outline"
          label={t(showsMap ? 'rally.hideMap' : 'rally.showMap')}
          onPress={() => setShowsMap(!showsMap)}
        />
      )}
      {hasPlacesLeft && showsMap && <RallyMap card={card} onOpen={setOpenId} />}
      {openSlot && (
        <StampSheet
          slot={openSlot}
          isActive={card.phase === 'active'}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
  titles: {flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: space.xs},
});
