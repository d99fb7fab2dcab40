import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PermissionKind} from '../../services/permissions/types';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {askPermission} from '../../state/sensors/permissions';
import {colors, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Icon, type IconName} from '../../ui/Icon';
import {Pill} from '../../ui/Pill';

/** Why the app wants one permission, and the button that asks for it. */
export function PermissionRow({
  kind,
  icon,
}: {
  kind: PermissionKind;
  icon: IconName;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isLarge = useTextScale() > 1.3;
  const grant = useAppSelector(({permissions, sensorChoices}) => {
    const known = permissions?.[kind] ?? 'askable';
    // An older Android grants it unasked, and it is still the visitor's choice.
    const isUnchosen = kind === 'background' && !sensorChoices.background;
    return known === 'granted' && isUnchosen ? 'askable' : known;
  });
  const name = t(`sensors.names.${kind}`);
  return (
    <View style={isLarge ? styles.stacked : styles.row}>
      <Icon name={icon} size={24} color={colors.accentText} />
      <View style={!isLarge && styles.words}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="detail">{t(`sensors.uses.${kind}`)}</AppText>
      </View>
      {grant === 'askable' ? (
        <Button
          look="plain"
          label={t('sensors.allow')}
          aria-label={`${t('sensors.allow')}: ${name}`}
          onPress={() => void dispatch(askPermission(kind))}
        />
      ) : (
        <View>
          <Pill
            tone={grant === 'granted' ? 'good' : 'neutral'}
            icon={grant === 'granted' ? 'checkmark' : undefined}
            label={t(`welcome.${grant}`)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  stacked: {gap: space.s},
  words: {flex: 1},
});
