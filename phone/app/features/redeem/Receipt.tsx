import {StyleSheet} from 'react-native';
import {formatInstant} from '../../locales/formats';
import {useTown} from '../../state/hooks';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Panel} from '../../ui/Card';
import {Icon} from '../../ui/Icon';
import {useBothLanguages} from './useBothLanguages';

/** The time lets staff tell this redemption from an old one. */
export function Receipt({redeemedAt}: {redeemedAt: string}) {
  const both = useBothLanguages();
  const {timeZone} = useTown();
  return (
    <Panel style={styles.receipt}>
      <Icon name="checkmark-circle" size={56} color={colors.good} />
      <AppText variant="title" color="good" center>
        {both(t => t('redeem.redeemed'), ' / ')}
      </AppText>
      <AppText color="title" center>
        {both((_, language) =>
          formatInstant(redeemedAt, 'fullDateTime', language, timeZone),
        )}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  receipt: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xl,
    backgroundColor: colors.goodWash,
  },
});
