import {hasEnded} from '@town-guide/core/places/events';
import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OpenPill} from '../../parts/spot/OpenPill';
import {spokenNameOf} from '../../parts/spot/SpotCard';
import {SpotDistance} from '../../parts/spot/SpotDistance';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {categoryLooks, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Panel} from '../../ui/Card';
import {Pill} from '../../ui/Pill';

export function IntroSection({spot}: {spot: Spot}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const ended = useAppSelector(state => hasEnded(spot, state.app.now));
  const name = textIn(language, spot, 'name');
  const summary = textIn(language, spot, 'summary');
  const body = textIn(language, spot, 'body');
  // Under an English name goes the one on the signs; under a Japanese one, how to say it.
  const otherName =
    language === 'en'
      ? (spokenNameOf(spot, language) ?? spot.name)
      : spot.reading;
  // An imported summary is the start of the description.
  const repeatsBody = squeezed(body).startsWith(squeezed(summary));
  return (
    <Panel>
      <View>
        <AppText
          variant="caption"
          bold
          style={{color: categoryLooks[spot.category].ink}}>
          {t(`common.categories.${spot.category}`)}
        </AppText>
        <AppText variant="title" selectable>
          {name}
        </AppText>
        {otherName && otherName !== name ? (
          <AppText variant="detail" color="hint" selectable>
            {otherName}
          </AppText>
        ) : null}
        <View style={styles.facts}>
          <SpotDistance spot={spot} />
          <OpenPill spot={spot} />
          {ended && <Pill tone="danger" label={t('places.ended')} />}
        </View>
      </View>
      {!repeatsBody && <AppText color="title">{summary}</AppText>}
      {body !== '' && <AppText selectable>{body}</AppText>}
    </Panel>
  );
}

const squeezed = (text: string) => text.replace(/\s|…$/g, '');

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    paddingTop: space.xs,
  },
});
