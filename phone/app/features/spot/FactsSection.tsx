import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn} from '@town-guide/core/text/language';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHandoff} from '../../parts/handoff/useHandoff';
import {useEventDates} from '../../parts/spot/useEventDates';
import {useLanguage} from '../../state/hooks';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {RowGroup} from '../../ui/Row';
import {Touchable} from '../../ui/Touchable';

export function FactsSection({spot}: {spot: Spot}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {copy, openLink} = useHandoff();
  const dates = useEventDates(spot, 'full');
  const hours = textIn(language, spot, 'hours');
  const address = textIn(language, spot, 'address');
  const {phone, webUrl} = spot;
  const copyButton = (text: string, label: string) => (
    <IconButton
      icon="copy-outline"
      color={colors.hint}
      label={label}
      onPress={() => copy(text)}
    />
  );
  if (!(dates || hours || address || phone || webUrl)) {
    return null;
  }
  return (
    <RowGroup>
      {dates && (
        <Fact icon="calendar-outline" label={t('spot.dates')} value={dates} />
      )}
      {hours && (
        <Fact icon="time-outline" label={t('spot.hours')} value={hours} />
      )}
      {address && (
        <Fact icon="location-outline" label={t('spot.address')} value={address}>
          {copyButton(address, t('spot.copyAddress'))}
        </Fact>
      )}
      {phone && (
        <Fact icon="call-outline" label={t('spot.phone')} value={phone}>
          {copyButton(phone, t('handoff.copyNumber'))}
        </Fact>
      )}
      {webUrl && (
        <Touchable role="link" onPress={() => openLink(webUrl)}>
          <Fact
            icon="globe-outline"
            label={t('spot.website')}
            value={webUrl.replace(/^https?:\/\/(www\.)?|\/$/gi, '')}
            isLink
          />
        </Touchable>
      )}
    </RowGroup>
  );
}

type FactProps = {
  icon: IconName;
  label: string;
  value: string;
  isLink?: boolean;
  children?: ReactNode;
};

function Fact({icon, label, value, isLink, children}: FactProps) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color={colors.accentText} />
      <View style={styles.words}>
        <AppText variant="caption">{label}</AppText>
        <AppText
          color={isLink ? 'link' : 'title'}
          selectable={!isLink}
          numberOfLines={isLink ? 1 : undefined}>
          {value}
        </AppText>
      </View>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
  words: {flex: 1},
  action: {marginHorizontal: -space.s},
});
