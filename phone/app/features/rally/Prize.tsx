import {useNavigation} from '@react-navigation/native';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector, useDates, useLanguage} from '../../state/hooks';
import {selectRedemption} from '../../state/redemptions/selectors';
import type {RallyCard} from '../../state/stamps/selectors';
import {colors, radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Icon} from '../../ui/Icon';

export function Prize({
  card: {rally, phase, short, prizeEarned},
}: {
  card: RallyCard;
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const dates = useDates();
  const redemption = useAppSelector(state =>
    selectRedemption(state, 'prize', rally.id),
  );
  const byPhase = {
    coming: t('rally.required', {stamps: rally.requiredStamps}),
    active: short ? t('rally.short', {stamps: short}) : t('rally.earned'),
    ended: t('rally.over'),
  };
  return (
    <>
      <View style={styles.prize}>
        <View style={styles.disc}>
          <Icon name="gift-outline" color={colors.accentText} />
        </View>
        <View style={styles.words}>
          <AppText variant="label">
            {textIn(language, rally, 'prizeName')}
          </AppText>
          <AppText variant="detail" color={prizeEarned ? 'good' : 'body'}>
            {redemption
              ? t('rally.received', {
                  time: dates.instant(redemption.redeemedAt),
                })
              : byPhase[phase]}
          </AppText>
        </View>
      </View>
      <Button
        label={t(redemption ? 'rally.redeemed' : 'rally.redeem')}
        icon={redemption && 'checkmark'}
        disabled={!prizeEarned || redemption !== undefined}
        onPress={() =>
          navigation.navigate('Redeem', {kind: 'prize', id: rally.id})
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  prize: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  disc: {
    padding: space.m,
    borderRadius: radii.pill,
    backgroundColor: colors.accentWash,
  },
  words: {flex: 1},
});
