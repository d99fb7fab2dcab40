import {useNavigation} from '@react-navigation/native';
import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SpotPicture} from '../../parts/spot/SpotPicture';
import {selectItem} from '../../state/content/selectors';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {radii} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';

export function StorySheet({spot, onClose}: {spot: Spot; onClose: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isPublished = useAppSelector(state =>
    Boolean(selectItem(state, 'spots', spot.id)),
  );
  const summary = textIn(language, spot, 'summary');
  const body = textIn(language, spot, 'body');
  function openSpot() {
    onClose();
    navigation.navigate('Spot', {id: spot.id});
  }
  return (
    <Sheet title={textIn(language, spot, 'name')} onClose={onClose}>
      <SpotPicture spot={spot} size="full" style={styles.picture} />
      {summary ? <AppText variant="label">{summary}</AppText> : null}
      {body ? <AppText selectable>{body}</AppText> : null}
      {isPublished && (
        <Button look="plain" label={t('walk.openSpot')} onPress={openSpot} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: {height: 200, borderRadius: radii.card},
});
