import {useNavigation, useRoute} from '@react-navigation/native';
import {formatDistance} from '@town-guide/core/geo/distance';
import {textIn} from '@town-guide/core/text/language';
import type {Aim} from '@town-guide/core/walk/outlook';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectCurrentWalk, selectOutlook} from '../../state/walk/selectors';
import {colors, radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {columnStyle} from '../../ui/Screen';
import {Touchable} from '../../ui/Touchable';

export function useAimName(aim: Aim | null | undefined) {
  const {t} = useTranslation();
  const language = useLanguage();
  if (aim?.stop) {
    return textIn(language, aim.stop.spot, 'name');
  }
  const keys = {
    start: 'walk.theStart',
    route: 'walk.wayBack',
    finish: 'courses.finish',
    stop: 'courses.finish',
  } as const;
  return t(keys[aim?.kind ?? 'finish']);
}

function useBarWords() {
  const {t} = useTranslation();
  const language = useLanguage();
  const current = useAppSelector(selectCurrentWalk);
  const aim = useAppSelector(selectOutlook)?.aim;
  const name = useAimName(aim);
  const unseen = useAppSelector(({pastWalks}) =>
    pastWalks.records.find(({id}) => id === pastWalks.unseenId),
  );
  if (!current) {
    return (
      unseen && {
        lead: t('walk.seeSummary'),
        detail: textIn(language, unseen, 'name'),
      }
    );
  }
  const {status, track} = current.walk;
  const lead = t('courses.backToWalk');
  if (status !== 'walking') {
    return {lead, detail: t(`walk.${status}`)};
  }
  if (track.finished || track.straying.isOff) {
    return {lead, detail: t(track.finished ? 'walk.arrived' : 'walk.offRoute')};
  }
  return {
    lead,
    detail: aim?.way
      ? t('walk.barNext', {name, distance: formatDistance(aim.way.meters)})
      : name,
  };
}

/** Leads back to the walk from every other screen, or to its summary if it has just ended. */
export function WalkBar() {
  const navigation = useNavigation();
  const screen = useRoute().name;
  const words = useBarWords();
  if (!words || screen === 'Walk' || screen === 'WalkSummary') {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Walk', undefined, {pop: true})}
      style={styles.bar}>
      <View style={[columnStyle, styles.row]}>
        <View style={styles.disc}>
          <Icon name="walk" size={20} />
        </View>
        <View style={styles.words}>
          <AppText variant="detail" color="white" bold numberOfLines={2}>
            {words.lead}
          </AppText>
          <AppText variant="caption" color="white" numberOfLines={1}>
            {words.detail}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.white} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.title},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  words: {flex: 1},
});
