import {
  shareLink,
  shareText,
  socialApps,
  type Shareable,
} from '@town-guide/core/places/share';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../state/hooks';
import {useTextScale} from '../../styles/typography';
import {colors, radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';
import {Sheet} from '../../ui/Sheet';
import {Touchable} from '../../ui/Touchable';
import {useHandoff} from './useHandoff';

const appLooks = {
  line: {icon: 'chatbubble', fill: '#06A848'},
  twitter: {icon: 'logo-x', fill: '#000000'},
  facebook: {icon: 'logo-facebook', fill: '#0866FF'},
} as const;

type Choice = {
  label: string;
  icon: IconName;
  fill: string;
  share: () => Promise<unknown>;
};

export function ShareSheet({
  item,
  onClose,
}: {
  item: Shareable;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const {shareTo, shareBySystem} = useServices().handoff;
  const {reported, copy} = useHandoff();
  const minWidth = 64 * useTextScale();
  const choices: Choice[] = socialApps.map(app => ({
    label: t(`handoff.apps.${app}`),
    ...appLooks[app],
    share: () => reported(shareTo(app, item)),
  }));
  choices.push({
    label: t('handoff.copyLink'),
    icon: 'link',
    fill: colors.hint,
    share: () => copy(shareLink(item)),
  });
  if (shareBySystem) {
    choices.push({
      label: t('handoff.otherApps'),
      icon: 'ellipsis-horizontal',
      fill: colors.hint,
      share: () => reported(shareBySystem(item)),
    });
  }
  return (
    <Sheet title={t('handoff.share')} onClose={onClose}>
      <View style={styles.preview}>
        <AppText variant="detail" color="title">
          {shareText(item)}
        </AppText>
        <AppText variant="caption" numberOfLines={1} selectable>
          {item.link}
        </AppText>
      </View>
      <View style={styles.choices}>
        {choices.map(({label, icon, fill, share}) => (
          // Closed afterwards: iOS cannot present its own sheet from one that is leaving.
          <Touchable
            key={label}
            onPress={() => share().then(onClose)}
            style={[styles.choice, {minWidth}]}>
            <View style={[styles.disc, {backgroundColor: fill}]}>
              <Icon name={icon} size={24} color={colors.white} />
            </View>
            <AppText variant="caption" color="title" center>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: space.xs,
    padding: space.m,
    borderRadius: radii.card,
    backgroundColor: colors.ground,
  },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.m,
    paddingVertical: space.s,
  },
  choice: {flex: 1, alignItems: 'center', gap: space.xs},
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
